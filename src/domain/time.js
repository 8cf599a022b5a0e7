export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const floorToMinute = (instant) => Math.floor(instant / MINUTE_MS) * MINUTE_MS;

/** Rounds halves away from zero, and never returns -0. */
export function roundToMinutes(durationMs) {
  const minuteCount = Math.round(Math.abs(durationMs) / MINUTE_MS);
  return durationMs < 0 && minuteCount > 0 ? -minuteCount : minuteCount;
}

// A range is `{ startsAt, endsAt }` in epoch milliseconds, with `endsAt` excluded.

export const containsInstant = (range, instant) =>
  instant >= range.startsAt && instant < range.endsAt;

export const isOverlapping = (range, otherRange) =>
  range.startsAt < otherRange.endsAt && otherRange.startsAt < range.endsAt;
