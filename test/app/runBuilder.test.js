import { screen } from "@testing-library/react-native";

import { BRACKET, HOUSING } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  getButton,
  listLabels,
  queryButton,
  tapButton,
  tapButtonTwiceInOneTick,
  typeText,
} from "../support/user";

const listLineNames = () =>
  listLabels(/^Move or remove/).map((label) => label.match(/remove (\w+)/)[1]);

async function renderBuilder(options) {
  const app = await renderApp(options);
  await tapButton("New run");
  await tapButton(/^Add: Housing/);
  return app;
}

test("typed rounds update the total value and target time", async () => {
  await renderBuilder();
  await tapButton(/^Add: Bracket/);
  await typeText("Rounds of Bracket", "10");
  expect(screen.getByLabelText("Total value, $1,750.00")).toBeOnTheScreen();
  expect(screen.getByLabelText("Target time, 7:00")).toBeOnTheScreen();
});

test("rounds outside 1 to 99 are marked and block the start", async () => {
  await renderBuilder();
  await typeText("Rounds of Housing", "100");
  expect(screen.getByText("Enter a whole number from 1 to 99")).toBeOnTheScreen();
  expect(getButton("Start now")).toBeDisabled();
});

test("stepping down to one round offers to remove the line", async () => {
  await renderBuilder();
  await tapButton("More rounds of Housing");
  await tapButton("Fewer rounds of Housing");
  await tapButton("Remove Housing");
  expect(listLineNames()).toEqual([]);
});

test("a line moves by button as well as by dragging", async () => {
  await renderBuilder();
  await tapButton(/^Add: Bracket/);
  await tapButton(/^Move or remove Bracket/);
  await tapButton("Move up");
  expect(listLineNames()).toEqual(["Bracket", "Housing"]);
});

test("a job created from the builder joins the list", async () => {
  await renderBuilder();
  await tapButton("New job");
  await typeText("Name", "Valve");
  await typeText("Value per round", "50");
  await tapButton("Save job");
  expect(listLineNames()).toEqual(["Housing", "Valve"]);
});

test("without any job, the builder leads to the first one and adds it", async () => {
  await renderApp({ jobs: [] });
  await tapButton("New run");
  expect(screen.getByText("Create a job first")).toBeOnTheScreen();
  await tapButton("New job");
  await typeText("Name", "Valve");
  await typeText("Value per round", "50");
  await tapButton("Save job");
  expect(listLineNames()).toEqual(["Valve"]);
});

test("an archived job cannot be picked", async () => {
  await renderBuilder({ jobs: [HOUSING, { ...BRACKET, archived: true }] });
  expect(queryButton(/^Add: Bracket/)).toBeNull();
});

test("Queue lists the run on Today without starting it", async () => {
  await renderBuilder();
  await tapButton("Queue");
  expect(screen.getByText("No active job")).toBeOnTheScreen();
  expect(getButton("Start Housing × 1")).toBeOnTheScreen();
});

test("tapping Start now twice starts one run", async () => {
  const app = await renderBuilder();
  await tapButtonTwiceInOneTick("Start now");
  expect((await app.readData()).runs).toHaveLength(1);
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

describe("without a target wage", () => {
  const settings = { targetHourlyWage: null };

  test("Start now opens the setup form, then starts the run", async () => {
    await renderBuilder({ settings });
    await tapButton("Start now");
    await typeText("Target hourly wage", "250");
    await tapButton("Save");
    expect(screen.getByText("Target 2:00")).toBeOnTheScreen();
  });

  test("closing the setup form returns to the list and saves no run", async () => {
    const app = await renderBuilder({ settings });
    await tapButton("Queue");
    await tapButton("Close");
    expect(listLineNames()).toEqual(["Housing"]);
    expect((await app.readData()).runs).toEqual([]);
  });
});
