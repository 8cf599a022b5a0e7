import { Children } from "react";
import { StyleSheet, View } from "react-native";

const HALF_GAP = 5;

/**
 * Lays `children` out in `columnCount` equal columns, or by their own widths without it. A child
 * too wide for its row, as with large text or a long amount, moves to the next.
 */
export default function Grid({ columnCount, children }) {
  // Just under an even share, so that rounding never wraps a full row.
  const minWidth = columnCount ? `${99.9 / columnCount}%` : undefined;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { minWidth }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
  cell: { flexGrow: 1, flexShrink: 1, padding: HALF_GAP },
});
