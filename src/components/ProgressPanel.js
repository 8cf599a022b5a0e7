import { StyleSheet, View } from "react-native";

import { size, spacing } from "../theme";
import useAnnouncement from "./hooks/useAnnouncement";
import ProgressBar from "./ProgressBar";
import Text from "./Text";

/** Shows the `progress` of `useProgress`. */
export default function ProgressPanel({ progress: { label, fraction } }) {
  useAnnouncement(label);
  return (
    <View style={styles.panel}>
      <Text variant="bodyStrong">{label}</Text>
      <ProgressBar
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        fraction={fraction}
        color="primary"
        trackColor="surfaceMuted"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: "center", gap: spacing.sm, minHeight: size.button },
});
