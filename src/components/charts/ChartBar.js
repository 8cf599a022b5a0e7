import { Rect } from "react-native-svg";

import { useColors } from "../../theme";

const MAX_BAR_WIDTH = 44;
const MAX_CORNER_RADIUS = 8;
const COLUMN_FILL_RATIO = 0.72;

export default function ChartBar({ x, top, bottom, columnWidth, isSelected }) {
  const colors = useColors();
  const width = Math.min(columnWidth * COLUMN_FILL_RATIO, MAX_BAR_WIDTH);
  return (
    <Rect
      x={x - width / 2}
      y={top}
      width={width}
      height={Math.max(0, bottom - top)}
      rx={Math.min(width / 3, MAX_CORNER_RADIUS)}
      fill={isSelected ? colors.chartBar : colors.chartBarMuted}
    />
  );
}
