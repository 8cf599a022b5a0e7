// Decides which periods need a new snapshot.
import { getDayOfInstant, listPeriods } from "./calendar";
import { addDays } from "./dates";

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
