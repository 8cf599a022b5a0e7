import { screen } from "@testing-library/react-native";

import { buildRun, buildRunningRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  getButton,
  openDay,
  openTab,
  pickTime,
  readPeriodFigures,
  tapButton,
  typeText,
} from "../support/user";

async function renderFinishedRun() {
  const app = await renderApp({ now: "2027-01-19 12:00", runs: [buildRun()] });
  await openDay("Jan 5", { periodsBack: 1 });
  await tapButton(/^Housing × 2, Finished/);
  return app;
}

async function returnToTabs() {
  await tapButton("Back");
  await tapButton("Back");
}

test("changing a finished run's rounds updates its value and its closed period", async () => {
  const app = await renderFinishedRun();
  await tapButton("Edit run list");
  await typeText("Rounds of Housing", "3");
  await tapButton("Save");
  expect(await app.readData()).toMatchObject({
    runs: [{ totalValue: 1500 }],
    closedPeriods: [{ earned: 1500 }],
  });
});

test("moving the finish to another period moves the value with it", async () => {
  const app = await renderFinishedRun();
  await tapButton(/^Finished,/);
  await pickTime(app, /^Finished date/, "2027-01-18 12:00");
  await tapButton("Save");
  await returnToTabs();
  expect(await readPeriodFigures()).toMatchObject({ earned: "$1,000.00", logged: "0:00" });
  expect(await readPeriodFigures({ periodsBack: 1 })).toMatchObject({
    earned: "$0.00",
    logged: "3:00",
  });
});

test("a finish before the last segment's end is blocked", async () => {
  const app = await renderFinishedRun();
  await tapButton(/^Finished,/);
  await pickTime(app, /^Finished time/, "09:00");
  expect(screen.getByText("A run can't finish before its logged time ends")).toBeOnTheScreen();
  expect(getButton("Save")).toBeDisabled();
});

test("a reopened run is parked on Today and earns nothing", async () => {
  const app = await renderFinishedRun();
  await tapButton(/^Reopen run/);
  await returnToTabs();
  await openTab("Today");
  expect(getButton("Resume Housing × 2")).toBeOnTheScreen();
  expect((await app.readData()).closedPeriods).toMatchObject([{ earned: 0, loggedMinutes: 180 }]);
});

test("the open segment's start can be moved while the run goes on", async () => {
  const app = await renderApp({ now: "08:00", runs: [buildRunningRun("07:00")] });
  await tapButton(/^Open run: Housing × 2/);
  await tapButton(/07:00 – now/);
  await pickTime(app, /^Start time/, "06:30");
  await tapButton("Save");
  await tapButton("Back");
  expect(screen.getByRole("timer")).toHaveTextContent("1:30:00");
  expect(screen.getByText("Running")).toBeOnTheScreen();
});
