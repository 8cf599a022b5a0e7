import { HOUR_MS } from "../../../domain/time";
import { createDayChartScale } from "./dayChartScale";

const createScale = (balanceHours) =>
  createDayChartScale([{ earned: 290, cumulativeBalanceMs: balanceHours * HOUR_MS }], {
    top: 0,
    bottom: 120,
  });

test("both axes end on round values above the data", () => {
  expect(createScale(4.75).ticks).toMatchObject([
    { y: 0, earned: 300, balanceMs: 5 * HOUR_MS },
    { y: 60 },
    { y: 120, earned: 0, balanceMs: 0, isZeroLine: false },
  ]);
});

test("a negative balance extends the grid below a zero line that both series share", () => {
  const { ticks, getEarnedY, getBalanceY } = createScale(-2);
  expect(ticks.find((tick) => tick.isZeroLine).y).toBe(60);
  expect([getEarnedY(0), getBalanceY(0), getBalanceY(-2 * HOUR_MS)]).toEqual([60, 60, 120]);
});
