import { Path } from "react-native-svg";

import {
  ChartBar,
  ChartCanvas,
  ChartGrid,
  ChartLabel,
  estimateLabelWidth,
  useFormatters,
} from "../../../components";
import { NO_VALUE } from "../../../helpers/numberFormat";
import { useColors } from "../../../theme";

// Up to this many bars carry their own value and date. More get an axis and their first and last date.
export const MAX_LABELLED_BAR_COUNT = 6;

const HEIGHT = 172;
const PLOT = { top: 22, bottom: 148 };
const VALUE_LABEL_OFFSET = 11;
const DATE_LABEL_Y = 162;

/** A value sits on its bar, or above the target line where that line would cross it. */
function getValueLabelY(barY, targetY) {
  const fitsBelowTarget = barY - targetY >= 2 * VALUE_LABEL_OFFSET;
  return (fitsBelowTarget ? barY : Math.min(barY, targetY)) - VALUE_LABEL_OFFSET;
}

function BarLabels({ points, selectedIndex, columnWidth, getColumnX, getY, formatLabel }) {
  const { formatDate } = useFormatters();
  const dateTexts = points.map(({ snapshot }) => formatDate(snapshot.start, "monthDay"));
  const dateInterval = estimateLabelWidth(dateTexts) > columnWidth ? 2 : 1;
  return points.flatMap(({ value, target }, index) => [
    <ChartLabel
      key={`value-${index}`}
      x={getColumnX(index)}
      y={getValueLabelY(getY(value ?? 0), getY(target ?? 0))}
      text={value === null ? NO_VALUE : formatLabel(value)}
      color={index === selectedIndex ? "primaryText" : "text"}
      isStrong
    />,
    (index + 1) % dateInterval === 0 && (
      <ChartLabel
        key={`date-${index}`}
        x={getColumnX(index)}
        y={DATE_LABEL_Y}
        text={dateTexts[index]}
      />
    ),
  ]);
}

function RangeLabels({ points, left, right }) {
  const { formatDate } = useFormatters();
  const formatMonth = ({ snapshot }) => formatDate(snapshot.start, "monthYear");
  return (
    <>
      <ChartLabel x={left} y={DATE_LABEL_Y} anchor="start" text={formatMonth(points[0])} />
      <ChartLabel x={right} y={DATE_LABEL_Y} anchor="end" text={formatMonth(points.at(-1))} />
    </>
  );
}

/** A bar for each of `points` (`{ snapshot, value, target }`), and a stepped line of their targets. */
export default function ComparisonChart({ label, points, selectedIndex, metricFormat, onSelect }) {
  const colors = useColors();
  const { formatLabel, getStep } = metricFormat;
  const hasAxis = points.length > MAX_LABELLED_BAR_COUNT;
  const largestValue = Math.max(
    ...points.flatMap(({ value, target }) => [value ?? 0, target ?? 0]),
  );
  const step = getStep(largestValue / 2);
  const axisMaximum = hasAxis || largestValue <= 0 ? 2 * step : largestValue;
  const getY = (value) => PLOT.bottom - (value / axisMaximum) * (PLOT.bottom - PLOT.top);
  const gridLines = [0, step, 2 * step].map((value) => ({
    y: getY(value),
    leftText: formatLabel(value),
  }));
  const axisWidth = hasAxis ? estimateLabelWidth(gridLines.map((line) => line.leftText)) : 0;

  function renderChart(layout) {
    const { left, columnWidth, getColumnX } = layout;
    const targetSteps = points.map(({ target }) => `V${getY(target ?? 0)}h${columnWidth}`);
    return (
      <>
        {hasAxis && <ChartGrid lines={gridLines} {...layout} />}
        {points.map(({ snapshot, value }, index) => (
          <ChartBar
            key={snapshot.start}
            x={getColumnX(index)}
            top={getY(value ?? 0)}
            bottom={PLOT.bottom}
            columnWidth={columnWidth}
            isSelected={index === selectedIndex}
          />
        ))}
        <Path
          d={`M${left},${getY(points[0].target ?? 0)}${targetSteps.join("")}`}
          fill="none"
          stroke={colors.chartLine}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
        {hasAxis ? (
          <RangeLabels points={points} {...layout} />
        ) : (
          <BarLabels
            points={points}
            selectedIndex={selectedIndex}
            getY={getY}
            formatLabel={formatLabel}
            {...layout}
          />
        )}
      </>
    );
  }

  return (
    <ChartCanvas
      label={label}
      height={HEIGHT}
      insets={{ left: axisWidth, right: 0 }}
      columnCount={points.length}
      onSelect={onSelect}
      renderChart={renderChart}
    />
  );
}
