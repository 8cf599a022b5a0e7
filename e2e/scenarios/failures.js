import { openBackupScreen } from "../support/backupActions";

export async function showStorageFailures({ app, devPanel, t, capture }) {
  await devPanel.tapControl("Storage writes fail");
  await app.tapButton(t("timer.pause"));
  await capture("failure-write");
  await devPanel.tapControl("Storage reads fail");
  await app.openTab("period");
  await app.tapTestId("period-previous");
  await app.tapRow(/^\D*22\D*:/);
  await capture("failure-history");
  await app.tapButton(t("recovery.open"));
  await capture("failure-recovery");
  await app.page.reload();
  await capture("failure-launch");
  await devPanel.tapControl("Storage reads fail");
  await devPanel.tapControl("Stored data is newer (after a reload)");
  await app.tapButton(t("common.tryAgain"));
  await app.getText(t("recovery.newerVersion.title")).waitFor();
  await capture("failure-newer-data");
}

export async function showUnexpectedErrors({ app, devPanel, t, capture }) {
  await devPanel.tapControl("Sharing fails");
  await devPanel.tapControl("The date picker fails to render");
  await app.openTab("period");
  await app.tapButton(t("csv.export"));
  await app.getText(t("errors.actionTitle")).waitFor();
  await capture("failure-action");
  await app.openTab("settings");
  await app.tapRow(t("settings.periodStart"));
  await app.tapRow(t("settings.periodStart"));
  await app.getText(t("recovery.renderError.title")).waitFor();
  await capture("failure-render");
}

export async function showLoadingStates({ app, devPanel, t, capture }) {
  await app.openTab("period");
  await devPanel.tapControl("Storage reads are slow");
  await app.tapTestId("period-previous");
  await app.tapRow(/^\D*22\D*:/);
  await capture("loading-day");
  await app.tapButton(t("common.back"));
  await app.openTab("jobs");
  await app.tapRow("Cable harness");
  await capture("loading-job-stats");
  await app.tapButton(t("common.close"));
  await openBackupScreen(app);
  await app.tapTestId("backup-create");
  await capture("loading-backup");
}
