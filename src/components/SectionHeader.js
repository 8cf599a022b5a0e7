import { StyleSheet, View } from "react-native";

import { spacing } from "../theme";
import Button from "./Button";
import Text from "./Text";

export default function SectionHeader({ title, actionTitle, onActionPress }) {
  return (
    <View style={[styles.header, !actionTitle && styles.withoutAction]}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {actionTitle && (
        <Button variant="link" size="small" title={actionTitle} onPress={onActionPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.xs,
  },
  withoutAction: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
