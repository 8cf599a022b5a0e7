// A date is a "YYYY-MM-DD" string, so dates compare with < and >. An instant is epoch milliseconds.
import dayjs from "dayjs";

import { DAY_MS } from "./time";

const FIRST_28_DAYS_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/;

export const toUtcDate = (instant) => new Date(instant).toISOString().slice(0, 10);

export const toLocalDate = (instant) => dayjs(instant).format("YYYY-MM-DD");

export const addDays = (date, dayCount) => toUtcDate(Date.parse(date) + dayCount * DAY_MS);

export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** Lists the dates from `firstDate` to `lastDate`, both included. */
export const listDates = (firstDate, lastDate) =>
  Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, dayIndex) =>
    addDays(firstDate, dayIndex),
  );

export function isValidDate(text) {
  // A restore checks a date for every instant, and most need no calendar.
  if (FIRST_28_DAYS_PATTERN.test(text)) return true;
  const instant = Date.parse(text);
  return !Number.isNaN(instant) && toUtcDate(instant) === text;
}

export const getMonday = (date) => addDays(date, -((dayjs(date).day() + 6) % 7));

/** Returns the instant of the whole `hour` on `date` in the device's time zone. */
export function getLocalInstant(date, hour) {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, hour).getTime();
}

/** Returns the date of the work day that contains `instant`. */
export function getWorkDate(instant, dayStartHour) {
  const date = toLocalDate(instant);
  return instant < getLocalInstant(date, dayStartHour) ? addDays(date, -1) : date;
}

/**
 * Replaces the local date or time of day of `instant` with that of `pickedInstant`. An unchanged
 * wall clock returns `instant` itself, which keeps its UTC offset in the repeated hour of a clock
 * change.
 */
export function mergePickedInstant(instant, pickedInstant, part) {
  const date = toLocalDate(part === "date" ? pickedInstant : instant);
  const time = dayjs(part === "time" ? pickedInstant : instant).format("HH:mm");
  const wallClock = `${date}T${time}`;
  const isUnchanged = wallClock === dayjs(instant).format("YYYY-MM-DDTHH:mm");
  return isUnchanged ? instant : dayjs(wallClock).valueOf();
}
