import { screen } from "@testing-library/react-native";

import { BRACKET, buildLine, buildRun, buildRunningRun, HOUSING } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { listLabels, tapButton } from "../support/user";

const listOffers = () => listLabels(/^Run again: /).map((label) => label.split(/[:,] /)[1]);

/** One finished run per hour for each `[job, rounds]`, in order. */
const buildHistory = (...jobRounds) =>
  jobRounds.map(([job, rounds], index) =>
    buildRun({ lines: [buildLine(job, rounds)], times: [[`0${index}:00`, `0${index}:30`]] }),
  );

test("Today offers the last three distinct run lists, latest first", async () => {
  await renderApp({
    runs: buildHistory([HOUSING, 1], [HOUSING, 2], [BRACKET, 1], [HOUSING, 3], [BRACKET, 1]),
  });
  expect(listOffers()).toEqual(["Bracket × 1", "Housing × 3", "Housing × 2"]);
});

test("one tap starts the list at today's job values", async () => {
  await renderApp({ jobs: [{ ...HOUSING, valuePerRound: 625 }], runs: [buildRun()] });
  await tapButton(/^Run again: Housing × 2/);
  expect(screen.getByText("Target 5:00")).toBeOnTheScreen();
});

test("a list with an archived job is left out", async () => {
  await renderApp({
    jobs: [HOUSING, { ...BRACKET, archived: true }],
    runs: buildHistory([HOUSING, 1], [BRACKET, 1]),
  });
  expect(listOffers()).toEqual(["Housing × 1"]);
});

test("the lists are there on the first day of a new period", async () => {
  const app = await renderApp({ now: "2027-01-18 06:00", runs: [buildRun()] });
  await app.relaunch();
  expect(listOffers()).toEqual(["Housing × 2"]);
});

test("nothing is offered while a run is active", async () => {
  await renderApp({ runs: [buildRun(), buildRunningRun("11:00")] });
  expect(listOffers()).toEqual([]);
});
