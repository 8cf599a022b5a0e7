import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, RowGroupItem, ScreenList, SegmentedControl } from "../../../components";
import { METRIC_NAMES } from "../../../domain/comparison";
import ClosedPeriodRow from "./ClosedPeriodRow";
import ComparisonCard from "./ComparisonCard";

function ChartHeader(props) {
  const { t } = useTranslation();
  const [metricName, setMetricName] = useState(METRIC_NAMES[0]);
  return (
    <Column paddingBottom="md">
      <SegmentedControl
        label={t("comparison.metric")}
        options={METRIC_NAMES.map((name) => ({
          value: name,
          title: t(`comparison.metrics.${name}`),
        }))}
        value={metricName}
        onChange={setMetricName}
      />
      <ComparisonCard metricName={metricName} {...props} />
    </Column>
  );
}

export default function ComparisonList({ snapshots, todayDate }) {
  const latestFirst = useMemo(() => [...snapshots].reverse(), [snapshots]);
  return (
    <ScreenList
      data={latestFirst}
      keyExtractor={(snapshot) => snapshot.start}
      ListHeaderComponent={<ChartHeader snapshots={snapshots} todayDate={todayDate} />}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={snapshots.length}>
          <ClosedPeriodRow snapshot={item} todayDate={todayDate} />
        </RowGroupItem>
      )}
    />
  );
}
