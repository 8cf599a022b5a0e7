import { screen } from "@testing-library/react-native";

import { serializeBackup } from "../../src/domain/backup/serializeBackup";
import { buildData, buildRun, buildRunningRun, parseTime } from "../support/builders";
import { readFixture } from "../support/fixtures";
import { renderApp } from "../support/renderApp";
import {
  changeTargetWage,
  createBackup,
  getButton,
  openSetting,
  openTab,
  provideFile,
  restoreBackup,
  tapButton,
} from "../support/user";

const EXAMPLE = readFixture("backup-v1-minimal.json");
const REMINDER = "Work from over 30 days ago isn't in a backup";

async function renderBackupScreen() {
  const app = await renderApp({ runs: [buildRun()] });
  await openSetting("Backup and restore");
  return app;
}

async function undoRestore() {
  await openSetting("Backup and restore");
  await tapButton(/^Undo restore/);
  await tapButton("Replace all data");
  await tapButton("Back");
}

test("a backup is shared as a dated JSON file", async () => {
  const app = await renderApp();
  expect(await createBackup(app)).toMatchObject({
    name: "piecewise-backup-2027-01-05.json",
    mimeType: "application/json",
  });
});

test("the screen tells when the last backup was created, also after a restart", async () => {
  const app = await renderApp();
  await createBackup(app);
  await app.relaunch("2027-01-09 12:00");
  await openSetting("Backup and restore");
  expect(screen.getByText("Last backup created Jan 5")).toBeOnTheScreen();
});

describe("the reminder in Settings", () => {
  async function finishRunAndReturnAt(time) {
    const app = await renderApp({ runs: [buildRunningRun()] });
    await tapButton("Finish");
    await app.relaunch(time);
    await openTab("Settings");
    return app;
  }

  test("appears when unbacked work is more than 30 days old", async () => {
    const app = await finishRunAndReturnAt("2027-02-04 12:00");
    expect(screen.queryByText(REMINDER)).toBeNull();
    await app.returnAt("2027-02-05 12:00");
    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  test("goes away with a backup", async () => {
    await createBackup(await finishRunAndReturnAt("2027-03-01 12:00"));
    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});

test("a picked backup is summarized", async () => {
  const app = await renderBackupScreen();
  provideFile(app, EXAMPLE);
  await tapButton("Restore");
  for (const label of [
    "Dates, Dec 22, 2026 – Jan 5, 2027",
    "Jobs, 2",
    "Runs, 2",
    "Disruptions, 1",
    "Closed periods, 1",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test("Cancel on the summary changes nothing", async () => {
  const app = await renderBackupScreen();
  const expectedTexts = app.storage.getTexts();
  provideFile(app, EXAMPLE);
  await tapButton("Restore");
  await tapButton("Cancel");
  expect(app.storage.getTexts()).toEqual(expectedTexts);
});

test.each([
  ["a photo", "\uFFFDPNG", /not a Piecewise backup file/],
  ["a truncated backup", EXAMPLE.slice(0, 900), /damaged/],
  [
    "a segment without start",
    EXAMPLE.replace('"start": "2026-12-22T06:00:00.000Z",', ""),
    /damaged/,
  ],
  ["a newer format", EXAMPLE.replace('"formatVersion": 1', '"formatVersion": 2'), /newer version/],
])(
  "%s is refused with its cause, and nothing changes",
  async (description, text, expectedCause) => {
    const app = await renderBackupScreen();
    const expectedTexts = app.storage.getTexts();
    provideFile(app, text);
    await tapButton("Restore");
    expect(screen.getByText("Not a valid backup")).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(app.storage.getTexts()).toEqual(expectedTexts);
  },
);

test("a file above 100 MB is refused before it is read", async () => {
  const app = await renderBackupScreen();
  const readText = jest.fn();
  app.files.pickFile.mockResolvedValue({ byteCount: 100_000_001, readText });
  await tapButton("Restore");
  expect(screen.getByText(/larger than 100 MB/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

test("a slow file shows progress and blocks a second action", async () => {
  const app = await renderBackupScreen();
  app.files.pickFile.mockResolvedValue({ byteCount: 1, readText: () => new Promise(() => {}) });
  await tapButton("Restore");
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(getButton("Create backup")).toBeDisabled();
});

test("a restore whose write fails says so and keeps the old data on screen", async () => {
  const app = await renderBackupScreen();
  jest.spyOn(app.storage, "setMany").mockRejectedValueOnce(new Error("disk full"));
  provideFile(app, EXAMPLE);
  await tapButton("Restore");
  await tapButton("Replace all data");
  expect(screen.getByText("The restore didn't work")).toBeOnTheScreen();
  await tapButton("Close");
  await tapButton("Back");
  expect(getButton("Currency symbol, $")).toBeOnTheScreen();
});

describe("Undo restore", () => {
  const emptyBackup = serializeBackup(buildData({ jobs: [] }), parseTime("06:00"));

  test("brings back the replaced data after a restart", async () => {
    const app = await renderApp({ now: "2027-03-01 12:00", runs: [buildRun()] });
    const expectedData = await app.readData();
    await restoreBackup(app, emptyBackup);
    await app.relaunch();
    await undoRestore();
    expect(await app.readData()).toEqual(expectedData);
  });

  test("can itself be undone, so work done since the restore is not lost", async () => {
    const app = await renderApp({ runs: [buildRun()] });
    await restoreBackup(app, emptyBackup);
    await changeTargetWage("300");
    const expectedData = await app.readData();
    await undoRestore();
    await undoRestore();
    expect(await app.readData()).toEqual(expectedData);
  });
});
