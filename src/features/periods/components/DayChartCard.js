import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  ChartLegend,
  Column,
  getBalanceColor,
  SpreadRow,
  Text,
  useFormatters,
} from "../../../components";
import { sortBy } from "../../../domain/collections";
import { formatBalance } from "../../../helpers/durationFormat";
import DayChart from "./DayChart";

export default function DayChartCard({ summary: { days, balanceMs }, todayDate }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const [tappedDate, setTappedDate] = useState(null);
  const selectedDay =
    days.find((day) => day.date === tappedDate && day.date <= todayDate) ??
    days.findLast((day) => day.hasWork);
  const bestDay = sortBy(days, (day) => day.earned).at(-1);
  const spokenSummary = t("period.chartSummary", {
    date: formatDate(bestDay.date, "weekdayDate"),
    amount: formatMoney(bestDay.earned),
    balance: formatBalance(balanceMs),
  });

  return (
    <Card>
      <Column gap="xs">
        <SpreadRow>
          <Text role="heading" variant="heading">
            {t("period.dayByDay")}
          </Text>
          <ChartLegend
            entries={[
              { icon: "square", color: "chartBar", title: t("figures.earned") },
              { icon: "ellipse", color: "chartLine", title: t("figures.balance") },
            ]}
          />
        </SpreadRow>
        <Text variant="caption" color="textMuted">
          {formatDate(selectedDay.date, "shortWeekdayDate")} ·{" "}
          <Text variant="label">{formatMoney(selectedDay.earned)}</Text> ·{" "}
          {t("period.inlineBalance")}{" "}
          <Text variant="label" color={getBalanceColor(selectedDay.cumulativeBalanceMs)}>
            {formatBalance(selectedDay.cumulativeBalanceMs)}
          </Text>
        </Text>
      </Column>
      <DayChart
        label={spokenSummary}
        days={days}
        todayDate={todayDate}
        selectedDate={selectedDay.date}
        onSelect={setTappedDate}
      />
    </Card>
  );
}
