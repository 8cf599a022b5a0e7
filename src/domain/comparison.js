import { calculateHourlyAmount, calculateTargetMs, roundAmount, sumAmounts } from "./money";
import { MINUTE_MS, roundToMinutes } from "./time";

const METRICS = {
  wage: {
    getValue: (figures) => figures.hourlyWage,
    getTarget: (figures) => figures.targetWage,
    roundValue: roundAmount,
  },
  pace: {
    getValue: (figures) => figures.pacePercent,
    getTarget: () => 100,
    roundValue: Math.round,
  },
  earned: {
    getValue: (figures) => figures.earned,
    getTarget: (figures) => calculateHourlyAmount(figures.targetWage, figures.loggedMs),
    roundValue: roundAmount,
  },
  hours: {
    getValue: (figures) => figures.loggedMs,
    getTarget: (figures) => calculateTargetMs(figures.finishedValue, figures.targetWage),
    roundValue: (durationMs) => roundToMinutes(durationMs) * MINUTE_MS,
  },
};

export const METRIC_NAMES = Object.keys(METRICS);

/** Returns `{ value, target }` of a period's `figures`. Either is null when it has no basis. */
export function measurePeriod(metricName, figures) {
  const { getValue, getTarget } = METRICS[metricName];
  return {
    value: getValue(figures),
    target: figures.targetWage === null ? null : getTarget(figures),
  };
}

/** Returns the difference of two values as they are displayed, or null when either is null. */
export function calculateMetricChange(metricName, value, previousValue) {
  if (value === null || previousValue === null) return null;
  const { roundValue } = METRICS[metricName];
  return sumAmounts([roundValue(value), -roundValue(previousValue)]);
}
