import { StyleSheet, View } from "react-native";

import { clamp } from "../domain/clamp";
import { radius, useColors } from "../theme";

export default function ProgressBar({ fraction, color, trackColor, ...props }) {
  const colors = useColors();
  const width = `${clamp(fraction, 0, 1) * 100}%`;
  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]} {...props}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: "hidden", borderRadius: radius.pill },
});
