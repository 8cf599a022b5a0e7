import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import IconBadge from "./IconBadge";
import Text from "./Text";

export default function CardHeading({ icon, tone, title, message }) {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
