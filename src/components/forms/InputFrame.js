import { View } from "react-native";

import { createUseStyles, radius, size, spacing } from "../../theme";

export default function InputFrame({ isFocused, isInvalid, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: size.button,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
