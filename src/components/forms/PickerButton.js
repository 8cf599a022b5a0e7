import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";
import useDatePicker from "./useDatePicker";

/** Shows `text` inside an input frame, and opens the picker that `request` describes. */
export default function PickerButton({ text, icon, textProps, request, onPick }) {
  const pickInstant = useDatePicker();

  async function handlePress() {
    const pickedInstant = await pickInstant(request);
    if (pickedInstant !== undefined) onPick(pickedInstant);
  }

  return (
    <Touchable
      label={`${request.title}, ${text}`}
      onPress={handlePress}
      style={[styles.button, request.mode === "time" && styles.time]}
    >
      {icon && <Icon name={icon} />}
      <Text variant="input" {...textProps}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  time: { justifyContent: "flex-end" },
});
