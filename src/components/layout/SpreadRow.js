import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";

/** Pushes its children to the two ends of a row, and wraps when they do not fit. */
export default function SpreadRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
