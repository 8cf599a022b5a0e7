import { Circle, G, Polyline } from "react-native-svg";

import {
  ChartBar,
  ChartCanvas,
  ChartGrid,
  ChartLabel,
  estimateLabelWidth,
  useFormatters,
} from "../../../components";
import { formatBalance } from "../../../helpers/durationFormat";
import { useColors } from "../../../theme";
import { createDayChartScale } from "../lib/dayChartScale";

const HEIGHT = 156;
const PLOT = { top: 8, bottom: 130 };
const DAY_LABEL_Y = 147;

function BalanceLine({ points }) {
  const colors = useColors();
  const stroke = { stroke: colors.chartLine, strokeWidth: 2, strokeLinejoin: "round" };
  return (
    <G>
      <Polyline points={points.map(({ x, y }) => `${x},${y}`).join(" ")} fill="none" {...stroke} />
      {points
        .filter((point) => point.hasWork)
        .map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={3} fill={colors.surface} {...stroke} />
        ))}
    </G>
  );
}

/** Bars of earned per day, and a line of the cumulative balance up to `todayDate`. */
export default function DayChart({ label, days, todayDate, selectedDate, onSelect }) {
  const { formatCompactMoney, formatDate } = useFormatters();
  const { ticks, getEarnedY, getBalanceY } = createDayChartScale(days, PLOT);
  const gridLines = ticks.map(({ y, earned, balanceMs, isZeroLine }) => ({
    y,
    leftText: earned < 0 ? "" : formatCompactMoney(earned, { hasSymbol: true }),
    rightText: formatBalance(balanceMs),
    isStrong: isZeroLine,
  }));
  const insets = {
    left: estimateLabelWidth(gridLines.map((line) => line.leftText)),
    right: estimateLabelWidth(gridLines.map((line) => line.rightText)),
  };

  const renderChart = ({ left, right, columnWidth, getColumnX }) => (
    <>
      <ChartGrid lines={gridLines} left={left} right={right} />
      {days.map(({ date, earned }, dayIndex) => (
        <G key={date}>
          <ChartBar
            x={getColumnX(dayIndex)}
            top={getEarnedY(earned)}
            bottom={getEarnedY(0)}
            columnWidth={columnWidth}
            isSelected={date === selectedDate}
          />
          <ChartLabel
            x={getColumnX(dayIndex)}
            y={DAY_LABEL_Y}
            text={formatDate(date, "weekdayInitial")}
            color={date === todayDate ? "primaryText" : "textMuted"}
            isStrong={date === todayDate}
          />
        </G>
      ))}
      <BalanceLine
        points={days
          .filter((day) => day.date <= todayDate)
          .map((day, dayIndex) => ({
            x: getColumnX(dayIndex),
            y: getBalanceY(day.cumulativeBalanceMs ?? 0),
            hasWork: day.hasWork,
          }))}
      />
    </>
  );

  return (
    <ChartCanvas
      label={label}
      height={HEIGHT}
      insets={insets}
      columnCount={days.length}
      onSelect={(dayIndex) => onSelect(days[dayIndex].date)}
      renderChart={renderChart}
    />
  );
}
