import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles, spacing } from "../../theme";

// The footer stays above the keyboard, so its text has little room to grow.
export const FOOTER_FONT_SCALE = 1.3;

/** The bar with a form's main buttons. It rides on top of the keyboard. */
export default function Footer({ onLayout, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createUseStyles((colors) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
