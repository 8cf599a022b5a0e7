import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import IconBadge from "./IconBadge";
import Text from "./Text";

/** A centred icon, title and message: the top of an empty state or a sheet. */
export default function Notice({ icon, tone, title, message }) {
  return (
    <View style={styles.notice}>
      <IconBadge icon={icon} tone={tone} size="large" />
      <Text role="heading" variant="metric" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", gap: spacing.sm, paddingBottom: spacing.xs },
});
