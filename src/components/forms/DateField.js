import { useTranslation } from "react-i18next";

import { getLocalInstant, toLocalDate } from "../../domain/dates";
import { useFormatters } from "../FormattersContext";
import Field from "./Field";
import InputFrame from "./InputFrame";
import PickerButton from "./PickerButton";

const toNoonInstant = (date) => getLocalInstant(date, 12);

export default function DateField({ label, date, todayDate, maximumDate, error, hint, onChange }) {
  const { t } = useTranslation();
  const { formatDate, formatNearDate } = useFormatters();
  const text =
    date === todayDate
      ? t("fields.todayDate", { date: formatDate(date, "monthDay") })
      : formatNearDate(date, todayDate, "weekdayDate");
  return (
    <Field label={label} error={error} hint={hint}>
      <InputFrame isInvalid={Boolean(error)}>
        <PickerButton
          icon="calendar-outline"
          text={text}
          request={{
            title: label,
            mode: "date",
            instant: toNoonInstant(date),
            maximumInstant: maximumDate && toNoonInstant(maximumDate),
          }}
          onPick={(instant) => onChange(toLocalDate(instant))}
        />
      </InputFrame>
    </Field>
  );
}
