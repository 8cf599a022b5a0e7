import { useTranslation } from "react-i18next";

import { ProgressPanel, SegmentedControl, useProgress } from "../../../components";
import { getSnapshotFigures } from "../../../redux/selectors/periods";
import { MAX_LABELLED_BAR_COUNT } from "./ComparisonChart";

const RANGES = [
  { name: "recent", periodCount: MAX_LABELLED_BAR_COUNT },
  { name: "year", periodCount: 26 },
  { name: "all", periodCount: Infinity },
];

/** Picks how many periods the chart shows, among the ranges that `snapshots` can fill. */
export default function RangeControl({ snapshots, periodCount, onChange }) {
  const { t } = useTranslation();
  const { progress, runWithProgress } = useProgress();
  const ranges = RANGES.filter(
    (range, index) => snapshots.length > (RANGES[index - 1]?.periodCount ?? 0),
  );

  // `getSnapshotFigures` is memoized, so this leaves the chart nothing to calculate.
  async function calculateAllFigures(reportProgress) {
    for (const [index, snapshot] of snapshots.entries()) {
      getSnapshotFigures(snapshot);
      await reportProgress(index / snapshots.length);
    }
  }

  async function handleChange(count) {
    if (count === Infinity) await runWithProgress(t("history.loading"), calculateAllFigures);
    onChange(count);
  }

  if (ranges.length === 1) return null;
  if (progress) return <ProgressPanel progress={progress} />;
  return (
    <SegmentedControl
      label={t("comparison.range")}
      options={ranges.map((range) => ({
        value: range.periodCount,
        title: t(`comparison.ranges.${range.name}`),
      }))}
      value={periodCount}
      onChange={handleChange}
    />
  );
}
