import { TextInput as NativeTextInput } from "react-native";

import { createUseStyles, size, typography, useColors } from "../../theme";
import { useFontScaleLimit } from "../FixedBar";

/** A text input in the app's type and colours, without a frame. */
export default function TextInput({ label, style, ...props }) {
  const colors = useColors();
  const styles = useStyles();
  const scaleLimit = useFontScaleLimit();
  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={scaleLimit}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primaryText}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createUseStyles((colors) => ({
  // No line height: on iOS it pushes the text of a single-line input off centre.
  input: {
    minWidth: 0,
    minHeight: size.minTouchTarget,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
}));
