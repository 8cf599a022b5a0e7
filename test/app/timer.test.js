import { screen } from "@testing-library/react-native";

import {
  BRACKET,
  buildLine,
  buildQueuedRun,
  buildRun,
  buildRunningRun,
  parseTime,
} from "../support/builders";
import { renderApp, runTimers } from "../support/renderApp";
import { doubleTapButton, getButton, queryButton, tapButton } from "../support/user";

test("a run ahead of its target says by how much", async () => {
  await renderApp({ now: "10:00", runs: [buildRunningRun()] });
  expect(screen.getByText("1:00 ahead if done now")).toBeOnTheScreen();
});

test("a run past its target shows the overrun instead of an estimated finish", async () => {
  await renderApp({ now: "11:12", runs: [buildRunningRun()] });
  expect(screen.getByText("over target by 0:12")).toBeOnTheScreen();
  expect(screen.getByText("0:12 behind")).toBeOnTheScreen();
  expect(screen.queryByText(/Estimated finish/)).toBeNull();
});

test("a target beyond the range of a date is shown as a duration", async () => {
  const lines = [{ ...buildLine(), valuePerRoundSnapshot: 100_000, rounds: 99 }];
  await renderApp({
    now: "07:00",
    settings: { targetHourlyWage: 0.001 },
    runs: [buildRunningRun("07:00", { lines })],
  });
  expect(screen.getByText("Estimated finish in 9900000000:00")).toBeOnTheScreen();
});

test("today's totals hold finished value and all logged time", async () => {
  await renderApp({ now: "11:30", runs: [buildRun(), buildRunningRun("11:00")] });
  expect(screen.getByLabelText("Earned today, $1,000.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Logged today, 3:30")).toBeOnTheScreen();
});

test("Today moves to the new day at midnight while it is open", async () => {
  await renderApp({ now: "23:59:30", runs: [buildRun()] });
  await runTimers(100_000);
  expect(screen.getByText("Wednesday, Jan 6")).toBeOnTheScreen();
  expect(screen.getByLabelText("Earned today, $0.00")).toBeOnTheScreen();
});

test("Park frees the timer card and lists the run with its progress", async () => {
  await renderApp({ now: "07:25", runs: [buildRunningRun()] });
  await tapButton("Park");
  expect(screen.getByText("No active job")).toBeOnTheScreen();
  expect(getButton("Housing × 2, 0:25 of 4:00 · $1,000.00")).toBeOnTheScreen();
});

test("a run paused for another returns to the timer card when that one ends", async () => {
  await renderApp({ runs: [buildRunningRun(), buildQueuedRun()] });
  await tapButton("Start Bracket × 1");
  await tapButton(/^Pause it/);
  await tapButton("Finish");
  expect(getButton(/^Open run: Housing × 2/)).toBeOnTheScreen();
  expect(getButton("Resume")).toBeOnTheScreen();
});

test("Keep it running changes neither run", async () => {
  const runs = [buildRunningRun(), buildQueuedRun()];
  const app = await renderApp({ runs });
  await tapButton("Start Bracket × 1");
  await tapButton("Keep it running");
  expect((await app.readData()).runs).toEqual(runs);
});

test("a confirmed Cancel keeps the record without its lines and time", async () => {
  const app = await renderApp({ runs: [buildRunningRun()] });
  await tapButton("Cancel");
  await tapButton("Cancel run");
  expect(screen.getByLabelText("Logged today, 0:00")).toBeOnTheScreen();
  expect((await app.readData()).runs).toMatchObject([
    { state: "cancelled", lines: [], segments: [] },
  ]);
});

test("a declined Cancel leaves the run running", async () => {
  await renderApp({ runs: [buildRunningRun()] });
  await tapButton("Cancel");
  await tapButton("Keep run");
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

test("pausing after the clock was set back logs 0:00", async () => {
  const app = await renderApp({ now: "07:00", runs: [buildRunningRun()] });
  await app.returnAt("06:50");
  await tapButton("Pause");
  expect(screen.getByRole("timer")).toHaveTextContent("0:00:00");
  expect((await app.readData()).runs[0].segments).toEqual([]);
});

test("a timer action gives haptic feedback", async () => {
  const app = await renderApp({ runs: [buildRunningRun()] });
  await tapButton("Pause");
  expect(app.haptics.playImpact).toHaveBeenCalledTimes(1);
});

describe("a double tap", () => {
  test("on Pause does not resume", async () => {
    await renderApp({ runs: [buildRunningRun()] });
    await doubleTapButton("Pause", "Resume");
    expect(queryButton("Pause")).toBeNull();
  });

  test("on Finish does not finish the paused run that takes the card", async () => {
    const pausedRun = buildRun({
      state: "paused",
      times: [["06:00", "07:00"]],
      lines: [buildLine(BRACKET)],
    });
    const app = await renderApp({ now: "10:00", runs: [pausedRun, buildRunningRun()] });
    await doubleTapButton("Finish");
    expect((await app.readData()).runs).toMatchObject([
      { finishedAt: parseTime("10:00") },
      pausedRun,
    ]);
  });
});
