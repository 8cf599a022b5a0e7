import { openBackupScreen, pickBackupFile } from "../support/backupActions";

const PURCHASE_TIMEOUT_MS = 60_000;

export async function showSettings({ app, devPanel, t, capture }) {
  await app.openTab("settings");
  await capture("settings");
  await app.tapRow(t("settings.targetWage"));
  await capture("settings-wage");
  await app.tapButton(t("common.close"));
  await app.tapRow(t("settings.currency"));
  await capture("settings-currency");
  await app.tapButton(t("common.close"));
  await app.tapRow(t("settings.periodStart"));
  await app.pickValue(t("settings.periodStart"), "2027-01-11");
  await capture("settings-period-start");
  await app.tapButton(t("common.save"));
  await capture("settings-period-start-confirm");
  await app.tapButton(t("settings.closeConfirm"));
  await app.tapRow(t("dayStart.title"));
  await app.tapElement(app.page.getByRole("radio").last());
  await capture("settings-day-start");
  await app.tapButton(t("common.save"));
  await capture("settings-day-start-confirm");
  await devPanel.tapControl("Storage reads are slow");
  await app.tapButton(t("dayStart.confirm"));
  await capture("loading-day-start");
}

export async function showPayComponents({ app, t, capture }) {
  await app.openTab("settings");
  await app.tapRow(t("components.title"));
  await capture("components");
  await app.tapRow("Shift supplement");
  await capture("components-editor");
  await app.tapButton(t("components.delete"));
  await capture("components-delete");
}

export async function showSupport({ app, devPanel, t, capture }) {
  async function startPurchase(outcome, delayMs = 0) {
    await devPanel.setPurchase({ outcome, delayMs });
    await app.tapButton(t("support.action"));
    await app.scrollToText(t("common.disclaimer"));
  }

  await app.openTab("settings");
  await devPanel.tapControl("Disabled by the system");
  await startPurchase("failed");
  await capture("support-failed");
  await startPurchase("cancelled");
  await capture("support-cancelled");
  await app.page.clock.install();
  await startPurchase("purchased", 70_000);
  await capture("support-waiting");
  await app.page.clock.fastForward(PURCHASE_TIMEOUT_MS);
  await app.getText(t("support.timedOut")).waitFor();
  await app.scrollToText(t("common.disclaimer"));
  await capture("support-timed-out");
  await app.page.clock.fastForward(PURCHASE_TIMEOUT_MS);
  await app.getText(t("support.thanks")).waitFor();
  await capture("support-thanks");
}

export async function showBackup({ app, devPanel, dataSet, t, capture }) {
  const backupText = dataSet.createBackupText();
  await openBackupScreen(app);
  await capture("backup");
  await pickBackupFile(app, backupText.slice(0, 500));
  await app.getText(t("restore.invalidTitle")).waitFor();
  await capture("backup-invalid");
  await app.tapButton(t("common.close"));
  await app.tapRow(t("restore.undo"));
  await app.getText(t("restore.undoMessage")).waitFor();
  await capture("backup-undo");
  await app.tapButton(t("common.cancel"));
  await devPanel.tapControl("Storage writes fail");
  await pickBackupFile(app, backupText);
  await app.getText(t("restore.title")).waitFor();
  await capture("backup-summary");
  await app.tapTestId("restore-confirm");
  await app.getText(t("restore.failedTitle")).waitFor();
  await capture("backup-restore-failed");
}
