// Schemas that turn a field's text into a value, or fail with a translated message.
import * as v from "valibot";

import { MAX_AMOUNT_DECIMALS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../domain/limits";
import { parseAmount } from "./parseAmount";

/** `parseText` returns `{ value }` or `{ message }`. */
const createTextParser = (parseText) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { value, message } = parseText(dataset.value);
      if (message === undefined) return value;
      addIssue({ message });
      return NEVER;
    }),
  );

/** Returns the output of `schema` for `input`, or null when `input` is invalid. */
export function parseOrNull(schema, input) {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : null;
}

export function createFieldSchemas(t, formatters) {
  const { decimalSeparator, currency, formatNumber, formatAmountInput } = formatters;

  const createText = (maxLength, emptyMessage) =>
    createTextParser((input) => {
      const text = input.trim().normalize("NFC");
      const length = [...text].length;
      if (length > maxLength) return { message: t("fields.tooLong", { maxLength, length }) };
      return length === 0 ? { value: null, message: emptyMessage } : { value: text };
    });

  const createAmount = ({ maximum, isZeroAllowed }) =>
    createTextParser((input) => {
      const result = parseAmount(input, { decimalSeparator, unit: currency });
      if (result.errorCode) {
        const [whole, decimal] = result.candidates?.map(formatAmountInput) ?? [];
        const example = formatAmountInput(12.5);
        const values = { whole, decimal, example, maxDecimals: MAX_AMOUNT_DECIMALS };
        return { message: t(`fields.amount.${result.errorCode}`, values) };
      }
      if (result.amount === 0 && !isZeroAllowed) return { message: t("fields.amount.zero") };
      if (result.amount <= maximum) return { value: result.amount };
      return { message: t("fields.amount.tooLarge", { maximum: formatNumber(maximum) }) };
    });

  const createCount = ({ maximum, unit }) =>
    createTextParser((input) => {
      const { amount } = parseAmount(input, { decimalSeparator, unit });
      const isValid = Number.isInteger(amount) && amount >= 1 && amount <= maximum;
      return isValid ? { value: amount } : { message: t("fields.wholeNumber", { maximum }) };
    });

  return {
    createText,
    createAmount,
    createCount,
    name: createText(MAX_NAME_LENGTH, t("fields.emptyName")),
    note: createText(MAX_NOTE_LENGTH),
  };
}
