// What `{ before, after }` changes of runs and disruptions affect.
import { containsDate } from "./calendar";
import { getSegmentRange, isFinished } from "./runs";
import { isOverlapping } from "./time";

/** Reduces `{ before, after }` changes to what they add: each run keeps only its new segments. */
export function listAddedRecords({ runChanges, disruptionChanges }) {
  const withNewSegments = ({ before, after }) => ({
    ...after,
    segments: after.segments.filter((segment) => !before?.segments.includes(segment)),
  });
  return {
    runs: runChanges.filter(({ after }) => after).map(withNewSegments),
    disruptions: disruptionChanges.map(({ after }) => after).filter(Boolean),
  };
}

/** Lists the ranges whose totals can differ between `before` and `after`, either of which may be null. */
function listChangedRanges({ before, after }) {
  const versions = [before, after].filter(Boolean);
  const finishedVersions = versions.filter(isFinished);
  const isUnaffected = (segment) =>
    finishedVersions.length === 0 &&
    before?.segments.includes(segment) &&
    after?.segments.includes(segment);
  return [
    ...versions
      .flatMap((run) => run.segments.filter((segment) => !isUnaffected(segment)))
      .map((segment) => getSegmentRange(segment, Infinity)),
    ...finishedVersions.map((run) => ({ startsAt: run.finishedAt, endsAt: run.finishedAt + 1 })),
  ];
}

/** Lists the snapshots that `{ before, after }` changes of runs and disruptions make stale. */
export function listStaleSnapshots(closedPeriods, { runChanges, disruptionChanges }) {
  const ranges = runChanges.flatMap(listChangedRanges);
  const dates = disruptionChanges
    .flatMap(({ before, after }) => [before?.date, after?.date])
    .filter(Boolean);
  const isTouched = (period) =>
    ranges.some((range) => isOverlapping(period, range)) ||
    dates.some((date) => containsDate(period, date));

  // Most changes come after the last closed period, and need no scan of the history.
  const last = closedPeriods.at(-1);
  const history = last && { ...closedPeriods[0], end: last.end, endsAt: last.endsAt };
  return history && isTouched(history) ? closedPeriods.filter(isTouched) : [];
}
