import { useFormatters } from "../../../components";
import { getRoundDurationStep, getRoundStep } from "../../../helpers/chartScale";
import { formatDuration } from "../../../helpers/durationFormat";

/** Returns how to format the values of the metric `metricName`, and how to round its axis step. */
export default function useMetricFormat(metricName) {
  const { formatCompactMoney, formatMoney, formatPercent, formatWage } = useFormatters();
  const formatShortAmount = (amount) => formatCompactMoney(amount, { hasSymbol: false });
  const formats = {
    wage: { formatValue: formatWage, formatLabel: formatShortAmount },
    pace: { formatValue: formatPercent, formatLabel: formatPercent },
    earned: { formatValue: formatMoney, formatLabel: formatShortAmount },
    hours: { formatValue: formatDuration, formatLabel: formatDuration },
  };
  const getStep = metricName === "hours" ? getRoundDurationStep : getRoundStep;
  return { ...formats[metricName], getStep };
}
