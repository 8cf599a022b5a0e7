import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";

import { toPickerProps } from "./toPickerProps";

function InlinePicker({ accentColor, onChange, ...options }) {
  return (
    <DateTimePicker
      {...toPickerProps(options)}
      display={options.mode === "date" ? "inline" : "spinner"}
      accentColor={accentColor}
      onValueChange={(event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

/** iOS has a picker view, which the app shows in a sheet. */
export const datePicker = { InlinePicker };

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
