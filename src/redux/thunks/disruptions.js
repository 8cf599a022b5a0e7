import { findById } from "../../domain/collections";
import { interruptOpenSegment } from "../../domain/runTransitions";
import { MINUTE_MS } from "../../domain/time";
import { selectRunningRun } from "../selectors/runs";
import { selectDisruptions } from "../selectors/state";
import { commitRecords } from "./commit";
import { createCommand } from "./createCommand";

/** With `wasTimerRunning`, the disruption's minutes come off the end of the open segment. */
export const saveDisruption = createCommand((context, { disruption, wasTimerRunning }) => {
  const { getState, now, services } = context;
  const before = findById(selectDisruptions(getState()), disruption.id);
  const run = wasTimerRunning ? selectRunningRun(getState()) : null;
  const gap = { durationMs: disruption.minutes * MINUTE_MS, now, segmentId: services.createId() };
  return commitRecords(context, {
    runChanges: run ? [{ before: run, after: interruptOpenSegment(run, gap) }] : [],
    disruptionChanges: [{ before, after: disruption }],
  });
});

export const deleteDisruption = createCommand(async (context, disruptionId) => {
  const before = findById(selectDisruptions(context.getState()), disruptionId);
  if (before) await commitRecords(context, { disruptionChanges: [{ before, after: null }] });
});
