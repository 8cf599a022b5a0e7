import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Button,
  Grid,
  RowGroup,
  SheetTitle,
  SpreadRow,
  Text,
  useFormatters,
} from "../../../components";
import { spacing } from "../../../theme";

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
          <SpreadRow
            key={title}
            accessible
            role="group"
            aria-label={`${title}, ${value}`}
            style={styles.row}
          >
            <Text color="textMuted">{title}</Text>
            <Text variant="bodyStrong">{value}</Text>
          </SpreadRow>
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

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: 10 } });
