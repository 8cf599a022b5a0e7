// A calendar is `{ periodAnchor, dayStartHour, closedPeriods }`, with `closedPeriods` in date order.
// A period is `{ start, end, startsAt, endsAt, days, snapshot }`, a day `{ date, startsAt, endsAt }`.
import { clamp } from "./clamp";
import { addDays, countDaysBetween, getLocalInstant, getWorkDate, listDates } from "./dates";
import { containsInstant } from "./time";

export const PERIOD_DAY_COUNT = 14;

export const containsDate = (period, date) => date >= period.start && date <= period.end;

/** Splits `bounds` into consecutive days whose inner boundaries come from `getDayStart(date)`. */
function splitIntoDays(bounds, getDayStart) {
  const dates = listDates(bounds.start, bounds.end);
  let startsAt = bounds.startsAt;
  return dates.map((date, dayIndex) => {
    const nextDate = dates[dayIndex + 1];
    const endsAt = nextDate ? clamp(getDayStart(nextDate), startsAt, bounds.endsAt) : bounds.endsAt;
    const day = { date, startsAt, endsAt };
    startsAt = endsAt;
    return day;
  });
}

/** A snapshot's days keep their stored boundaries, so travel moves no work between them. */
export function getSnapshotPeriod(snapshot, dayStartHour) {
  const { start, end, startsAt, endsAt, dailyJson } = snapshot;
  const storedStarts = new Map(JSON.parse(dailyJson).map((day) => [day.date, day.startsAt]));
  const getDayStart = (date) => storedStarts.get(date) ?? getLocalInstant(date, dayStartHour);
  return { start, end, startsAt, endsAt, days: splitIntoDays(snapshot, getDayStart), snapshot };
}

/** Returns the closed period of `date`, else its grid period clipped to the closed periods. */
export function getPeriodOfDate(date, { periodAnchor, dayStartHour, closedPeriods }) {
  const previousIndex = closedPeriods.findLastIndex((snapshot) => snapshot.start <= date);
  const previous = closedPeriods[previousIndex];
  const next = closedPeriods[previousIndex + 1];
  if (previous && containsDate(previous, date)) return getSnapshotPeriod(previous, dayStartHour);

  const gridIndex = Math.floor(countDaysBetween(periodAnchor, date) / PERIOD_DAY_COUNT);
  const gridStart = addDays(periodAnchor, gridIndex * PERIOD_DAY_COUNT);
  const gridEnd = addDays(gridStart, PERIOD_DAY_COUNT - 1);
  const followsPrevious = previous !== undefined && addDays(previous.end, 1) >= gridStart;
  const precedesNext = next !== undefined && addDays(next.start, -1) <= gridEnd;
  const getDayStart = (day) => getLocalInstant(day, dayStartHour);
  const bounds = {
    start: followsPrevious ? addDays(previous.end, 1) : gridStart,
    end: precedesNext ? addDays(next.start, -1) : gridEnd,
    startsAt: followsPrevious ? previous.endsAt : getDayStart(gridStart),
    endsAt: precedesNext ? next.startsAt : getDayStart(addDays(gridEnd, 1)),
  };
  return { ...bounds, days: splitIntoDays(bounds, getDayStart), snapshot: null };
}

export function getPeriodOfInstant(instant, calendar) {
  let period = getPeriodOfDate(getWorkDate(instant, calendar.dayStartHour), calendar);
  // A boundary stored in another time zone differs from the local one by up to a day.
  while (instant < period.startsAt) period = getPeriodOfDate(addDays(period.start, -1), calendar);
  while (instant >= period.endsAt) period = getPeriodOfDate(addDays(period.end, 1), calendar);
  return period;
}

export const getDayOfInstant = (instant, calendar) =>
  getPeriodOfInstant(instant, calendar).days.find((day) => containsInstant(day, instant));

/** Lists the periods from that of `fromDate` up to the last one that ends before `untilDate`. */
export function listPeriods(fromDate, untilDate, calendar) {
  const periods = [];
  for (let date = fromDate; date < untilDate; date = addDays(periods.at(-1).end, 1)) {
    const period = getPeriodOfDate(date, calendar);
    if (period.end >= untilDate) break;
    periods.push(period);
  }
  return periods;
}
