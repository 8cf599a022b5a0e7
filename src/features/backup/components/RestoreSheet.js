import { useTranslation } from "react-i18next";

import { Button, Grid, ListRow, RowGroup, SheetTitle, useFormatters } from "../../../components";

export default function RestoreSheet({ message, summary, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatters();
  const { firstDate: start, lastDate: end } = summary;
  const rows = [
    [t("restore.dates"), start ? formatDateRange({ start, end }) : t("period.empty")],
    [t("tabs.jobs"), formatNumber(summary.jobCount)],
    [t("day.runs"), formatNumber(summary.runCount)],
    [t("disruptions.title"), formatNumber(summary.disruptionCount)],
    [t("restore.closedPeriods"), formatNumber(summary.closedPeriodCount)],
  ];
  return (
    <>
      <SheetTitle
        icon="download-outline"
        tone="warning"
        title={t("restore.title")}
        message={message}
      />
      <RowGroup isInset>
        {rows.map(([title, value]) => (
          <ListRow key={title} title={title} titleColor="textMuted" value={value} />
        ))}
      </RowGroup>
      <Grid>
        <Button variant="muted" title={t("common.cancel")} onPress={() => onClose(false)} />
        <Button
          testID="restore-confirm"
          title={t("restore.confirm")}
          onPress={() => onClose(true)}
        />
      </Grid>
    </>
  );
}
