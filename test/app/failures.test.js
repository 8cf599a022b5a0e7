import { screen } from "@testing-library/react-native";

import { buildRun, buildRunningRun } from "../support/builders";
import { readFixture } from "../support/fixtures";
import { renderApp } from "../support/renderApp";
import {
  changeTargetWage,
  createBackup,
  getSharedFile,
  openDay,
  openSetting,
  provideFile,
  readPeriodFigures,
  tapButton,
} from "../support/user";

const BANNER = "Your latest changes aren't saved";
const UNREADABLE = "Your data couldn't be read";

describe("when the write of Finish fails", () => {
  async function finishWithFailingWrites() {
    const app = await renderApp({ now: "10:00", runs: [buildRunningRun()] });
    const setMany = jest.spyOn(app.storage, "setMany").mockRejectedValue(new Error("disk full"));
    await tapButton("Finish");
    return { app, repairStorage: () => setMany.mockRestore() };
  }

  test("a banner stays until Retry succeeds", async () => {
    const { repairStorage } = await finishWithFailingWrites();
    await tapButton("Retry");
    expect(screen.getByText(BANNER)).toBeOnTheScreen();
    repairStorage();
    await tapButton("Retry");
    expect(screen.queryByText(BANNER)).toBeNull();
  });

  test.each([
    ["Retry", () => tapButton("Retry")],
    ["the next change", () => changeTargetWage("300")],
    ["leaving the app", (app) => app.setForeground(false)],
  ])("%s stores the finished run", async (description, triggerWrite) => {
    const { app, repairStorage } = await finishWithFailingWrites();
    repairStorage();
    await triggerWrite(app);
    await app.relaunch();
    expect((await readPeriodFigures()).earned).toBe("$1,000.00");
  });

  test("a backup holds the finished run", async () => {
    const { app } = await finishWithFailingWrites();
    const { runs } = JSON.parse((await createBackup(app)).text);
    expect(runs).toMatchObject([{ state: "finished", totalValue: 1000 }]);
  });
});

describe("stored data that cannot be opened", () => {
  async function relaunchWith(texts) {
    const app = await renderApp({ now: "2027-01-06 12:00", runs: [buildRun()] });
    const intactTexts = app.storage.getTexts();
    await app.storage.setMany(texts);
    await app.relaunch();
    return { app, intactTexts };
  }

  test.each([
    [{ jobs: '[{"id":' }, UNREADABLE],
    [{ "runs/2027-01-05": '[{"id":7}]' }, UNREADABLE],
    [{ schemaVersion: "2" }, "Update Piecewise to open your data"],
  ])(
    "such as %j shows the recovery screen and is not overwritten",
    async (texts, expectedTitle) => {
      const { app, intactTexts } = await relaunchWith(texts);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(app.storage.getTexts()).toEqual({ ...intactTexts, ...texts });
    },
  );

  test("opens with Try again once it is readable", async () => {
    const { app, intactTexts } = await relaunchWith({ jobs: "?" });
    await app.storage.setMany(intactTexts);
    await tapButton("Try again");
    expect((await readPeriodFigures()).earned).toBe("$1,000.00");
  });

  test("can be shared as raw text", async () => {
    const { app } = await relaunchWith({ jobs: "?" });
    await tapButton("Share the raw data");
    expect(JSON.parse(getSharedFile(app).text)).toEqual(app.storage.getTexts());
  });

  test("can be replaced by a backup, and is kept in the safety copy", async () => {
    const { app } = await relaunchWith({ jobs: "?" });
    provideFile(app, readFixture("backup-v1-minimal.json"));
    await tapButton("Restore a backup");
    await tapButton("Replace all data");
    expect((await readPeriodFigures()).earned).toContain("1,060.00");
    expect(Object.values(app.safetyStorage.getTexts())).toContain("?");
  });
});

describe("an unreadable day in the history", () => {
  async function renderWithDamagedDay() {
    const app = await renderApp({ now: "2027-01-20 12:00", runs: [buildRun()] });
    await app.storage.setMany({ "runs/2027-01-05": "[{" });
    await app.relaunch();
    return app;
  }

  test("shows an error on Day detail that leads to the recovery screen", async () => {
    await renderWithDamagedDay();
    await openDay("Jan 5", { periodsBack: 1 });
    await tapButton("Recover your data");
    expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
  });

  test("gives no backup that lacks it", async () => {
    const app = await renderWithDamagedDay();
    await openSetting("Backup and restore");
    await tapButton("Create backup");
    expect(screen.getByText(UNREADABLE)).toBeOnTheScreen();
    expect(app.files.shareFile).not.toHaveBeenCalled();
  });
});

describe("an unexpected error", () => {
  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation();
  });

  test("in an action shows a toast", async () => {
    const app = await renderApp();
    app.files.shareFile.mockRejectedValue(new Error("no share target"));
    await openSetting("Backup and restore");
    await tapButton("Create backup");
    expect(screen.getByText("That didn't work")).toBeOnTheScreen();
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  test("in a render shows a screen that leads back to Today", async () => {
    function InlinePicker() {
      throw new Error("render failure");
    }
    await renderApp({ runs: [buildRunningRun()], services: { datePicker: { InlinePicker } } });
    await tapButton("Disruption");
    await tapButton(/^Date/);
    await tapButton("Back to Today");
    expect(screen.getByRole("timer")).toHaveTextContent("5:00:00");
  });
});
