import { fireEvent, screen } from "@testing-library/react-native";

import {
  buildComponent,
  buildDisruption,
  buildLine,
  buildRun,
  buildRunningRun,
  HOUSING,
} from "../support/builders";
import { renderApp } from "../support/renderApp";
import { getButton, openPeriod, readPeriodFigures } from "../support/user";

const buildNightRun = (start, end) =>
  buildRun({ lines: [buildLine(HOUSING, 4)], times: [[start, end]] });

test("an empty period has no wage and no pace", async () => {
  await renderApp();
  expect(await readPeriodFigures()).toEqual({
    earned: "$0.00",
    logged: "0:00",
    wage: "—",
    pace: "—",
    balance: "0:00",
  });
});

test("the screen carries the disclaimer", async () => {
  await renderApp();
  await openPeriod();
  expect(screen.getByText("Estimate for personal follow-up, not a payslip")).toBeOnTheScreen();
});

test("the breakdown names each source of the earned amount", async () => {
  await renderApp({
    runs: [buildRun()],
    payComponents: [
      buildComponent(),
      buildComponent({ name: "Tools", type: "perPeriod", amount: 40 }),
    ],
    disruptions: [buildDisruption()],
  });
  await openPeriod();
  for (const label of [
    "Finished runs, $1,000.00",
    "Shift supplement, $20.00 per hour × 3:00, $60.00",
    "Tools, $40.00 per period, $40.00",
    "Disruptions, 1:00, $200.00",
    "Total, $325.00/h with disruption time, $1,300.00",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("time on unfinished runs is named, with the wage without it", async () => {
  await renderApp({
    runs: [buildRun(), buildRunningRun("11:00")],
    payComponents: [buildComponent()],
  });
  expect((await readPeriodFigures()).wage).toBe("$270.00");
  expect(screen.getByText("$353.33 without 1:00 on unfinished runs")).toBeOnTheScreen();
});

test("a night run is split at midnight and earns a perDay component twice", async () => {
  await renderApp({
    now: "2027-01-06 12:00",
    runs: [buildNightRun("22:00", "2027-01-06 06:00")],
    payComponents: [buildComponent({ type: "perDay", amount: 100 })],
  });
  expect((await readPeriodFigures()).earned).toBe("$2,200.00");
  expect(getButton("Jan 5: Tuesday, 2:00 logged, $100.00, 0:00")).toBeOnTheScreen();
  expect(getButton("Jan 6: Today, 6:00 logged, $2,100.00, 0:00")).toBeOnTheScreen();
});

test("a run across a period's end gives time to both periods, and value and pace to the second", async () => {
  await renderApp({
    now: "2027-01-18 12:00",
    runs: [buildNightRun("2027-01-17 22:00", "2027-01-18 06:00")],
  });
  expect(await readPeriodFigures()).toMatchObject({
    logged: "6:00",
    earned: "$2,000.00",
    pace: "100%",
  });
  expect(await readPeriodFigures({ periodsBack: 1 })).toMatchObject({
    logged: "2:00",
    earned: "$0.00",
    pace: "—",
  });
});

test("a period before the first record has no work and earns nothing", async () => {
  await renderApp({ runs: [buildRun()], payComponents: [buildComponent({ type: "perPeriod" })] });
  expect((await readPeriodFigures({ periodsBack: 1 })).earned).toBe("$0.00");
  expect(screen.getByText("No work logged")).toBeOnTheScreen();
});

test("there is no period after the current one", async () => {
  await renderApp();
  await openPeriod();
  expect(getButton("Next period")).toBeDisabled();
});

test("a tap on the chart selects the day under it", async () => {
  await renderApp({ runs: [buildRun()], disruptions: [buildDisruption({ date: "2027-01-04" })] });
  await openPeriod();
  const chart = screen.getByLabelText(/Best day: Tuesday, Jan 5, \$1,000.00/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320, height: 156 } } });
  fireEvent(chart, "responderRelease", { nativeEvent: { locationX: 0 } });
  expect(screen.getByText("Mon, Jan 4 · $200.00 · balance 0:00")).toBeOnTheScreen();
});
