import { sortBy } from "./collections";
import { calculateSegmentMs, isFinished } from "./runs";
import { containsInstant } from "./time";

/** Returns the set of `segments` that overlap another one, in one pass over them by start. */
function findOverlappingSegments(segments, now) {
  const overlappingSegments = new Set();
  let latest = null;
  for (const segment of sortBy(segments, ({ start }) => start)) {
    const latestEnd = latest ? (latest.end ?? now) : -Infinity;
    if (segment.start < latestEnd) overlappingSegments.add(segment).add(latest);
    if ((segment.end ?? now) > latestEnd) latest = segment;
  }
  return overlappingSegments;
}

/**
 * Lists `{ day, run, isFinishedOnDay, shares }` for the runs with time or a finish on `day`, in
 * order of time. A share is `{ segment, shareMs, hasOverlap }`.
 */
export function listDayRuns(day, runs, now) {
  const isOnDay = (segment) =>
    containsInstant(day, segment.start) || calculateSegmentMs(segment, now, day) > 0;
  const daySegments = runs.flatMap((run) => run.segments.filter(isOnDay));
  const overlappingSegments = findOverlappingSegments(daySegments, now);

  const entries = runs.map((run) => ({
    day,
    run,
    isFinishedOnDay: isFinished(run) && containsInstant(day, run.finishedAt),
    shares: run.segments.filter(isOnDay).map((segment) => ({
      segment,
      shareMs: calculateSegmentMs(segment, now, day),
      hasOverlap: overlappingSegments.has(segment),
    })),
  }));
  return sortBy(
    entries.filter(({ isFinishedOnDay, shares }) => isFinishedOnDay || shares.length > 0),
    ({ run, shares }) => shares[0]?.segment.start ?? run.finishedAt,
  );
}
