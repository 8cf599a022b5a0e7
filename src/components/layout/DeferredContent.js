import { useDeferredValue } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColors } from "../../theme";

/** Answers a tap with a loading state at once, and renders `children` without blocking input. */
export default function DeferredContent({ children }) {
  const colors = useColors();
  const isReady = useDeferredValue(true, false);
  if (isReady) return children;
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1, justifyContent: "center" } });
