// The twelve acceptance checks, as one new user meets them, on the browser's real storage.
import { expect } from "@playwright/test";

import {
  createBackup,
  openBackupScreen,
  pickBackupFile,
  restoreOnFreshInstall,
} from "./support/backupActions";
import { test } from "./support/test";

async function createJob(app, name, value) {
  await app.openTab("jobs");
  await app.tapButton("Add job");
  await app.fillField("Name", name);
  await app.fillField("Value per round", value);
  await app.tapButton("Save job");
}

async function expectFigures(app, expectedFigures) {
  await app.openTab("period");
  for (const [name, expectedText] of Object.entries(expectedFigures)) {
    await expect(app.page.getByTestId(`period-${name}`)).toHaveText(expectedText);
  }
}

async function deleteJob(app, name) {
  await app.openTab("jobs");
  await app.tapRow(`${name},`);
  await app.tapButton("Delete job");
}

test("a new user's first period", async ({ app, devPanel, page }) => {
  await test.step("1: first run", async () => {
    for (let stepNumber = 1; stepNumber < 7; stepNumber += 1) await app.tapButton("Next");
    await app.tapButton("Done");
    await app.relaunch();
    await expect(app.getText("No active job")).toBeVisible();
    await expect(page.getByTestId("tour-skip")).toHaveCount(0);
  });

  await test.step("2: target time", async () => {
    await app.tapRow("Set your target wage");
    await app.fillField("Target hourly wage", "250");
    await app.tapButton("Save");
    await createJob(app, "Housing", "500");
    await app.tapButton("New run");
    await app.tapRow("Add: Housing");
    await app.tapButton("More rounds of Housing");
    await app.tapButton("Start now");
    await expect(app.getText("Target 4:00")).toBeVisible();
    await expect(app.getText("Estimated finish 6:42 PM")).toBeVisible();
  });

  await test.step("3: pause", async () => {
    await devPanel.tapControl("+10 min");
    await app.tapButton("Pause");
    await devPanel.tapControl("+5 min");
    await app.tapButton("Resume");
    await expect(app.getText("Running")).toBeVisible();
    await expect(page.getByRole("timer")).toHaveText("0:10:00");
  });

  await test.step("9: restart", async () => {
    await devPanel.tapControl("+1 min");
    await devPanel.tapControl("+1 min");
    await app.relaunch();
    await expect(page.getByRole("timer")).toHaveText("0:12:00");
  });

  await test.step("4: one active run", async () => {
    await createJob(app, "Bracket", "100");
    await app.tapButton("Start one round of Bracket");
    await app.tapRow("Park it");
    await expect(app.getRow("Open run: Bracket")).toBeVisible();
    await expect(app.getText("Parked")).toBeVisible();
  });

  await test.step("5: finish totals", async () => {
    await app.tapButton("Cancel");
    await app.tapButton("Cancel run");
    await app.tapRow("Resume Housing");
    await devPanel.tapControl("+3 hours");
    await app.tapRow("Open run: Housing");
    await app.tapRow("– now");
    await app.pickValue("Start time", "15:11");
    await app.tapButton("Save");
    await app.tapButton("Finish");
    await app.relaunch();
    await expectFigures(app, {
      earned: "$1,000.00",
      wage: "$333.33",
      pace: "133%",
      balance: "+1:00",
    });
  });

  await test.step("6: pay components", async () => {
    await app.openTab("settings");
    await app.tapRow("Pay components");
    await app.tapButton("Add pay component");
    await app.fillField("Name", "Shift supplement");
    await app.fillField("Amount", "20");
    await app.tapButton("Save component");
    await app.tapButton("Back");
    await expectFigures(app, { earned: "$1,060.00" });
  });

  await test.step("12: job deletion", async () => {
    await deleteJob(app, "Housing");
    await expect(app.getControl("Archive job")).toBeVisible();
    await app.tapButton("Keep job");
    await app.tapButton("Close");
  });

  await test.step("7: disruption", async () => {
    await app.openTab("today");
    await app.tapButton("Add disruption");
    await app.fillField("Duration", "60");
    await app.fillField("Total amount", "200");
    await app.tapButton("Save disruption");
    await expectFigures(app, { earned: "$1,260.00", pace: "133%", balance: "+1:00" });
  });

  await test.step("11: invalid restore", async () => {
    await openBackupScreen(app);
    await pickBackupFile(app, '{"name": "shopping list"}');
    await expect(app.getText("Not a valid backup")).toBeVisible();
    await app.relaunch();
    await expectFigures(app, { earned: "$1,260.00" });
  });

  await test.step("10: backup round trip", async () => {
    await openBackupScreen(app);
    const backupText = await createBackup(app);
    await devPanel.resetToFreshInstall();
    await restoreOnFreshInstall(app, backupText);
    await app.tapButton("Back");
    await expectFigures(app, { earned: "$1,260.00", logged: "3:00" });
  });

  await test.step("8: period close", async () => {
    await devPanel.tapControl("+14 days");
    await app.tapButton("Compare periods");
    await expect(
      app.getRow("Jan 11 – 24, $1,260.00 · 3:00 · 133%, $420.00/h, +1:00"),
    ).toBeVisible();
  });
});
