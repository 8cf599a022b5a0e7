import { isRunning } from "../../domain/runs";
import {
  toCancelled,
  toFinished,
  toParked,
  toPaused,
  toReopened,
  toRunning,
} from "../../domain/runTransitions";
import { selectRun, selectRunningRun } from "../selectors/runs";
import { commitRecords } from "./commit";
import { createCommand } from "./createCommand";
import { commitRun, createQueuedRun } from "./runChanges";

const HANDOVER_TRANSITIONS = { pause: toPaused, park: toParked };

const createTransitionCommand = (transition) =>
  createCommand((context, runId) =>
    commitRun(context, runId, (run) => transition(run, context.now)),
  );

export const pauseRun = createTransitionCommand(toPaused);
export const parkRun = createTransitionCommand(toParked);
export const finishRun = createTransitionCommand(toFinished);
export const cancelRun = createTransitionCommand(toCancelled);
export const reopenRun = createTransitionCommand(toReopened);

/** Answers "Still working?" with Keep. */
export const keepRunning = createTransitionCommand((run, now) => ({ ...run, keptAt: now }));

/** Answers "Still working?" with Trim. */
export const trimRun = createCommand((context, { runId, stoppedAt, isDone }) => {
  const stopRun = isDone ? toFinished : toPaused;
  return commitRun(context, runId, (run) => (isRunning(run) ? stopRun(run, stoppedAt) : run));
});

export const queueRun = createCommand((context, lines) =>
  commitRecords(context, {
    runChanges: [{ before: null, after: createQueuedRun(context, lines) }],
  }),
);

/**
 * Starts or resumes the run `runId`, or starts a new run of `lines`. While another run is running,
 * nothing changes unless `handover` is "pause" or "park". Resolves whether the run started.
 */
export const startRun = createCommand(async (context, { runId, lines, handover }) => {
  const state = context.getState();
  const before = lines ? null : selectRun(state, runId);
  const run = lines ? createQueuedRun(context, lines) : before;
  const after = run && toRunning(run, context.now, context.services.createId());
  const runningRun = selectRunningRun(state);
  if (after === run || (runningRun && !handover)) return false;

  const handoverChanges = runningRun
    ? [{ before: runningRun, after: HANDOVER_TRANSITIONS[handover](runningRun, context.now) }]
    : [];
  await commitRecords(context, { runChanges: [...handoverChanges, { before, after }] });
  return true;
});
