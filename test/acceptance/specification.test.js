// The twelve acceptance checks, on both phone presets.
import { screen } from "@testing-library/react-native";

import {
  buildComponent,
  buildDisruption,
  buildQueuedRun,
  buildRun,
  buildRunningRun,
  HOUSING,
} from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  createBackup,
  getButton,
  openDay,
  openPeriod,
  openSetting,
  openTab,
  provideFile,
  readPeriodFigures,
  restoreBackup,
  tapButton,
  typeText,
} from "../support/user";

test("1: finishing the tour leads to the empty Today, and the tour stays away", async () => {
  const app = await renderApp({ isFreshInstall: true });
  for (let stepNumber = 1; stepNumber < 7; stepNumber += 1) await tapButton("Next");
  await tapButton("Done");
  expect(screen.getByText("No active job")).toBeOnTheScreen();

  await app.relaunch();
  expect(screen.queryByTestId("tour-skip")).toBeNull();
  expect(screen.getByText("No active job")).toBeOnTheScreen();
});

test("2: two rounds of 500 at a wage of 250 have a target of 4:00", async () => {
  await renderApp({ now: "07:00" });
  await tapButton("Build a run");
  await tapButton(/^Add: Housing/);
  await tapButton("More rounds of Housing");
  await tapButton("Start now");

  expect(screen.getByText("Target 4:00")).toBeOnTheScreen();
  expect(screen.getByText("Estimated finish 11:00")).toBeOnTheScreen();
});

test("3: a pause is not logged, and resuming opens a second segment", async () => {
  const app = await renderApp({ now: "07:10", runs: [buildRunningRun("07:00")] });
  await tapButton("Pause");
  await app.returnAt("07:15");
  await tapButton("Resume");

  expect(screen.getByRole("timer")).toHaveTextContent("0:10:00");
  expect((await app.readData()).runs[0].segments).toHaveLength(2);
});

test("4: starting a second run asks about the first, and Park lists it as parked", async () => {
  await renderApp({ runs: [buildRunningRun(), buildQueuedRun()] });
  await tapButton("Start Bracket × 1");
  expect(getButton(/^Pause it/)).toBeOnTheScreen();
  await tapButton(/^Park it/);

  expect(screen.getByText("Parked")).toBeOnTheScreen();
  expect(getButton("Resume Housing × 2")).toBeOnTheScreen();
  expect(getButton(/^Open run: Bracket × 1/)).toBeOnTheScreen();
  expect(screen.getByText("Running")).toBeOnTheScreen();
});

test("5: finishing 1,000 in 3 hours gives the period's figures", async () => {
  await renderApp({ now: "10:00", runs: [buildRunningRun("07:00")] });
  await tapButton("Finish");

  expect(await readPeriodFigures()).toEqual({
    balance: "+1:00",
    earned: "$1,000.00",
    logged: "3:00",
    wage: "$333.33",
    pace: "133%",
  });
});

test("6: a perHour component of 20 raises earned to 1,060", async () => {
  await renderApp({ runs: [buildRun()] });
  await openSetting("Pay components");
  await tapButton("Add pay component");
  await typeText("Name", "Shift supplement");
  await typeText("Amount", "20");
  await tapButton("Save component");
  await tapButton("Back");

  expect((await readPeriodFigures()).earned).toBe("$1,060.00");
});

test("7: a disruption adds to earned, and leaves pace and balance", async () => {
  await renderApp({ runs: [buildRun()] });
  await tapButton("Add disruption");
  await typeText("Duration", "60");
  await typeText("Total amount", "200");
  await tapButton("Save disruption");

  expect(await readPeriodFigures()).toMatchObject({
    earned: "$1,200.00",
    pace: "133%",
    balance: "+1:00",
  });
});

test("8: an elapsed period is listed in the comparison with its stored values", async () => {
  const app = await renderApp({ runs: [buildRun()] });
  await app.returnAt("2027-01-18 08:00");
  await openPeriod();
  await tapButton("Compare periods");

  expect(getButton("Jan 4 – 17, $1,000.00 · 3:00 · 133%, $333.33/h, +1:00")).toBeOnTheScreen();
  expect((await app.readData()).closedPeriods).toMatchObject([
    { earned: 1000, loggedMinutes: 180, targetWage: 250, balanceMinutes: 60 },
  ]);
});

test("9: the timer includes the time during a force-quit", async () => {
  const app = await renderApp({ now: "07:00", runs: [buildQueuedRun()] });
  await tapButton("Start Bracket × 1");
  await app.relaunch("07:02");

  expect(screen.getByRole("timer")).toHaveTextContent("0:02:00");
});

test("10: a backup brings back all records and settings", async () => {
  const app = await renderApp({
    jobs: [HOUSING],
    runs: [buildRun()],
    payComponents: [buildComponent()],
    disruptions: [buildDisruption()],
  });
  const expectedData = await app.readData();
  const { text } = await createBackup(app);

  await openDay("Jan 5");
  await tapButton(/^Housing × 2, Finished/);
  await tapButton("Delete run");
  await tapButton("Back");
  await openTab("Jobs");
  await tapButton(/^Housing,/);
  await tapButton("Delete job");
  await tapButton("Delete job");
  expect(await app.readData()).toMatchObject({ jobs: [], runs: [] });

  await restoreBackup(app, text);
  expect(await app.readData()).toEqual(expectedData);
});

test("11: a JSON file that is no backup is refused, and nothing changes", async () => {
  const app = await renderApp({ runs: [buildRun()] });
  const expectedTexts = app.storage.getTexts();
  await openSetting("Backup and restore");
  provideFile(app, '{ "name": "shopping list" }');
  await tapButton("Restore");

  expect(screen.getByText("Not a valid backup")).toBeOnTheScreen();
  expect(app.storage.getTexts()).toEqual(expectedTexts);
});

test("12: deleting a used job is blocked, and archiving is offered", async () => {
  const app = await renderApp({ runs: [buildRun()] });
  await openTab("Jobs");
  await tapButton(/^Housing,/);
  await tapButton("Delete job");
  expect(screen.getByText("This job can't be deleted")).toBeOnTheScreen();

  await tapButton("Archive job");
  expect((await app.readData()).jobs).toContainEqual({ ...HOUSING, archived: true });
});
