const TOUR_STEP_COUNT = 7;

export async function showTour({ app, t, capture }) {
  for (let stepNumber = 1; stepNumber < TOUR_STEP_COUNT; stepNumber += 1) {
    await capture(`tour-${stepNumber}`);
    await app.tapButton(t("tour.next"));
  }
  await capture(`tour-${TOUR_STEP_COUNT}`);
}

export async function showEmptyStates({ app, t, capture }) {
  await app.tapTestId("tour-skip");
  await capture("today-empty");
  await app.openTab("jobs");
  await capture("jobs-empty");
  await app.openTab("period");
  await capture("period-empty");
  await app.tapButton(t("comparison.title"));
  await capture("comparison-empty");
  await app.tapButton(t("common.back"));
  await app.tapRow(t("period.noWork"));
  await capture("day-empty");
  await app.tapButton(t("day.addRun"));
  await capture("builder-add-run");
  await app.tapButton(t("common.close"));
  await app.tapButton(t("common.back"));
  await app.tapTestId("period-previous");
  await capture("period-earlier");
  await app.openTab("settings");
  await app.tapRow(t("components.title"));
  await capture("components-empty");
  await app.tapButton(t("common.back"));
  await app.tapTestId("settings-backup");
  await capture("backup-empty");
}

export async function showFirstRun({ app, devPanel, t, capture }) {
  await app.tapTestId("tour-skip");
  await app.tapButton(t("today.buildRun"));
  await capture("builder-empty");
  await app.tapButton(t("jobs.new"));
  await app.fillField(t("jobs.value"), "1.2.3");
  await app.tapButton(t("jobs.save"));
  await capture("job-editor-errors");
  await app.tapButton(t("common.close"));
  await capture("job-editor-discard");
  await app.tapButton(t("discard.cancel"));
  await app.fillField(t("fields.name"), "Gear housing");
  await app.fillField(t("jobs.value"), "500");
  await app.tapButton(t("jobs.save"));
  await capture("builder-all-picked");
  await app.tapButton(t("builder.startNow"));
  await app.fillField(t("settings.targetWage"), "250");
  await capture("setup");
  await app.tapButton(t("common.save"));
  await devPanel.tapControl("+3 hours");
  await app.tapButton(t("timer.finish"));
  await devPanel.tapControl("+14 days");
  await app.relaunch();
  await app.openTab("period");
  await app.tapButton(t("comparison.title"));
  await capture("comparison-single");
  await app.tapButton(t("common.back"));
  await devPanel.tapControl("+14 days");
  await devPanel.tapControl("+14 days");
  await app.openTab("settings");
  await app.scrollToText(t("backup.reminder"));
  await capture("settings-backup-due");
}

export async function showJobDeletion({ app, t, capture }) {
  await app.tapTestId("tour-skip");
  await app.tapButton(t("today.createJob"));
  await app.fillField(t("fields.name"), "Pump cover");
  await app.fillField(t("jobs.value"), "5");
  await app.tapButton(t("jobs.save"));
  await app.openTab("jobs");
  await app.tapRow("Pump cover");
  await capture("job-editor-unused");
  await app.tapButton(t("jobs.deleteJob"));
  await capture("jobs-delete");
}
