import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Card,
  ChartLegend,
  getSignTone,
  Pill,
  SpreadRow,
  Text,
  useFormatters,
} from "../../../components";
import { calculateMetricChange, measurePeriod } from "../../../domain/comparison";
import { MINUS_SIGN } from "../../../helpers/numberFormat";
import { getSnapshotFigures } from "../../../redux/selectors/periods";
import useMetricFormat from "../hooks/useMetricFormat";
import ComparisonChart, { MAX_LABELLED_BAR_COUNT } from "./ComparisonChart";
import RangeControl from "./RangeControl";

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
  const [periodCount, setPeriodCount] = useState(MAX_LABELLED_BAR_COUNT);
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
      <RangeControl snapshots={snapshots} periodCount={periodCount} onChange={setPeriodCount} />
    </Card>
  );
}
