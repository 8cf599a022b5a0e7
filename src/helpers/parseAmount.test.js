import * as fc from "fast-check";

import { ENGLISH_LOCALE, SWEDISH_LOCALE } from "../../test/fakes/services";
import { createNumberFormatters } from "./numberFormat";
import { parseAmount } from "./parseAmount";

describe.each([".", ","])("where the device's decimal separator is %s", (decimalSeparator) => {
  test.each([
    ["12,50", 12.5],
    ["12.50", 12.5],
    [" 12.5 ", 12.5],
    ["12,50 kr", 12.5],
    ["$12.50", 12.5],
    ["12,50 zł", 12.5],
    ["250:-", 250],
    ["12.", 12],
    [",5", 0.5],
    ["0,035", 0.035],
    ["1 250,50", 1250.5],
    ["1\u00A0250,50", 1250.5],
    ["1,250.50", 1250.5],
    ["1.250,50", 1250.5],
    ["1’250.50", 1250.5],
    ["1,250,000", 1_250_000],
    ["1,25,000.50", 125_000.5],
    ["1.2500000", 1.25],
    ["１２．５", 12.5],
    ["١٢٫٥", 12.5],
  ])("%j is %d", (text, amount) => {
    expect(parseAmount(text, { decimalSeparator, unit: "zł" })).toEqual({ amount });
  });

  test.each([
    ["", "empty"],
    ["abc", "notANumber"],
    ["1e3", "notANumber"],
    ["12k", "notANumber"],
    ["1.2.3", "notANumber"],
    ["12 50", "notANumber"],
    [".", "notANumber"],
    ["9".repeat(41), "notANumber"],
    ["-5", "negative"],
    ["−5", "negative"],
    ["1.23456", "tooManyDecimals"],
  ])("%j gives the error %s", (text, errorCode) => {
    expect(parseAmount(text, { decimalSeparator })).toEqual({ errorCode });
  });
});

test("three digits after the other separator are ambiguous", () => {
  expect(parseAmount("1,250", { decimalSeparator: "." })).toEqual({
    errorCode: "ambiguous",
    candidates: [1250, 1.25],
  });
});

test("three digits after the device's separator are decimals", () => {
  expect(parseAmount("1,250", { decimalSeparator: "," })).toEqual({ amount: 1.25 });
});

test.each([ENGLISH_LOCALE, SWEDISH_LOCALE])(
  "a displayed rate parses back in $languageTag",
  (locale) => {
    const { formatRate, formatAmountInput } = createNumberFormatters(locale, locale.currencySymbol);
    const property = fc.property(fc.integer({ min: 0, max: 1e11 }), (tenThousandths) => {
      const amount = tenThousandths / 10_000;
      expect(parseAmount(formatRate(amount), locale)).toEqual({ amount });
      expect(parseAmount(formatAmountInput(amount), locale)).toEqual({ amount });
    });
    fc.assert(property, { seed: 1 });
  },
);
