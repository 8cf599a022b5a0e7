import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createUseStyles, spacing } from "../../theme";
import FixedBar from "../FixedBar";

/** The bar with a form's main buttons. It rides on top of the keyboard. */
export default function Footer({ onLayout, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <FixedBar onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {children}
      </FixedBar>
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
