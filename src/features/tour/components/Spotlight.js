import Svg, { Path } from "react-native-svg";

import { radius, useColors } from "../../../theme";

function createRoundedRectPath({ x, y, width, height }) {
  const cornerRadius = Math.min(radius.hero, width / 2, height / 2);
  const arcTo = (dx, dy) => `a${cornerRadius},${cornerRadius} 0 0 1 ${dx},${dy}`;
  return [
    `M${x + cornerRadius},${y}`,
    `H${x + width - cornerRadius}${arcTo(cornerRadius, cornerRadius)}`,
    `V${y + height - cornerRadius}${arcTo(-cornerRadius, cornerRadius)}`,
    `H${x + cornerRadius}${arcTo(-cornerRadius, -cornerRadius)}`,
    `V${y + cornerRadius}${arcTo(cornerRadius, -cornerRadius)}Z`,
  ].join("");
}

/** Dims an area of `width` and `height`, except for `frame`. */
export default function Spotlight({ width, height, frame }) {
  const colors = useColors();
  const cutout = frame ? createRoundedRectPath(frame) : "";
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={`M0,0H${width}V${height}H0Z${cutout}`}
        fill={colors.scrim}
        fillOpacity={0.7}
        fillRule="evenodd"
      />
      {frame && (
        <Path
          testID="tour-spotlight"
          d={cutout}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
