import { G, Line } from "react-native-svg";

import { useColors } from "../../theme";
import ChartLabel from "./ChartLabel";

const LABEL_GAP = 5;

/** Draws `lines`, each `{ y, leftText, rightText, isStrong }`, between `left` and `right`. */
export default function ChartGrid({ lines, left, right }) {
  const colors = useColors();
  return lines.map(({ y, leftText, rightText, isStrong }) => (
    <G key={y}>
      <Line
        x1={left}
        x2={right}
        y1={y}
        y2={y}
        stroke={isStrong ? colors.textMuted : colors.border}
      />
      <ChartLabel x={left - LABEL_GAP} y={y} anchor="end" text={leftText} />
      {rightText && (
        <ChartLabel x={right + LABEL_GAP} y={y} anchor="start" color="chartLine" text={rightText} />
      )}
    </G>
  ));
}
