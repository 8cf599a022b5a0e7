import { Big } from "big.js";

import { MAX_AMOUNT_DECIMALS } from "../domain/limits";

export const NO_VALUE = "—";
export const MINUS_SIGN = "\u2212";
export const NO_BREAK_SPACE = "\u00A0";

const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;
const COMPACT_SCALES = [
  { minimum: 1e6, divisor: 1e6, suffix: "M" },
  { minimum: 1e4, divisor: 1e3, suffix: "k" },
  { minimum: -Infinity, divisor: 1, suffix: "" },
];

/** Rounds half up to `maxDecimals`, and returns the digits with at least `minDecimals`. */
export function toDecimalText(amount, minDecimals, maxDecimals) {
  const rounded = new Big(amount).round(maxDecimals);
  return rounded.eq(rounded.round(minDecimals)) ? rounded.toFixed(minDecimals) : rounded.toFixed();
}

/** Hermes has no formatToParts on iOS, so the symbol's position is read from a sample. */
function getSymbolPosition(languageTag) {
  const sample = new Intl.NumberFormat(languageTag, { style: "currency", currency: "EUR" }).format(
    1,
  );
  return { isSymbolFirst: /^(€|EUR)/.test(sample), isSymbolSpaced: /^€\s/.test(sample) };
}

export function createNumberFormatters(locale, currency) {
  const { languageTag, decimalSeparator, groupingSeparator } = locale;
  const { isSymbolFirst, isSymbolSpaced } = getSymbolPosition(languageTag);
  const prefix =
    isSymbolSpaced || /[\p{L}.]$/u.test(currency) ? currency + NO_BREAK_SPACE : currency;
  const addSymbol = (digits) =>
    isSymbolFirst ? prefix + digits : digits + NO_BREAK_SPACE + currency;
  const percentFormat = new Intl.NumberFormat(languageTag, { style: "percent" });

  function formatDecimal(amount, { minDecimals, maxDecimals, hasSymbol, suffix = "" }) {
    if (amount === null) return NO_VALUE;
    const text = toDecimalText(Math.abs(amount), minDecimals, maxDecimals);
    const [whole, fraction] = text.split(".");
    const grouped = whole.replace(THOUSANDS_PATTERN, groupingSeparator);
    const digits = (fraction ? grouped + decimalSeparator + fraction : grouped) + suffix;
    const sign = amount < 0 && Number(text) !== 0 ? MINUS_SIGN : "";
    return sign + (hasSymbol ? addSymbol(digits) : digits);
  }

  return {
    isSymbolFirst,
    formatMoney: (amount) =>
      formatDecimal(amount, { minDecimals: 2, maxDecimals: 2, hasSymbol: true }),
    /** Keeps the third and fourth decimal of an amount that was entered with them. */
    formatRate: (amount) =>
      formatDecimal(amount, { minDecimals: 2, maxDecimals: MAX_AMOUNT_DECIMALS, hasSymbol: true }),
    formatNumber: (amount, maxDecimals = 2) =>
      formatDecimal(amount, { minDecimals: 0, maxDecimals }),
    /** Shortens a large amount for a chart. Hermes has no compact notation on iOS. */
    formatCompactMoney(amount, { hasSymbol }) {
      const { divisor, suffix } = COMPACT_SCALES.find(({ minimum }) => amount >= minimum);
      const scaled = amount / divisor;
      const maxDecimals = scaled >= 100 ? 0 : 2;
      return formatDecimal(scaled, { minDecimals: 0, maxDecimals, hasSymbol, suffix });
    },
    formatPercent: (percent) =>
      percent === null ? NO_VALUE : percentFormat.format(Math.round(percent) / 100),
    /** Returns the text of an amount field, which is empty for a missing `amount`. */
    formatAmountInput(amount) {
      if (typeof amount !== "number") return "";
      const minDecimals = Number.isInteger(amount) ? 0 : 2;
      return toDecimalText(amount, minDecimals, MAX_AMOUNT_DECIMALS).replace(".", decimalSeparator);
    },
  };
}
