import { MAX_DISRUPTION_MINUTES } from "./limits";
import { calculateHourlyAmount } from "./money";
import { calculateSegmentMs, getLastSegmentEnd, getOpenSegment } from "./runs";
import { MINUTE_MS, roundToMinutes } from "./time";

export const calculateDisruptionAmount = (hourlyRate, minutes) =>
  calculateHourlyAmount(hourlyRate, minutes * MINUTE_MS);

/** Expects `disruptions` in the order in which they were saved. Undefined when none has a rate. */
export const findLastHourlyRate = (disruptions) =>
  disruptions.findLast((disruption) => disruption.hourlyRate !== undefined)?.hourlyRate;

/** Returns the minutes since `activeRun` was paused, or null when they are no valid duration. */
export function proposeDisruptionMinutes(activeRun, now) {
  const pausedAt = activeRun?.state === "paused" ? getLastSegmentEnd(activeRun) : null;
  if (pausedAt === null) return null;
  const minutes = roundToMinutes(now - pausedAt);
  return minutes >= 1 && minutes <= MAX_DISRUPTION_MINUTES ? minutes : null;
}

/** Tells whether the open segment of `activeRun` is longer than a disruption of `minutes`. */
export function canContainDisruption(activeRun, minutes, now) {
  const segment = activeRun ? getOpenSegment(activeRun) : null;
  return segment !== null && calculateSegmentMs(segment, now) > minutes * MINUTE_MS;
}
