// Pay terms are `{ targetWage, payComponents }`, where `payComponents` holds only the active ones.
import { sumBy } from "./collections";
import {
  calculateHourlyAmount,
  calculateHourlyWage,
  calculateTargetMs,
  multiplyAmount,
  roundAmount,
  sumAmounts,
} from "./money";
import { MINUTE_MS } from "./time";

export const PAY_COMPONENT_TYPES = ["perHour", "perDay", "perPeriod"];

export const getPayTerms = (settings, payComponents) => ({
  targetWage: settings.targetHourlyWage,
  payComponents: payComponents.filter((component) => component.active),
});

function calculateComponentAmount({ type, amount }, { loggedMs, dayCount = 0, periodCount = 0 }) {
  if (type === "perHour") return calculateHourlyAmount(amount, loggedMs);
  return multiplyAmount(amount, type === "perDay" ? dayCount : periodCount);
}

const sumComponents = (components, basis) =>
  sumAmounts(components.map((component) => calculateComponentAmount(component, basis)));

function calculateBalanceMs({ finishedValue, finishedLoggedMs }, targetWage) {
  const targetMs = calculateTargetMs(finishedValue, targetWage);
  return targetMs === null ? null : targetMs - finishedLoggedMs;
}

function calculatePacePercent({ finishedValue, finishedLoggedMs }, targetWage) {
  if (targetWage === null || finishedLoggedMs === 0) return null;
  return (calculateTargetMs(finishedValue, targetWage) * 100) / finishedLoggedMs;
}

const hasWork = (day) => day.loggedMs > 0 || day.finishedValue !== 0 || day.disruptionMinutes > 0;

function summarizeDays(dayTotals, { targetWage, payComponents }) {
  const cumulative = { finishedValue: 0, finishedLoggedMs: 0 };
  return dayTotals.map((day) => {
    const { loggedMs, finishedValue, disruptionAmount } = day;
    const basis = { loggedMs, dayCount: loggedMs > 0 ? 1 : 0 };
    cumulative.finishedValue = sumAmounts([cumulative.finishedValue, finishedValue]);
    cumulative.finishedLoggedMs += day.finishedLoggedMs;
    return {
      ...day,
      earned:
        day.earned ??
        sumAmounts([finishedValue, disruptionAmount, sumComponents(payComponents, basis)]),
      balanceMs: calculateBalanceMs(day, targetWage),
      cumulativeBalanceMs: calculateBalanceMs(cumulative, targetWage),
      hasWork: hasWork(day),
    };
  });
}

const sumDayTotals = (days) => ({
  loggedMs: sumBy(days, (day) => day.loggedMs),
  unfinishedLoggedMs: sumBy(days, (day) => day.unfinishedLoggedMs),
  finishedValue: sumAmounts(days.map((day) => day.finishedValue)),
  finishedLoggedMs: sumBy(days, (day) => day.finishedLoggedMs),
  disruptionAmount: sumAmounts(days.map((day) => day.disruptionAmount)),
  disruptionMs: sumBy(days, (day) => day.disruptionMinutes) * MINUTE_MS,
  workedDayCount: days.filter((day) => day.loggedMs > 0).length,
});

/**
 * Calculates every figure of a period from its day totals. A figure without a basis is null.
 * A snapshot passes its `storedEarned`; `otherAmount` is the part of it that `terms` do not explain,
 * which is zero unless the snapshot was restored without its own components.
 */
export function calculatePeriodFigures(dayTotals, terms, storedEarned) {
  const { targetWage, payComponents } = terms;
  const totals = sumDayTotals(dayTotals);
  const { loggedMs, unfinishedLoggedMs } = totals;
  const basis = { loggedMs, dayCount: totals.workedDayCount, periodCount: 1 };
  const components = payComponents.map((component) => ({
    ...component,
    earned: calculateComponentAmount(component, basis),
  }));
  const itemizedEarned = sumAmounts([
    totals.finishedValue,
    totals.disruptionAmount,
    ...components.map((component) => component.earned),
  ]);
  const earned = storedEarned ?? itemizedEarned;
  const earnedOnUnfinished = sumComponents(payComponents, { loggedMs: unfinishedLoggedMs });

  return {
    ...totals,
    hasWork: dayTotals.some(hasWork),
    components,
    targetWage,
    earned,
    otherAmount: roundAmount(sumAmounts([earned, -itemizedEarned])),
    hourlyWage: calculateHourlyWage(earned, loggedMs),
    wageWithDisruptionTime: calculateHourlyWage(earned, loggedMs + totals.disruptionMs),
    wageWithoutUnfinished: calculateHourlyWage(
      sumAmounts([earned, -earnedOnUnfinished]),
      loggedMs - unfinishedLoggedMs,
    ),
    pacePercent: calculatePacePercent(totals, targetWage),
    balanceMs: calculateBalanceMs(totals, targetWage),
  };
}

/** Returns the period's figures, and under `days` those of each day. */
export const calculatePeriodSummary = (dayTotals, terms, storedEarned) => ({
  ...calculatePeriodFigures(dayTotals, terms, storedEarned),
  days: summarizeDays(dayTotals, terms),
});
