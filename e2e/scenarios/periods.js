export async function showPeriods({ app, t, capture }) {
  await app.openTab("period");
  await capture("period");
  await app.scrollToText(t("period.days"));
  await capture("period-days");
  await app.tapTestId("period-previous");
  await app.tapRow(t("payday.title"));
  await app.fillField(t("payday.amount"), "2400");
  await capture("payslip");
  await app.tapButton(t("common.save"));
  await capture("period-closed");
  for (let stepCount = 0; stepCount < 4; stepCount += 1) await app.tapTestId("period-previous");
  await app.scrollToText(t("period.finishedRuns"));
  await capture("period-breakdown");
  await app.tapButton(t("payday.addSupplement"));
  await capture("period-supplement");
}

export async function showComparison({ app, devPanel, t, capture }) {
  await app.openTab("period");
  await app.tapButton(t("comparison.title"));
  await capture("comparison-wage");
  await app.selectOption(t("comparison.metrics.earned"));
  await capture("comparison-earned");
  await devPanel.tapControl("+14 days");
  await app.selectOption(t("comparison.ranges.year"));
  await app.selectOption(t("comparison.metrics.pace"));
  await capture("comparison-year");
}

export async function showDay({ app, t, capture }) {
  const startTime = t("fields.timePart", { label: t("segments.start") });
  const endTime = t("fields.timePart", { label: t("segments.end") });
  await app.openTab("period");
  await app.tapRow(/^\D*12\D*:/);
  await capture("day");
  await app.tapRow(t("segments.edit"));
  await app.pickValue(endTime, "06:00");
  await capture("segment-error");
  await app.tapRow(endTime);
  await capture("segment-picker");
  await app.tapButton(t("common.done"));
  await app.pickValue(startTime, "22:00");
  await capture("segment-overnight");
  await app.dismissSheet();
  await app.tapRow(t("segments.add"));
  await app.pickValue(startTime, "13:00");
  await app.tapButton(t("common.save"));
  await capture("segment-overlap");
  await app.tapButton(t("segments.saveAnyway"));
  await capture("day-overlap");
  await app.tapRow(t("runs.state.finished"));
  await capture("run-finished");
  await app.tapRow(t("runs.state.finished"));
  await capture("run-finish-time");
}
