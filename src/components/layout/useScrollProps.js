import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../../theme";

/** Returns the props that every screen's scroll view or list shares. */
export default function useScrollProps(gap) {
  const { bottom } = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: {
      gap,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: bottom + spacing.xxl + spacing.sm,
    },
  };
}
