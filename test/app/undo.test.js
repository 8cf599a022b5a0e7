import { screen } from "@testing-library/react-native";

import { buildDisruption, buildQueuedRun, buildRun, buildRunningRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { getButton, openDay, tapButton } from "../support/user";

test("Finish shows a toast with the value and the balance", async () => {
  await renderApp({ now: "10:00", runs: [buildRunningRun()] });
  await tapButton("Finish");
  expect(screen.getByText("$1,000.00 · 1:00 ahead")).toBeOnTheScreen();
});

test("the toast leaves when a form opens, whose footer it would cover", async () => {
  await renderApp({ runs: [buildRunningRun()] });
  await tapButton("Finish");
  await tapButton("New run");
  expect(screen.queryByText("Run finished")).toBeNull();
});

test("Undo puts a finished run back as it was", async () => {
  const run = buildRunningRun();
  const app = await renderApp({ runs: [run] });
  await tapButton("Finish");
  await tapButton("Undo");
  expect((await app.readData()).runs).toEqual([run]);
});

test("Undo parks the run when another has started", async () => {
  await renderApp({ now: "10:00", runs: [buildRunningRun(), buildQueuedRun()] });
  await tapButton("Finish");
  await tapButton("Start Bracket × 1");
  await tapButton("Undo");
  expect(getButton(/^Open run: Bracket × 1/)).toBeOnTheScreen();
  expect(screen.getByText("Parked")).toBeOnTheScreen();
  expect(getButton("Housing × 2, 3:00 of 4:00 · $1,000.00")).toBeOnTheScreen();
});

test.each([
  ["run", /^Housing × 2, Finished/, "Delete run"],
  ["segment", /07:00 – 10:00/, "Delete"],
  ["disruption", /^Power cut/, "Delete disruption"],
])("Undo brings back a %s deleted from a closed period", async (kind, rowName, deleteName) => {
  const app = await renderApp({
    now: "2027-01-20 12:00",
    runs: [buildRun()],
    disruptions: [buildDisruption()],
  });
  const expectedData = await app.readData();
  await openDay("Jan 5", { periodsBack: 1 });
  await tapButton(rowName);
  await tapButton(deleteName);
  expect((await app.readData()).closedPeriods).not.toEqual(expectedData.closedPeriods);
  await tapButton("Undo");
  expect(await app.readData()).toEqual(expectedData);
});
