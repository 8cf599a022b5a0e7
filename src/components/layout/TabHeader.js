import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import FixedBar from "../FixedBar";
import Text from "../Text";
import SpreadRow from "./SpreadRow";

export default function TabHeader({ title, subtitle, children }) {
  return (
    <FixedBar style={styles.header}>
      <SpreadRow>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </SpreadRow>
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titles: { flexShrink: 1, justifyContent: "center", minHeight: 49, paddingLeft: spacing.xs },
});
