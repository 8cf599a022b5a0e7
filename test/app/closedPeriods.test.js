import { screen } from "@testing-library/react-native";

import { buildDisruption, buildRun } from "../support/builders";
import { readFixture } from "../support/fixtures";
import { renderApp } from "../support/renderApp";
import {
  changeTargetWage,
  getButton,
  listLabels,
  openDay,
  openPeriod,
  openSetting,
  pickTime,
  readPeriodFigures,
  restoreBackup,
  tapButton,
  tapControl,
  typeText,
} from "../support/user";

async function openComparison() {
  await openPeriod();
  await tapButton("Compare periods");
}

describe("the minimal format 1 backup, restored on 2027-01-06", () => {
  async function restoreExample() {
    const app = await renderApp({ now: "2027-01-06 12:00" });
    await restoreBackup(app, readFixture("backup-v1-minimal.json"));
    return app;
  }

  test("shows the figures of the current and the previous period", async () => {
    await restoreExample();
    expect(await readPeriodFigures()).toEqual({
      earned: "kr\u00A01,060.00",
      logged: "3:00",
      wage: "kr\u00A0353.33",
      pace: "133%",
      balance: "+1:00",
    });
    expect(await readPeriodFigures({ periodsBack: 1 })).toEqual({
      earned: "kr\u00A01,116.50",
      logged: "4:15",
      wage: "kr\u00A0262.71",
      pace: "93%",
      balance: "−0:18",
    });
  });

  test("recomputes an edited closed period with its own wage and components", async () => {
    const app = await restoreExample();
    await changeTargetWage("300");
    await openSetting("Pay components");
    await tapButton(/^Shift supplement/);
    await typeText("Amount", "50");
    await tapButton("Save component");
    await tapButton("Back");
    await openDay("Dec 22", { periodsBack: 1 });
    await tapButton(/09:30 – 11:45/);
    await pickTime(app, /^End time/, "12:00");
    await tapButton("Save");

    expect((await app.readData()).closedPeriods).toMatchObject([
      { earned: 1121, loggedMinutes: 270, balanceMinutes: -33, targetWage: 240 },
    ]);
  });
});

test("a period closed by a clock set forward is live again when the clock is set back", async () => {
  const app = await renderApp({ runs: [buildRun()] });
  await app.relaunch("2027-02-05 12:00");
  await app.relaunch("2027-01-05 12:00");
  await changeTargetWage("500");
  expect((await readPeriodFigures()).balance).toBe("−1:00");
  await openComparison();
  expect(screen.getByText("No closed periods yet")).toBeOnTheScreen();
});

test("a run finished late in Berlin stays in its closed period in Kampala", async () => {
  setTimeZone("Europe/Berlin");
  const run = buildRun({ times: [["2027-01-17 20:00", "2027-01-17 23:00"]] });
  const app = await renderApp({ now: "2027-01-18 08:00", runs: [run] });
  const expectedFigures = await readPeriodFigures({ periodsBack: 1 });

  setTimeZone("Africa/Kampala");
  expect(new Date(run.finishedAt).getDate()).toBe(18);
  await app.relaunch();
  expect(await readPeriodFigures({ periodsBack: 1 })).toEqual(expectedFigures);
  expect(await readPeriodFigures()).toMatchObject({ earned: "$0.00", logged: "0:00" });
});

describe("the comparison", () => {
  const twoPeriods = {
    now: "2027-02-02 12:00",
    runs: [buildRun(), buildRun({ times: [["2027-01-19 07:00", "2027-01-19 12:00"]] })],
  };

  test.each([
    ["Wage", "−$133.33/h vs previous", "Target wage $250.00/h"],
    ["Pace", "−53% vs previous", "Target pace 100%"],
    ["Earned", "Same as previous", "$1,250.00 at the target wage"],
    ["Hours", "+2:00 vs previous", "Target time 4:00"],
  ])("of %s gives the change and the target", async (metric, expectedChange, expectedTarget) => {
    await renderApp(twoPeriods);
    await openComparison();
    await tapControl("radio", metric);
    expect(screen.getByText(expectedChange)).toBeOnTheScreen();
    expect(screen.getByText(expectedTarget)).toBeOnTheScreen();
  });

  test("opens a listed period", async () => {
    await renderApp(twoPeriods);
    await openComparison();
    await tapButton(/^Jan 4 – 17/);
    expect(screen.getByTestId("period-wage")).toHaveTextContent("$333.33");
    expect(getButton("Next period")).toBeEnabled();
  });

  test("leaves out the periods that only a deleted record had closed", async () => {
    await renderApp({ ...twoPeriods, disruptions: [buildDisruption({ date: "2026-12-08" })] });
    await openDay("Dec 8", { periodsBack: 4 });
    await tapButton(/^Power cut/);
    await tapButton("Delete disruption");
    await tapButton("Back");
    await openComparison();
    expect(screen.getByText("2 closed periods")).toBeOnTheScreen();
  });

  test("renders only the first rows of 260 periods", async () => {
    await renderApp({ now: "2036-12-23 12:00", runs: [buildRun()] });
    await openComparison();
    expect(screen.getByText("260 closed periods")).toBeOnTheScreen();
    expect(listLabels(/ · 0:00 · /).length).toBeLessThan(20);
  });
});
