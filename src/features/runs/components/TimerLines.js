import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { PixelRatio, View } from "react-native";

import { Icon, SpreadRow, Text, Touchable, useFormatters } from "../../../components";
import { calculateLineValue } from "../../../domain/runs";
import { formatLineTitle } from "../../../helpers/runText";
import { createUseStyles, radius, spacing } from "../../../theme";

// More lines would push Pause and Finish off a small screen.
const MAX_VISIBLE_LINE_COUNT = 3;

export default function TimerLines({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const visibleLines = run.lines.slice(0, MAX_VISIBLE_LINE_COUNT);
  const hiddenLineCount = run.lines.length - visibleLines.length;
  const moreText = hiddenLineCount > 0 && t("timer.moreLines", { more: hiddenLineCount });
  const formatValue = (line) => formatMoney(calculateLineValue(line));
  const spokenTexts = [
    ...visibleLines.flatMap((line) => [formatLineTitle(line), formatValue(line)]),
    moreText,
  ];
  return (
    <Touchable
      label={t("timer.openRun", { title: spokenTexts.filter(Boolean).join(", ") })}
      onPress={() => navigation.navigate("RunDetail", { runId: run.id })}
      style={styles.box}
    >
      <View style={styles.lines}>
        {visibleLines.map((line) => (
          <SpreadRow key={line.id} style={styles.line}>
            <View style={styles.title}>
              <Text color="onPrimary" numberOfLines={1}>
                {line.jobNameSnapshot}
              </Text>
              <Text variant="bodyStrong" color="onPrimary" style={styles.rounds}>
                × {line.rounds}
              </Text>
            </View>
            <Text variant="bodyStrong" color="onPrimary" style={styles.value}>
              {formatValue(line)}
            </Text>
          </SpreadRow>
        ))}
        {moreText && <Text color="onPrimary">{moreText}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 9,
    paddingLeft: 14,
    paddingRight: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.gradientInset,
  },
  lines: { flex: 1, gap: spacing.xs },
  line: { rowGap: 0 },
  title: {
    flexDirection: "row",
    alignItems: "baseline",
    flexGrow: 1,
    // The value moves below a name that would have less room than this.
    flexBasis: 120 * PixelRatio.getFontScale(),
    flexShrink: 1,
    gap: spacing.xs,
  },
  rounds: { flexShrink: 0 },
  value: { marginLeft: "auto" },
}));
