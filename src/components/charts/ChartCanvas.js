import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { clamp } from "../../domain/clamp";
import useLayoutSize from "../hooks/useLayoutSize";

/**
 * An SVG of `columnCount` equal columns between two insets, spoken as `label`. A tap selects the
 * nearest column. `renderChart` receives `{ left, right, columnWidth, getColumnX }`.
 */
export default function ChartCanvas({ label, height, insets, columnCount, onSelect, renderChart }) {
  const { width, onLayout } = useLayoutSize();
  const { left } = insets;
  const right = width - insets.right;
  const columnWidth = (right - left) / columnCount;
  const getColumnX = (columnIndex) => left + (columnIndex + 0.5) * columnWidth;

  function handleRelease({ nativeEvent }) {
    onSelect(clamp(Math.floor((nativeEvent.locationX - left) / columnWidth), 0, columnCount - 1));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={[styles.canvas, { height }]}
    >
      {columnWidth > 0 && (
        <Svg width={width} height={height}>
          {renderChart({ left, right, columnWidth, getColumnX })}
        </Svg>
      )}
    </View>
  );
}

// With the view itself as the touch target, `locationX` is relative to the chart.
const styles = StyleSheet.create({ canvas: { pointerEvents: "box-only" } });
