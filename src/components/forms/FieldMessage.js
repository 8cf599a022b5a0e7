import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import useAnnouncement from "../hooks/useAnnouncement";
import Icon from "../Icon";
import Text from "../Text";

/** Shows and announces `error`, else shows `hint`. */
export default function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View style={styles.message}>
      {error && <Icon name="alert-circle" size={17} color="danger" />}
      <Text variant={error ? "label" : "caption"} color={error ? "danger" : "textMuted"}>
        {error || hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: "row", gap: 6, paddingHorizontal: spacing.xs },
});
