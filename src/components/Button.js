import { ActivityIndicator, StyleSheet } from "react-native";

import { radius, size as sizeScale, spacing, useColors } from "../theme";
import Icon from "./Icon";
import Text from "./Text";
import { TONES } from "./tones";
import Touchable from "./Touchable";

const VARIANTS = {
  ...TONES,
  outline: { fill: "surface", content: "primaryText", border: "primaryText" },
  selected: { ...TONES.tint, border: "primaryText" },
  link: { content: "primaryText" },
  disabled: { fill: "surfaceMuted", content: "textMuted" },
};

const SIZES = {
  small: { textVariant: "buttonSmall", iconSize: 17 },
  medium: { textVariant: "button", iconSize: 20 },
  large: { textVariant: "heading", iconSize: 22 },
};

export default function Button({
  title,
  label = title,
  icon,
  variant = "primary",
  size = "medium",
  isDisabled,
  isBusy,
  style,
  ...props
}) {
  const colors = useColors();
  const { fill, content, border } = VARIANTS[isDisabled ? "disabled" : variant];
  const { textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={content} />}
      <Text variant={textVariant} color={content} align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  small: { gap: 5, paddingHorizontal: spacing.sm },
  medium: { gap: spacing.sm, minHeight: sizeScale.button, paddingHorizontal: spacing.lg },
  large: { gap: spacing.sm, minHeight: sizeScale.timerButton, paddingHorizontal: spacing.md },
});
