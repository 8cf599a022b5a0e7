import { getRoundDurationStep, getRoundStep } from "../../../helpers/chartScale";

const STEPS_ABOVE_ZERO = 2;

/**
 * Puts earned and cumulative balance on one grid with a shared zero line, between the y positions
 * `top` and `bottom`. The grid extends below zero only when the balance does.
 */
export function createDayChartScale(days, { top, bottom }) {
  const balances = days.map((day) => day.cumulativeBalanceMs ?? 0);
  const earnedStep = getRoundStep(Math.max(...days.map((day) => day.earned)) / STEPS_ABOVE_ZERO);
  const balanceStep = getRoundDurationStep(Math.max(...balances.map(Math.abs)) / STEPS_ABOVE_ZERO);
  const stepsBelowZero = Math.ceil(Math.max(0, -Math.min(...balances)) / balanceStep);
  const stepCount = STEPS_ABOVE_ZERO + stepsBelowZero;
  const getY = (steps) => top + ((STEPS_ABOVE_ZERO - steps) / stepCount) * (bottom - top);

  return {
    getEarnedY: (amount) => getY(amount / earnedStep),
    getBalanceY: (balanceMs) => getY(balanceMs / balanceStep),
    ticks: Array.from({ length: stepCount + 1 }, (_, tickIndex) => {
      const steps = STEPS_ABOVE_ZERO - tickIndex;
      return {
        y: getY(steps),
        earned: steps * earnedStep,
        balanceMs: steps * balanceStep,
        isZeroLine: steps === 0 && stepsBelowZero > 0,
      };
    }),
  };
}
