import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FOOTER_FONT_SCALE, SpreadRow, Text, useFormatters } from "../../../components";
import { calculateTargetMs } from "../../../domain/money";
import { calculateTotalValue } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";

function Total({ label, value, align }) {
  const textProps = { align, maxFontSizeMultiplier: FOOTER_FONT_SCALE };
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="caption" color="textMuted" {...textProps}>
        {label}
      </Text>
      <Text variant="metric" {...textProps}>
        {value}
      </Text>
    </View>
  );
}

export default function RunListTotals({ lines, targetWage }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const value = calculateTotalValue(lines);
  const targetTime = formatDuration(calculateTargetMs(value, targetWage));
  return (
    <SpreadRow>
      <Total label={t("figures.totalValue")} value={formatMoney(value)} />
      <Total label={t("figures.targetTime")} value={targetTime} align="right" />
    </SpreadRow>
  );
}
