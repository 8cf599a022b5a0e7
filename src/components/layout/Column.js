import { View } from "react-native";

import { spacing } from "../../theme";

/** Stacks its children. `gap` and `paddingBottom` name entries of the spacing scale. */
export default function Column({ gap = "md", paddingBottom, children }) {
  return (
    <View style={{ gap: spacing[gap], paddingBottom: spacing[paddingBottom] }}>{children}</View>
  );
}
