import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button, Card, getBalanceColor, ListRow, useFormatters } from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import { calculateRunFigures, calculateSegmentMs, isFinished } from "../../../domain/runs";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import { formatRunTitle } from "../../../helpers/runText";
import { spacing } from "../../../theme";
import useSegmentEditor from "../hooks/useSegmentEditor";
import SegmentRow from "./SegmentRow";

/** Shows an `entry` of `listDayRuns`. Value and balance appear on the day that the run finished. */
function DayRunCard({ entry: { day, run, isFinishedOnDay, shares }, targetWage, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const { addSegment, editSegment } = useSegmentEditor();
  const { value, targetMs, balanceMs } = calculateRunFigures(run, targetWage, now);

  function getStatusText() {
    const stateText = t(`runs.state.${run.state}`);
    if (!isFinished(run)) return stateText;
    if (isFinishedOnDay) return `${stateText} ${formatTime(run.finishedAt)}`;
    return `${stateText} ${formatDate(toLocalDate(run.finishedAt), "monthDay")}`;
  }

  function getShareNote({ segment, shareMs, hasOverlap }) {
    if (hasOverlap) return t("day.overlap");
    const totalMs = calculateSegmentMs(segment, now);
    return shareMs < totalMs ? t("day.share", { total: formatDuration(totalMs) }) : null;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={formatRunTitle(run.lines, t)}
        subtitle={`${getStatusText()} · ${t("figures.inlineTarget", { target: formatDuration(targetMs) })}`}
        value={isFinishedOnDay && formatMoney(value)}
        detail={isFinishedOnDay && formatBalance(balanceMs)}
        detailColor={getBalanceColor(balanceMs)}
        onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
      />
      <View style={styles.segments}>
        {shares.map((share) => (
          <SegmentRow
            key={share.segment.id}
            segment={share.segment}
            durationMs={share.shareMs}
            note={getShareNote(share)}
            hasWarning={share.hasOverlap}
            onPress={() => editSegment(run, share.segment)}
          />
        ))}
      </View>
      <Button
        variant="link"
        size="small"
        icon="add"
        title={t("segments.add")}
        label={`${t("segments.add")}: ${formatRunTitle(run.lines, t)}`}
        onPress={() => addSegment(run, day)}
      />
    </Card>
  );
}

export default memo(DayRunCard);

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: spacing.xs, marginBottom: spacing.md },
  segments: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
