import { clamp } from "./clamp";
import { MAX_SEGMENT_MS } from "./limits";
import { calculateRunFigures, getOpenSegment } from "./runs";
import { floorToMinute, HOUR_MS, MINUTE_MS } from "./time";

const PROMPT_INTERVAL_MS = 12 * HOUR_MS;

/** Tells whether the open segment has run for 12 hours since its start or the last Keep. */
export function isTimerForgotten(run, now) {
  const segment = getOpenSegment(run);
  return segment !== null && now - Math.max(segment.start, run.keptAt ?? 0) > PROMPT_INTERVAL_MS;
}

/** Returns the minute when the target time ran out, inside the open segment and its limit. */
export function proposeStopTime(run, targetWage, now) {
  const { start } = getOpenSegment(run);
  const { balanceMs } = calculateRunFigures(run, targetWage, now);
  const latestEnd = Math.min(now, start + MAX_SEGMENT_MS);
  return floorToMinute(clamp(now + (balanceMs ?? 0), start + MINUTE_MS, latestEnd));
}

/** Returns an error code when the open segment of `run` cannot end at `stoppedAt`, else null. */
export function validateStopTime(run, stoppedAt, now) {
  const { start } = getOpenSegment(run);
  if (stoppedAt <= start) return "endBeforeStart";
  if (stoppedAt > now) return "inFuture";
  return stoppedAt - start > MAX_SEGMENT_MS ? "tooLong" : null;
}
