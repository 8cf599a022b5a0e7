import { act, fireEvent, screen } from "@testing-library/react-native";

import { BRACKET, buildJob, buildLine, buildRun, HOUSING } from "../support/builders";
import { renderApp, settleApp } from "../support/renderApp";
import {
  getButton,
  listLabels,
  openTab,
  queryButton,
  tapButton,
  tapButtonTwiceInOneTick,
  tapControl,
  typeText,
} from "../support/user";

const listJobNames = () => listLabels(/per round/).map((label) => label.split(",")[0]);

async function renderJobs(options) {
  const app = await renderApp(options);
  await openTab("Jobs");
  return app;
}

async function fillNewJob(name, value) {
  await tapButton("Add job");
  await typeText("Name", name);
  await typeText("Value per round", value);
}

test("the list invites the first job", async () => {
  await renderJobs({ jobs: [] });
  expect(screen.getByText("Add your first job")).toBeOnTheScreen();
});

test("a saved job is listed with its value and target time", async () => {
  await renderJobs({ jobs: [] });
  await fillNewJob("  Nut & bolt ", "12,50 kr");
  await tapButton("Save job");
  expect(getButton("Nut & bolt, $12.50 per round · target 0:03")).toBeOnTheScreen();
});

test("tapping Save twice adds one job", async () => {
  const app = await renderJobs({ jobs: [] });
  await fillNewJob("Valve", "10");
  await tapButtonTwiceInOneTick("Save job");
  expect((await app.readData()).jobs).toHaveLength(1);
});

test("bad input marks each field with its cause and keeps the text", async () => {
  await renderJobs();
  await fillNewJob(" ", "1,250");
  await tapButton("Save job");
  expect(screen.getByText("Enter a name")).toBeOnTheScreen();
  expect(screen.getByText("Did you mean 1250 or 1.25? Type it that way.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Value per round")).toHaveDisplayValue("1,250");
});

test("closing a changed form asks first, and Keep editing keeps the text", async () => {
  await renderJobs();
  await fillNewJob("Valve", "");
  await tapButton("Close");
  await tapButton("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Valve");
});

test("Discard changes closes the form without saving", async () => {
  await renderJobs();
  await fillNewJob("Valve", "10");
  await tapButton("Close");
  await tapButton("Discard changes");
  expect(listJobNames()).toEqual(["Bracket", "Housing"]);
});

test("changing a job's value leaves its runs as they were", async () => {
  const run = buildRun();
  const app = await renderJobs({ runs: [run] });
  await tapButton(/^Housing,/);
  await typeText("Value per round", "600");
  await tapButton("Save job");
  expect(await app.readData()).toMatchObject({
    jobs: [{ valuePerRound: 600 }, BRACKET],
    runs: [run],
  });
});

test.each([
  ["Value per round", 2],
  ["New job", 1.3],
  ["Save job", 1.3],
])("with large text, %j in the editor grows by at most %d", async (text, expectedScale) => {
  await renderJobs();
  await tapButton("Add job");
  expect(screen.getByText(text)).toHaveProp("maxFontSizeMultiplier", expectedScale);
});

test("search ignores case and accents", async () => {
  await renderJobs({ jobs: [HOUSING, buildJob({ name: "Gångjärn 40" })] });
  await typeText("Search jobs", "GANGJ");
  expect(listJobNames()).toEqual(["Gångjärn 40"]);
});

test("the sort sheet marks the current order", async () => {
  await renderJobs();
  await tapButton(/^Sort jobs/);
  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("By name");
});

test("one tap starts a round and shows it on Today", async () => {
  await renderJobs();
  await tapButton("Start one round of Housing");
  expect(getButton(/^Open run: Housing × 1/)).toBeOnTheScreen();
});

test("the swipe action Archive is an accessibility action too", async () => {
  await renderJobs();
  const event = { nativeEvent: { actionName: "Archive" } };
  await act(async () => fireEvent(getButton(/^Housing,/), "accessibilityAction", event));
  await settleApp();
  expect(listJobNames()).toEqual(["Bracket"]);
});

test("an archived job can be made active again", async () => {
  await renderJobs({ jobs: [{ ...HOUSING, archived: true }] });
  await tapControl("radio", "Archived");
  await tapButton("Unarchive Housing");
  await tapControl("radio", "Active");
  expect(listJobNames()).toEqual(["Housing"]);
});

test("a job used only in a closed period that is not loaded cannot be deleted", async () => {
  const laterRuns = [1, 2, 3].map((rounds) =>
    buildRun({
      lines: [buildLine(BRACKET, rounds)],
      times: [[`2027-06-0${rounds} 07:00`, `2027-06-0${rounds} 08:00`]],
    }),
  );
  const app = await renderApp({ now: "2027-06-04 12:00", runs: [buildRun(), ...laterRuns] });
  await app.relaunch();
  await openTab("Jobs");
  await tapButton(/^Housing,/);
  await tapButton("Delete job");
  expect(getButton("Archive job")).toBeOnTheScreen();
  expect(queryButton("Delete job")).toBeNull();
});

describe("the last 12 weeks", () => {
  const runs = [
    buildRun({
      lines: [buildLine(HOUSING, 2), buildLine(BRACKET, 4)],
      times: [["06:00", "09:00"]],
    }),
    buildRun({ lines: [buildLine(BRACKET, 2)], times: [["09:00", "12:00"]] }),
  ];

  test("give a job's rounds, average time and wage against the target", async () => {
    await renderJobs({ now: "2027-03-01 12:00", runs });
    await tapButton(/^Bracket,/);
    expect(screen.getByLabelText("Rounds done, 6")).toBeOnTheScreen();
    expect(screen.getByLabelText("Average time per round, 0:40:00")).toBeOnTheScreen();
    expect(
      screen.getByLabelText("Hourly wage, Target $250.00/h, $187.50/h, −$62.50"),
    ).toBeOnTheScreen();
  });

  test("leave out older runs", async () => {
    await renderJobs({ now: "2027-04-01 12:00", runs });
    await tapButton(/^Bracket,/);
    expect(screen.getByText(/^Finish a run with this job/)).toBeOnTheScreen();
  });

  test("give each job's signed difference from the target in the list by wage", async () => {
    await renderJobs({ runs });
    await tapButton(/^Sort jobs/);
    await tapButton(/^By hourly wage/);
    expect(getButton("Bracket, $125.00 per round, $187.50/h, −$62.50")).toBeOnTheScreen();
  });

  test("sort the jobs by wage, with unworked jobs last", async () => {
    await renderJobs({ jobs: [HOUSING, BRACKET, buildJob({ name: "Axle" })], runs });
    await tapButton(/^Sort jobs/);
    await tapButton(/^By hourly wage/);
    expect(listJobNames()).toEqual(["Housing", "Bracket", "Axle"]);
  });
});
