import { screen } from "@testing-library/react-native";

import { buildRunningRun, parseTime } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  createBackup,
  getButton,
  pickTime,
  readPeriodFigures,
  restoreBackup,
  tapButton,
  tapControl,
} from "../support/user";

const renderForgottenTimer = (now = "20:00") =>
  renderApp({ now, runs: [buildRunningRun("07:00")] });

test("the question appears once the open segment has passed 12 hours", async () => {
  const app = await renderForgottenTimer("18:59");
  expect(screen.queryByText("Still working?")).toBeNull();
  await app.returnAt("19:01");
  expect(screen.getByText("Still working?")).toBeOnTheScreen();
});

test("Keep silences it for 12 more hours, across restarts", async () => {
  const app = await renderForgottenTimer();
  await tapButton("Keep");
  await app.relaunch("2027-01-06 07:59");
  expect(screen.queryByText("Still working?")).toBeNull();
  await app.relaunch("2027-01-06 08:01");
  expect(screen.getByText("Still working?")).toBeOnTheScreen();
});

test("Trim pauses the run where its target time ran out", async () => {
  await renderForgottenTimer();
  await tapButton("Trim");
  expect(screen.getByRole("timer")).toHaveTextContent("4:00:00");
  expect(screen.getByText("Paused")).toBeOnTheScreen();
});

test("Trim finishes the run at the picked time when it was done", async () => {
  const app = await renderForgottenTimer();
  await pickTime(app, /^I stopped at time/, "15:30");
  await tapControl("switch", "The run was done then");
  await tapButton("Trim");
  expect((await app.readData()).runs).toMatchObject([
    { state: "finished", finishedAt: parseTime("15:30") },
  ]);
});

test("Trim is blocked for a time before the segment's start", async () => {
  const app = await renderForgottenTimer();
  await pickTime(app, /^I stopped at time/, "06:00");
  expect(screen.getByText("End must be after start")).toBeOnTheScreen();
  expect(getButton("Trim")).toBeDisabled();
});

test("a kept run of 60 hours survives a backup round trip", async () => {
  const app = await renderForgottenTimer("2027-01-07 19:00");
  await tapButton("Keep");
  await tapButton("Finish");
  await restoreBackup(app, (await createBackup(app)).text);
  expect((await readPeriodFigures()).logged).toBe("60:00");
});
