import { useTranslation } from "react-i18next";

import { mergePickedInstant, toLocalDate } from "../../domain/dates";
import { useFormatters } from "../FormattersContext";
import Field from "./Field";
import InputFrame from "./InputFrame";
import PickerButton from "./PickerButton";

/** One frame with two targets, since Android has no combined date and time picker. */
export default function DateTimeField({ label, instant, isInvalid, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const getPickerProps = (mode, title) => ({
    request: { title, mode, instant },
    onPick: (pickedInstant) => onChange(mergePickedInstant(instant, pickedInstant, mode)),
  });
  return (
    <Field label={label}>
      <InputFrame isInvalid={isInvalid}>
        <PickerButton
          text={formatDate(toLocalDate(instant), "monthDay")}
          textProps={{ variant: "body", color: "textMuted" }}
          {...getPickerProps("date", t("fields.datePart", { label }))}
        />
        <PickerButton
          text={formatTime(instant)}
          textProps={{ variant: "button" }}
          {...getPickerProps("time", t("fields.timePart", { label }))}
        />
      </InputFrame>
    </Field>
  );
}
