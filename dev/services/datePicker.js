import dayjs from "dayjs";

import { throwIfFlagIsSet } from "./faults";

const INPUT_FORMATS = { date: "YYYY-MM-DD", time: "HH:mm" };

function InlinePicker({ mode, instant, minimumInstant, maximumInstant, onChange }) {
  throwIfFlagIsSet("isPickerFailing");
  const toDateLimit = (limit) => (mode === "date" ? dayjs(limit).format(INPUT_FORMATS.date) : null);

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    const datePrefix = mode === "time" ? dayjs(instant).format("YYYY-MM-DD[T]") : "";
    onChange(dayjs(datePrefix + target.value).valueOf());
  }

  return (
    <input
      className="date-picker"
      aria-label={`Pick a ${mode}`}
      type={mode}
      required
      defaultValue={dayjs(instant).format(INPUT_FORMATS[mode])}
      min={toDateLimit(minimumInstant)}
      max={toDateLimit(maximumInstant)}
      onChange={handleChange}
    />
  );
}

export const datePicker = { InlinePicker };
