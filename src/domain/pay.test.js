import {
  buildComponent,
  buildData,
  buildDisruption,
  buildRun,
  buildRunningRun,
  parseTime,
} from "../../test/support/builders";
import { getPeriodOfInstant } from "./calendar";
import { calculateDayTotals } from "./dayTotals";
import { calculatePeriodSummary, getPayTerms } from "./pay";
import { HOUR_MS } from "./time";

function summarize(collections, time = "12:00") {
  const data = buildData(collections);
  const now = parseTime(time);
  const period = getPeriodOfInstant(now, { ...data.settings, closedPeriods: [] });
  return calculatePeriodSummary(
    calculateDayTotals(period.days, data, now),
    getPayTerms(data.settings, data.payComponents),
  );
}

test.each([
  ["2026-10-24 22:00", "2026-10-25 06:00", 9],
  ["2027-03-27 22:00", "2027-03-28 06:00", 7],
])("%s to %s across a clock change logs %d hours", (start, end, expectedHours) => {
  expect(summarize({ runs: [buildRun({ times: [[start, end]] })] }, end).loggedMs).toBe(
    expectedHours * HOUR_MS,
  );
});

test("an unfinished run adds logged time, and no value, pace or balance", () => {
  expect(summarize({ runs: [buildRunningRun("11:00")] })).toMatchObject({
    loggedMs: HOUR_MS,
    earned: 0,
    pacePercent: null,
    balanceMs: 0,
  });
});

test("a disruption is no logged time and no worked day", () => {
  const payComponents = [buildComponent(), buildComponent({ type: "perDay" })];
  expect(summarize({ disruptions: [buildDisruption()], payComponents })).toMatchObject({
    loggedMs: 0,
    earned: 200,
    hourlyWage: null,
    wageWithDisruptionTime: 200,
  });
});

test("a perPeriod component belongs to the period and to no day", () => {
  const summary = summarize({
    runs: [buildRun()],
    payComponents: [buildComponent({ type: "perPeriod" })],
  });
  expect(summary.earned).toBe(1020);
  expect(summary.days.map((day) => day.earned).filter(Boolean)).toEqual([1000]);
});

test("amounts are added as decimals", () => {
  const disruptions = [buildDisruption({ amount: 0.1 }), buildDisruption({ amount: 0.2 })];
  expect(summarize({ disruptions }).earned).toBe(0.3);
});

test("each day has its own change in balance and the running total", () => {
  const runs = [buildRun({ times: [["2027-01-04 07:00", "2027-01-04 13:00"]] }), buildRun()];
  expect(summarize({ runs }).days.slice(0, 2)).toMatchObject([
    { balanceMs: -2 * HOUR_MS, cumulativeBalanceMs: -2 * HOUR_MS },
    { balanceMs: HOUR_MS, cumulativeBalanceMs: -HOUR_MS },
  ]);
});

test("a day without logged time earns no perDay component", () => {
  const { days } = summarize({
    runs: [buildRun()],
    payComponents: [buildComponent({ type: "perDay" })],
  });
  expect(days.slice(0, 2)).toMatchObject([{ earned: 0 }, { earned: 1020 }]);
});
