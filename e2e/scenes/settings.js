export async function showSettings({ app, t, capture }) {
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

export async function showSupport({ app, t, capture }) {
  const selectDevOption = (label, value) =>
    app.operateDevPanel((panel) => panel.getByLabel(label).selectOption(value));

  await app.openTab("settings");
  await app.tapDevControl("Disabled by the system");
  await selectDevOption("Outcome", "failed");
  await app.tapButton(t("support.action"));
  await app.getText(t("common.disclaimer")).scrollIntoViewIfNeeded();
  await capture("support-failed");
  await selectDevOption("Outcome", "purchased");
  await selectDevOption("Delay", "1000");
  await app.tapButton(t("support.action"));
  await capture("support-waiting");
  await app.getText(t("support.thanks")).waitFor();
  await capture("support-thanks");
}

export async function showBackup({ app, t, capture, backupText }) {
  await app.openBackupScreen();
  await capture("backup");
  await app.pickBackupFile(backupText.slice(0, 500));
  await app.getText(t("restore.invalidTitle")).waitFor();
  await capture("backup-invalid");
  await app.tapButton(t("common.close"));
  await app.pickBackupFile(backupText);
  await app.getText(t("restore.title")).waitFor();
  await capture("backup-summary");
}

export async function showStorageFailures({ app, t, capture }) {
  await app.tapDevControl("Storage writes fail");
  await app.tapButton(t("timer.pause"));
  await capture("failure-write");
  await app.tapDevControl("Storage reads fail");
  await app.openTab("period");
  await app.tapTestId("period-previous");
  await app.tapRow(/^\D*22\D*:/);
  await capture("failure-history");
  await app.tapButton(t("recovery.open"));
  await capture("failure-recovery");
  await app.page.reload();
  await capture("failure-launch");
}

export async function showLoadingStates({ app, t, capture }) {
  await app.openTab("period");
  await app.tapDevControl("Storage reads are slow");
  await app.tapTestId("period-previous");
  await app.tapRow(/^\D*22\D*:/);
  await capture("loading-day");
  await app.tapButton(t("common.back"));
  await app.openBackupScreen();
  await app.tapTestId("backup-create");
  await capture("loading-backup");
}
