import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SpreadRow, Text, useFormatters } from "../../../components";
import { calculateTargetMs } from "../../../domain/money";
import { calculateTotalValue } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";

function Total({ label, value, align }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant="metric" align={align}>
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
