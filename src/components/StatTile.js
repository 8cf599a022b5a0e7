import { StyleSheet } from "react-native";

import { radius, spacing } from "../theme";
import Card from "./Card";
import Text from "./Text";

export default function StatTile({ label, value, color, testID }) {
  return (
    <Card accessible role="group" aria-label={`${label}, ${value}`} style={styles.tile}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="metric" color={color} testID={testID}>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: spacing.md, borderRadius: radius.tile },
});
