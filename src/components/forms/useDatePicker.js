import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useColors } from "../../theme";
import Button from "../Button";
import { useFormatters } from "../FormattersContext";
import { useServices } from "../ServicesContext";
import { useOpenSheet } from "../sheets/SheetProvider";
import SheetTitle from "../sheets/SheetTitle";

// Keeps a picked date well inside the range that storage accepts.
const MINIMUM_INSTANT = Date.UTC(2000, 0, 2);
const MAXIMUM_INSTANT = Date.UTC(2100, 0, 1);

function InlinePickerSheet({ title, options, onClose }) {
  const { t } = useTranslation();
  const { InlinePicker } = useServices().datePicker;
  const colors = useColors();
  const [instant, setInstant] = useState(options.instant);
  return (
    <>
      <SheetTitle title={title} />
      <InlinePicker
        {...options}
        instant={instant}
        accentColor={colors.primaryText}
        onChange={setInstant}
      />
      <Button title={t("common.done")} onPress={() => onClose(instant)} />
    </>
  );
}

/**
 * Returns `pickInstant({ title, mode, instant, maximumInstant })`, where `mode` is "date" or "time".
 * It resolves the picked instant, or undefined when the user dismisses the picker.
 */
export default function useDatePicker() {
  const { datePicker } = useServices();
  const { uses24hourClock } = useFormatters();
  const openSheet = useOpenSheet();

  return ({ title, maximumInstant = MAXIMUM_INSTANT, ...request }) => {
    const minimumInstant = Math.min(MINIMUM_INSTANT, request.instant);
    const options = { ...request, minimumInstant, maximumInstant, uses24hourClock };
    return datePicker.openDialog?.(options) ?? openSheet(InlinePickerSheet, { title, options });
  };
}
