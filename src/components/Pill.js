import { StyleSheet, View } from "react-native";

import { radius, spacing, useColors } from "../theme";
import Icon from "./Icon";
import Text from "./Text";
import { TONES } from "./tones";

export default function Pill({ text, tone, icon, trailingIcon, style }) {
  const colors = useColors();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="label" color={content}>
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
});
