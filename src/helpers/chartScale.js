import { HOUR_MS, MINUTE_MS } from "../domain/time";

const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
const ROUND_MINUTES = [5, 10, 15, 30, 60];

/** Returns the smallest round number that is at least `minimumStep`, and at least 1. */
export function getRoundStep(minimumStep) {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(minimumStep, 1)));
  return ROUND_FACTORS.map((factor) => factor * magnitude).find((step) => step >= minimumStep);
}

export function getRoundDurationStep(minimumMs) {
  const minutes = ROUND_MINUTES.find((minuteCount) => minuteCount * MINUTE_MS >= minimumMs);
  return minutes ? minutes * MINUTE_MS : getRoundStep(minimumMs / HOUR_MS) * HOUR_MS;
}
