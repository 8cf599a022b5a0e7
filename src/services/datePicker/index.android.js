import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { toPickerProps } from "./toPickerProps";

/** Android has a dialog. It resolves the picked instant, or undefined when dismissed. */
export const datePicker = {
  openDialog: (options) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        ...toPickerProps(options),
        is24Hour: options.uses24hourClock ?? undefined,
        onValueChange: (event, date) => resolve(date.getTime()),
        onDismiss: () => resolve(),
        onError: reject,
      });
    }),
};
