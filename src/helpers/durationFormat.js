import { roundToMinutes, SECOND_MS } from "../domain/time";
import { MINUS_SIGN, NO_VALUE } from "./numberFormat";

const padTwoDigits = (value) => String(value).padStart(2, "0");

const formatMinutes = (minuteCount) =>
  `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`;

/** Formats the magnitude of `durationMs` as h:mm. */
export const formatDuration = (durationMs) =>
  durationMs === null ? NO_VALUE : formatMinutes(Math.abs(roundToMinutes(durationMs)));

/** Returns 1, 0 or -1 for a balance as it is displayed. */
export const getBalanceSign = (balanceMs) => Math.sign(roundToMinutes(balanceMs ?? 0));

/** Formats as ±h:mm, without a sign when it rounds to zero. */
export function formatBalance(balanceMs) {
  const sign = getBalanceSign(balanceMs);
  if (sign === 0) return formatDuration(balanceMs);
  return (sign > 0 ? "+" : MINUS_SIGN) + formatDuration(balanceMs);
}

/** Formats as h:mm:ss. */
export function formatTimer(durationMs) {
  const secondCount = Math.floor(durationMs / SECOND_MS);
  return `${formatMinutes(Math.floor(secondCount / 60))}:${padTwoDigits(secondCount % 60)}`;
}
