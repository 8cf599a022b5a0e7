// The run state machine. An invalid transition returns the same `run` object.
import {
  calculateTotalValue,
  getLastSegmentEnd,
  getOpenSegment,
  isEnded,
  isFinished,
  isRunning,
} from "./runs";

/** Closes the open segment at `end`, or drops it if it would be empty. */
const closeOpenSegment = (run, end) => ({
  ...run,
  segments: run.segments
    .filter((segment) => segment.end !== null || end > segment.start)
    .map((segment) => (segment.end === null ? { ...segment, end } : segment)),
});

// The device clock can go back, and logged time must stay in order when it does.
const clampToLastSegmentEnd = (run, now) => Math.max(now, getLastSegmentEnd(run) ?? now);

export function toRunning(run, now, segmentId) {
  if (isRunning(run) || isEnded(run)) return run;
  const segment = { id: segmentId, start: clampToLastSegmentEnd(run, now), end: null };
  return { ...run, state: "running", segments: [...run.segments, segment] };
}

export function toPaused(run, now) {
  return isRunning(run) ? { ...closeOpenSegment(run, now), state: "paused" } : run;
}

export function toParked(run, now) {
  if (!isRunning(run) && run.state !== "paused") return run;
  return { ...closeOpenSegment(run, now), state: "parked" };
}

export function toFinished(run, now) {
  if (run.state === "queued" || isEnded(run)) return run;
  const stoppedRun = closeOpenSegment(run, now);
  return {
    ...stoppedRun,
    state: "finished",
    finishedAt: clampToLastSegmentEnd(stoppedRun, now),
    totalValue: calculateTotalValue(run.lines),
  };
}

export function toCancelled(run) {
  return isEnded(run) ? run : { ...run, state: "cancelled", lines: [], segments: [] };
}

export function toReopened(run) {
  return isFinished(run) ? { ...run, state: "parked", finishedAt: null, totalValue: null } : run;
}

/** Takes `durationMs` off the end of the open segment, and continues in a new segment. */
export function interruptOpenSegment(run, { durationMs, now, segmentId }) {
  return getOpenSegment(run) ? toRunning(toPaused(run, now - durationMs), now, segmentId) : run;
}

/**
 * Returns `run` as it comes back when its finish or deletion at `removedAt` is undone: unchanged,
 * or parked if one of `otherRuns` has taken the timer since.
 */
export function toReinstated(run, removedAt, otherRuns) {
  const hasOtherRunStarted = otherRuns.some(
    (otherRun) =>
      (isRunning(run) && isRunning(otherRun)) ||
      otherRun.segments.some((segment) => segment.start >= removedAt),
  );
  return hasOtherRunStarted ? toParked(run, removedAt) : run;
}
