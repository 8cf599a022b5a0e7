export async function showToday({ app, devPanel, t, capture }) {
  await capture("today-running");
  await app.tapRow("Motor mount");
  await capture("run-queued");
  await app.tapButton(t("common.back"));
  await app.tapRow(`${t("timer.resume")} Valve`);
  await capture("today-handover");
  await app.tapButton(t("handover.keep"));
  await app.tapButton(t("common.cancel"));
  await capture("today-cancel");
  await app.tapButton(t("cancelRun.keep"));
  await app.tapButton(t("timer.pause"));
  await app.openTab("today");
  await capture("today-paused");
  await app.tapButton(t("timer.resume"));
  await devPanel.tapControl("+1 hour");
  await app.openTab("today");
  await capture("today-over-target");
  await app.tapButton(t("timer.finish"));
  await capture("today-finished");
  await app.scrollToText(t("today.runAgain"));
  await capture("today-run-again");
}

export async function showForgottenTimer({ app, devPanel, t, capture }) {
  await devPanel.tapControl("+1 day");
  await capture("today-still-working");
  await app.tapButton(t("stillWorking.keep"));
  await app.openTab("period");
  await app.tapRow(t("figures.loggedOf", { duration: "14:42" }));
  await capture("day-across-midnight");
}

export async function showJobs({ app, t, capture }) {
  await app.openTab("jobs");
  await capture("jobs");
  await app.dragElement(app.getRow("Cable harness"), { x: -130, y: 0 });
  await capture("jobs-swiped");
  await app.tapButton(t("common.delete"));
  await capture("jobs-delete-blocked");
  await app.tapButton(t("jobs.keepJob"));
  await app.tapRow(t("jobs.sort"));
  await capture("jobs-sort");
  await app.tapRow(t("jobs.sortByWage"));
  await capture("jobs-by-wage");
  await app.tapRow("Gear housing");
  await capture("job-editor");
  await app.tapButton(t("jobs.archiveJob"));
  await app.selectOption(t("jobs.archived"));
  await capture("jobs-archived");
  await app.tapRow(`${t("jobs.unarchive")} Gear`);
  await capture("jobs-archive-empty");
  await app.fillField(t("jobs.search"), "xyz");
  await capture("jobs-no-match");
}

export async function showBuilder({ app, t, capture }) {
  await app.tapButton(t("tabs.newRun"));
  await capture("builder-no-lines");
  await app.tapRow(`${t("builder.add")}: Cable harness`);
  await app.tapRow(`${t("builder.add")}: Drive shaft`);
  await app.page.getByRole("textbox").first().fill("8");
  await capture("builder");
  await app.page.getByRole("textbox").first().fill("100");
  await capture("builder-error");
  await app.tapRow(t("builder.lineOptions", { name: "Cable harness" }));
  await capture("builder-line-options");
}

export async function showDisruption({ app, t, capture }) {
  await app.tapButton(t("disruptions.name"));
  await app.tapButton(t("disruptions.save"));
  await capture("disruption-error");
  await app.selectOption(t("disruptions.minutesShort", { minutes: 45 }));
  await capture("disruption");
  await app.tapButton(t("disruptions.save"));
  await capture("disruption-timer-question");
  await app.tapRow(t("disruptions.timerYesHint", { minutes: 45 }));
  await app.tapRow(t("timer.openRun", { title: "Gear" }));
  await capture("run-running");
  await app.tapButton(t("builder.editTitle"));
  await capture("builder-edit");
  await app.tapButton(t("common.close"));
  await app.tapButton(t("common.back"));
  await app.openTab("period");
  await app.tapRow(/^\D*13\D*:/);
  await app.scrollToText(t("disruptions.name"));
  await capture("day-disruption");
  await app.tapRow(`${t("disruptions.name")},`);
  await capture("disruption-edit");
}
