// What a new period anchor or day start hour does to the closed periods.
import { getPeriodOfDate } from "./calendar";
import { findEarliestDate, listPeriodsToClose } from "./closing";
import { addDays, getLocalInstant } from "./dates";
import { hasElapsed } from "./snapshots";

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
