import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";

import { Icon, SpreadRow, Text, Touchable, useFormatters } from "../../../components";
import { formatDuration } from "../../../helpers/durationFormat";
import { formatSegmentRange } from "../../../helpers/runText";
import { createUseStyles, radius, spacing } from "../../../theme";

export default function SegmentRow({ segment, durationMs, note, hasWarning, onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const styles = useStyles();
  const range = formatSegmentRange(segment, t, formatTime);
  const duration = formatDuration(durationMs);
  const noteColor = hasWarning ? "warning" : "textMuted";
  return (
    <Touchable
      label={[t("segments.edit"), range, note, duration].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, hasWarning && styles.warning]}
    >
      <Icon name={hasWarning ? "warning-outline" : "time-outline"} size={18} color={noteColor} />
      <SpreadRow style={styles.figures}>
        <View style={styles.texts}>
          <Text>{range}</Text>
          {note && (
            <Text variant="caption" color={noteColor}>
              {note}
            </Text>
          )}
        </View>
        <Text color="textMuted">{duration}</Text>
      </SpreadRow>
      <Icon name="pencil" size={16} color="primaryText" />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  warning: { backgroundColor: colors.warningTint },
  figures: { flex: 1 },
  // The duration moves below times that would have less room than this.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 80 * PixelRatio.getFontScale() },
}));
