import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GradientCard, Pill, SpreadRow, Text, useFormatters } from "../../../components";
import { formatDuration } from "../../../helpers/durationFormat";

export default function WageCard({ summary, isElapsed }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { hourlyWage, targetWage, unfinishedLoggedMs, wageWithoutUnfinished } = summary;
  const duration = formatDuration(unfinishedLoggedMs);
  return (
    <GradientCard gradient={isElapsed ? "paused" : "running"}>
      <View>
        <SpreadRow>
          <Text variant="label" color="onPrimary">
            {t("figures.hourlyWage")}
          </Text>
          {targetWage !== null && (
            <Pill
              tone="onGradient"
              text={t("figures.targetOf", { target: formatMoney(targetWage) })}
            />
          )}
        </SpreadRow>
        <Text
          testID="period-wage"
          variant="display"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatMoney(hourlyWage)}
        </Text>
      </View>
      {unfinishedLoggedMs > 0 && (
        <Text variant="caption" color="onPrimary">
          {wageWithoutUnfinished === null
            ? t("period.onlyUnfinished", { duration })
            : t("period.withoutUnfinished", { wage: formatMoney(wageWithoutUnfinished), duration })}
        </Text>
      )}
    </GradientCard>
  );
}
