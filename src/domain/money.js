// Amounts are stored and passed as numbers. Arithmetic on them is decimal.
import { Big } from "big.js";

import { HOUR_MS } from "./time";

export function sumAmounts(amounts) {
  const terms = amounts.filter((amount) => amount !== 0);
  if (terms.length <= 1) return terms[0] ?? 0;
  return terms.reduce((total, amount) => total.plus(amount), new Big(0)).toNumber();
}

export const multiplyAmount = (amount, factor) => new Big(amount).times(factor).toNumber();

/** Rounds to 2 decimals, halves away from zero. */
export const roundAmount = (amount) => new Big(amount).round(2).toNumber();

const scaleAmount = (amount, numerator, denominator) =>
  amount === 0 || numerator === 0
    ? 0
    : new Big(amount).times(numerator).div(denominator).toNumber();

export const calculateHourlyAmount = (hourlyRate, durationMs) =>
  scaleAmount(hourlyRate, durationMs, HOUR_MS);

/** Returns null when `durationMs` is zero. */
export const calculateHourlyWage = (amount, durationMs) =>
  durationMs > 0 ? scaleAmount(amount, HOUR_MS, durationMs) : null;

/** Returns the time in which `value` pays `targetWage`, or null when `targetWage` is not set. */
export const calculateTargetMs = (value, targetWage) =>
  targetWage === null ? null : scaleAmount(value, HOUR_MS, targetWage);

/** Returns the difference of two amounts as they are displayed, or null when either is null. */
export const calculateDifference = (amount, otherAmount) =>
  amount === null || otherAmount === null
    ? null
    : sumAmounts([roundAmount(amount), -roundAmount(otherAmount)]);
