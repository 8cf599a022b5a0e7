import { Text as NativeText, StyleSheet } from "react-native";

import { typography, useColors } from "../theme";
import { useFontScaleLimit } from "./FixedBar";

// Type that is large already, or that labels a tab or an axis, has less room to grow.
const FONT_SCALE_LIMITS = { timer: 1.1, display: 1.3, title: 1.5, small: 1.2 };

/** `variant` names an entry of the type scale, and `color` one of the colour scheme. */
export default function Text({ variant = "body", color = "text", align, style, ...props }) {
  const colors = useColors();
  const scaleLimit = useFontScaleLimit();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(FONT_SCALE_LIMITS[variant] ?? Infinity, scaleLimit)}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, base: { flexShrink: 1 } });
