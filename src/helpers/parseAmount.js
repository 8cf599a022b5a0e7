import { MAX_AMOUNT_DECIMALS } from "../domain/limits";

const MAX_TEXT_LENGTH = 40;
const UNIT = String.raw`(?:\p{Sc}|kr\.?|sek|nok|dkk|eur|usd|gbp|chf)`;
const UNIT_PATTERN = new RegExp(`^${UNIT}|(?:${UNIT}|[:,.]-)$`, "gu");

// The last group has three digits; earlier ones may have two, as in India.
const GROUPED_PATTERN = /^[1-9]\d{0,2}([ .,'])(?:\d{2,3}\1)*\d{3}$/;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/** Maps what keyboards and clipboards produce to ASCII digits, separators and spaces. */
const normalizeText = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'")
    .trim();

function removeUnit(text, unit) {
  // A unit made of digits or separators alone cannot be told from the number.
  const isRemovable = /[^\d.,-]/.test(unit);
  if (isRemovable && text.endsWith(unit)) return text.slice(0, -unit.length).trim();
  if (isRemovable && text.startsWith(unit)) return text.slice(unit.length).trim();
  return text.replace(UNIT_PATTERN, "").trim();
}

const removeGrouping = (text) => text.replace(/\D/g, "");

function parseDecimal(text) {
  const [, whole, separator, fraction] = DECIMAL_PATTERN.exec(text) ?? [];
  if (!whole && !fraction) return { errorCode: "notANumber" };
  const isGrouped = GROUPED_PATTERN.test(whole) && !whole.includes(separator);
  if (!isGrouped && !/^\d*$/.test(whole)) return { errorCode: "notANumber" };
  if (fraction.replace(/0+$/, "").length > MAX_AMOUNT_DECIMALS) {
    return { errorCode: "tooManyDecimals" };
  }
  return { amount: Number(`0${removeGrouping(whole)}.${fraction}0`) };
}

/**
 * Parses a typed amount with either decimal separator, optional grouping and an optional `unit` or
 * currency symbol. Returns `{ amount }` or `{ errorCode }`; "ambiguous" comes with both `candidates`.
 */
export function parseAmount(input, { decimalSeparator, unit = "" }) {
  if (input.trim().length > MAX_TEXT_LENGTH) return { errorCode: "notANumber" };
  const text = removeUnit(normalizeText(input), normalizeText(unit));
  if (text === "") return { errorCode: "empty" };
  if (/^[-−–] ?[\d.,]/.test(text)) return { errorCode: "negative" };
  if (/^\d+$/.test(text)) return { amount: Number(text) };

  const loneSeparator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (loneSeparator === normalizeText(decimalSeparator)) return parseDecimal(text);
  if (loneSeparator) {
    const candidates = [Number(removeGrouping(text)), parseDecimal(text).amount];
    return { errorCode: "ambiguous", candidates };
  }
  return GROUPED_PATTERN.test(text) ? { amount: Number(removeGrouping(text)) } : parseDecimal(text);
}
