import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  ChartLegend,
  getSignTone,
  Pill,
  SegmentedControl,
  SpreadRow,
  Text,
  useFormatters,
} from "../../../components";
import { calculateMetricChange, measurePeriod } from "../../../domain/comparison";
import { MINUS_SIGN } from "../../../helpers/numberFormat";
import { getSnapshotFigures } from "../../../redux/selectors/periods";
import useMetricFormat from "../hooks/useMetricFormat";
import ComparisonChart, { MAX_LABELLED_BAR_COUNT } from "./ComparisonChart";

const RANGES = [
  { name: "recent", periodCount: MAX_LABELLED_BAR_COUNT },
  { name: "year", periodCount: 26 },
  { name: "all", periodCount: Infinity },
];

function ChangePill({ change, formatValue }) {
  const { t } = useTranslation();
  if (change === 0) return <Pill tone="muted" text={t("comparison.unchanged")} />;
  const signedChange = (change > 0 ? "+" : MINUS_SIGN) + formatValue(Math.abs(change));
  return (
    <Pill tone={getSignTone(change)} text={t("comparison.change", { change: signedChange })} />
  );
}

export default function ComparisonCard({ snapshots, metricName, todayDate }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const metricFormat = useMetricFormat(metricName);
  const { formatValue } = metricFormat;
  const [periodCount, setPeriodCount] = useState(RANGES[0].periodCount);
  const [tappedStart, setTappedStart] = useState(null);

  const toPoint = (snapshot) => ({
    snapshot,
    ...measurePeriod(metricName, getSnapshotFigures(snapshot)),
  });
  const points = snapshots.slice(-periodCount).map(toPoint);
  const selected = points.find(({ snapshot }) => snapshot.start === tappedStart) ?? points.at(-1);
  const previous = snapshots[snapshots.indexOf(selected.snapshot) - 1];
  const change = calculateMetricChange(
    metricName,
    selected.value,
    previous ? toPoint(previous).value : null,
  );
  const period = formatDateRange(selected.snapshot, todayDate);
  const value = formatValue(selected.value);
  const target = t(`comparison.targets.${metricName}`, { target: formatValue(selected.target) });
  const ranges = RANGES.filter(
    (range, index) => snapshots.length > (RANGES[index - 1]?.periodCount ?? 0),
  );

  return (
    <Card>
      <SpreadRow>
        <View>
          <Text variant="caption" color="textMuted">
            {period}
          </Text>
          <Text variant="title">{value}</Text>
        </View>
        {change !== null && <ChangePill change={change} formatValue={formatValue} />}
      </SpreadRow>
      <ComparisonChart
        label={t("comparison.chartSummary", { period, value, target })}
        points={points}
        selectedIndex={points.indexOf(selected)}
        metricFormat={metricFormat}
        onSelect={(index) => setTappedStart(points[index].snapshot.start)}
      />
      <ChartLegend entries={[{ icon: "ellipsis-horizontal", color: "chartLine", title: target }]} />
      {ranges.length > 1 && (
        <SegmentedControl
          label={t("comparison.range")}
          options={ranges.map((range) => ({
            value: range.periodCount,
            title: t(`comparison.ranges.${range.name}`),
          }))}
          value={periodCount}
          onChange={setPeriodCount}
        />
      )}
    </Card>
  );
}
