import { Pressable, StyleSheet } from "react-native";

import { size } from "../theme";
import usePressHandler from "./hooks/usePressHandler";

/** The base of every control: a role, a `label`, a 48 pt target and pressed feedback. */
export default function Touchable({ label, onPress, isDisabled, isRepeatable, style, ...props }) {
  const handlePress = usePressHandler(onPress, isRepeatable);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.minTouchTarget, minHeight: size.minTouchTarget },
  pressed: { opacity: 0.6 },
});
