// Decides which periods need a new or recomputed snapshot.
import { containsDate, getDayOfInstant, getPeriodOfDate, listPeriods } from "./calendar";
import { addDays, getLocalInstant } from "./dates";
import { getSegmentRange, isFinished } from "./runs";
import { hasElapsed } from "./snapshots";
import { isOverlapping } from "./time";

/** Returns the date of the earliest logged time, finish or disruption, or null without any. */
export function findEarliestDate({ runs, disruptions }, calendar) {
  const earliestInstant = runs.reduce(
    (earliest, run) => Math.min(earliest, run.segments[0]?.start ?? run.finishedAt ?? Infinity),
    Infinity,
  );
  const earliestRunDate =
    earliestInstant === Infinity ? null : getDayOfInstant(earliestInstant, calendar).date;
  return disruptions.reduce(
    (earliest, { date }) => (earliest === null || date < earliest ? date : earliest),
    earliestRunDate,
  );
}

/**
 * Lists `{ period, terms }` for every period from that of `earliestDate` that lacks a snapshot and
 * has elapsed or precedes one. A period before a snapshot takes that snapshot's pay terms.
 */
export function listPeriodsToClose({ calendar, earliestDate, todayDate, currentTerms }) {
  const { closedPeriods } = calendar;
  const listGap = (previous, untilDate, terms) => {
    const fromDate = previous ? addDays(previous.end, 1) : earliestDate;
    if (fromDate === null) return [];
    return listPeriods(fromDate, untilDate, calendar).map((period) => ({ period, terms }));
  };

  const closures = [];
  closedPeriods.forEach((snapshot, index) => {
    const previous = closedPeriods[index - 1];
    if (previous?.endsAt === snapshot.startsAt) return;
    closures.push(...listGap(previous, snapshot.start, snapshot));
  });
  return [...closures, ...listGap(closedPeriods.at(-1), todayDate, currentTerms)];
}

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

/** Moves the boundaries of `snapshot` to `dayStartHour`. Its totals then need recomputing. */
export const withDayStartHour = (snapshot, dayStartHour) => ({
  ...snapshot,
  startsAt: getLocalInstant(snapshot.start, dayStartHour),
  endsAt: getLocalInstant(addDays(snapshot.end, 1), dayStartHour),
  dailyJson: "[]",
});

/** An anchor change keeps the elapsed snapshots and discards the others. */
export const withPeriodAnchor = (calendar, periodAnchor, todayDate) => ({
  ...calendar,
  periodAnchor,
  closedPeriods: calendar.closedPeriods.filter((snapshot) => hasElapsed(snapshot, todayDate)),
});

/** Returns the periods that would close at once, and the current and next, with `periodAnchor`. */
export function previewAnchorChange({ calendar, periodAnchor, records, todayDate }) {
  const nextCalendar = withPeriodAnchor(calendar, periodAnchor, todayDate);
  const earliestDate = findEarliestDate(records, nextCalendar);
  const closures = listPeriodsToClose({ calendar: nextCalendar, earliestDate, todayDate });
  const currentPeriod = getPeriodOfDate(todayDate, nextCalendar);
  return {
    closingPeriods: closures.map(({ period }) => period),
    currentPeriod,
    nextPeriod: getPeriodOfDate(addDays(currentPeriod.end, 1), nextCalendar),
  };
}
