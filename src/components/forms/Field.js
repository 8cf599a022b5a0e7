import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Text from "../Text";
import FieldMessage from "./FieldMessage";

/** Puts a `label` above an input, and its `error` or `hint` below. */
export default function Field({ label, error, hint, children }) {
  return (
    <View style={styles.field}>
      {label && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
});
