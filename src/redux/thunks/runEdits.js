import { findById } from "../../domain/collections";
import { withLines, withoutSegment, withSegment } from "../../domain/runEdits";
import { isCancelled, isFinished } from "../../domain/runs";
import { toFinished, toReinstated, toReopened } from "../../domain/runTransitions";
import { findOverlappingSegment } from "../../domain/segmentEdits";
import { selectRun } from "../selectors/runs";
import { selectUnfinishedRuns } from "../selectors/state";
import { commitRecords } from "./commit";
import { createCommand } from "./createCommand";
import { commitRun, createQueuedRun } from "./runChanges";

/** Records work that was never timed as a run that finished at the end of `segment`. */
export const addFinishedRun = createCommand((context, { lines, segment }) => {
  const run = toFinished(withSegment(createQueuedRun(context, lines), segment), segment.end);
  return commitRecords(context, { runChanges: [{ before: null, after: run }] });
});

export const saveRunLines = createCommand((context, { runId, lines }) =>
  commitRun(context, runId, (run) => withLines(run, lines)),
);

export const saveFinishTime = createCommand((context, { runId, finishedAt }) =>
  commitRun(context, runId, (run) => (isFinished(run) ? { ...run, finishedAt } : run)),
);

/** Adds or replaces `segment`. Changes nothing when it overlaps another segment of the run. */
export const saveSegment = createCommand((context, { runId, segment }) =>
  commitRun(context, runId, (run) =>
    findOverlappingSegment(segment, run.segments) || isCancelled(run)
      ? run
      : withSegment(run, segment),
  ),
);

/** Changes nothing for an open segment, which only a transition ends. */
export const deleteSegment = createCommand((context, { runId, segmentId }) =>
  commitRun(context, runId, (run) =>
    findById(run.segments, segmentId)?.end ? withoutSegment(run, segmentId) : run,
  ),
);

export const deleteRun = createCommand((context, runId) => commitRun(context, runId, () => null));

/**
 * Undoes the `change` that finishing, reopening or deleting a run resolved. A finished run that has
 * been edited since keeps those edits and is reopened as parked.
 */
export const undoRunChange = createCommand(async (context, { before, after, changedAt }) => {
  const state = context.getState();
  if (selectRun(state, before.id) !== after) {
    if (after && isFinished(after)) await commitRun(context, before.id, toReopened);
    return;
  }
  const run = toReinstated(before, changedAt, selectUnfinishedRuns(state));
  await commitRecords(context, { runChanges: [{ before: after, after: run }] });
});
