import { screen } from "@testing-library/react-native";

import Text from "../../src/components/Text";
import { calculatePeriodSummary } from "../../src/domain/pay";
import { buildRun, buildRunningRun } from "../support/builders";
import { renderApp, runTimers } from "../support/renderApp";
import { openTab } from "../support/user";

// Both keep their behaviour, and count their calls.
jest.mock("../../src/components/Text", () => {
  const actual = jest.requireActual("../../src/components/Text");
  return { ...actual, __esModule: true, default: jest.fn(actual.default) };
});
jest.mock("../../src/domain/pay", () => {
  const actual = jest.requireActual("../../src/domain/pay");
  return { ...actual, calculatePeriodSummary: jest.fn(actual.calculatePeriodSummary) };
});

async function renderRunningTimer() {
  const app = await renderApp({ now: "11:00", runs: [buildRun(), buildRunningRun("10:00")] });
  expect(calculatePeriodSummary).toHaveBeenCalled();
  jest.clearAllMocks();
  return app;
}

test("a tick renders the timer's text and no other", async () => {
  await renderRunningTimer();
  await runTimers(1000);
  expect(new Set(Text.mock.calls.map(([props]) => props.variant))).toEqual(new Set(["timer"]));
  expect(screen.getByRole("timer")).toHaveTextContent("1:00:01");
});

test("ticks recalculate no period", async () => {
  await renderRunningTimer();
  await runTimers(10_000);
  expect(calculatePeriodSummary).not.toHaveBeenCalled();
});

test("ticks write nothing", async () => {
  const app = await renderRunningTimer();
  const writeCount = app.storage.writes.length;
  await runTimers(120_000);
  expect(app.storage.writes).toHaveLength(writeCount);
});

test("the timer's spoken label does not change with the seconds", async () => {
  await renderRunningTimer();
  await runTimers(5000);
  expect(screen.getByRole("timer")).toHaveAccessibleName("Worked 1 h 0 min");
});

test("nothing renders while another tab is open", async () => {
  await renderRunningTimer();
  await openTab("Settings");
  Text.mockClear();
  await runTimers(120_000);
  expect(Text).not.toHaveBeenCalled();
});

test("no timer is left in the background", async () => {
  const app = await renderRunningTimer();
  await app.setForeground(false);
  await runTimers(60_000);
  expect(jest.getTimerCount()).toBe(0);
});
