import { removeById, sortBy, upsertById } from "./collections";
import { calculateTotalValue, getLastSegmentEnd, isFinished } from "./runs";
import { floorToMinute } from "./time";

export const withLines = (run, lines) => ({
  ...run,
  lines,
  totalValue: isFinished(run) ? calculateTotalValue(lines) : null,
});

/**
 * Adds or replaces `segment`. A `finishedAt` that equalled the last segment's end, or that the new
 * end overtakes, follows that end. A queued run that gains time becomes parked.
 */
export function withSegment(run, segment) {
  const segments = sortBy(upsertById(run.segments, segment), ({ start }) => start);
  const editedRun = { ...run, segments, state: run.state === "queued" ? "parked" : run.state };
  if (!isFinished(run)) return editedRun;

  const lastEnd = getLastSegmentEnd(editedRun);
  const isFollowingEnd = run.finishedAt === getLastSegmentEnd(run) || run.finishedAt < lastEnd;
  return isFollowingEnd ? { ...editedRun, finishedAt: lastEnd } : editedRun;
}

export const withoutSegment = (run, segmentId) => ({
  ...run,
  segments: removeById(run.segments, segmentId),
});

/** Returns the `finishedAt` to store for `pickedAt`, and an error code when it is not allowed. */
export function resolveFinishTime(run, pickedAt, now) {
  const pickedMinute = floorToMinute(pickedAt);
  const lastEnd = getLastSegmentEnd(run) ?? pickedMinute;
  const finishedAt = Math.max(pickedMinute, lastEnd);
  if (pickedMinute > now) return { finishedAt, errorCode: "inFuture" };
  if (pickedMinute < floorToMinute(lastEnd)) return { finishedAt, errorCode: "beforeLastSegment" };
  return { finishedAt, errorCode: null };
}
