import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Icon from "../Icon";
import Text from "../Text";

/** `entries` are `{ icon, color, title }`. */
export default function ChartLegend({ entries }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ icon, color, title }) => (
        <View key={title} style={styles.entry}>
          <Icon name={icon} color={color} size={12} />
          <Text variant="caption" color="textMuted">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexShrink: 1, flexWrap: "wrap", columnGap: spacing.sm },
  entry: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.xs },
});
