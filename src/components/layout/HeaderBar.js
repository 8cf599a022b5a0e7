import { StyleSheet, View } from "react-native";

import { size, spacing } from "../../theme";
import FixedBar from "../FixedBar";
import Text from "../Text";

/** A centred title between two icon buttons. */
export default function HeaderBar({ title, subtitle, leading, trailing }) {
  return (
    <FixedBar style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" color="textMuted" align="center">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  side: { width: size.minTouchTarget, height: size.minTouchTarget },
  titles: { flex: 1 },
});
