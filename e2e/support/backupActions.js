// What a user does on the backup screen. `app` is an AppDriver.
import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

export async function openBackupScreen(app) {
  await app.openTab("settings");
  await app.tapTestId("settings-backup");
}

/** Resolves the text of the shared file. */
export async function createBackup(app) {
  const download = app.page.waitForEvent("download");
  await app.tapTestId("backup-create");
  return readFile(await (await download).path(), "utf8");
}

export async function pickBackupFile(app, text) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.tapTestId("backup-restore");
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

export async function restoreOnFreshInstall(app, text) {
  await app.tapTestId("tour-skip");
  await openBackupScreen(app);
  await pickBackupFile(app, text);
  await app.tapTestId("restore-confirm");
  await expect(app.getText(app.t("restore.doneToast"))).toBeVisible();
}
