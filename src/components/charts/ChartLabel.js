import { Text } from "react-native-svg";

import { typography, useColors } from "../../theme";

const CHARACTER_WIDTH = 6.4;
const LABEL_MARGIN = 10;

/** Estimates the room that the longest of `texts` needs, since SVG text cannot be measured. */
export const estimateLabelWidth = (texts) =>
  Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH + LABEL_MARGIN;

/** `y` is the vertical centre of the text. */
export default function ChartLabel({
  x,
  y,
  text,
  anchor = "middle",
  color = "textMuted",
  isStrong,
}) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + 4}
      textAnchor={anchor}
      fill={colors[color]}
      fontSize={typography.small.fontSize}
      fontFamily={isStrong ? typography.heading.fontFamily : typography.caption.fontFamily}
    >
      {text}
    </Text>
  );
}
