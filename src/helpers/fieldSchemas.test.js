import * as v from "valibot";

import { ENGLISH_LOCALE } from "../../test/fakes/services";
import { MAX_JOB_VALUE } from "../domain/limits";
import { createI18n } from "../locales";
import { createFieldSchemas } from "./fieldSchemas";
import { createFormatters } from "./formatters";

const { t } = createI18n(["en"]);
const { name, note, createAmount, createCount } = createFieldSchemas(
  t,
  createFormatters(ENGLISH_LOCALE, "$", t),
);

const getMessage = (schema, text) => v.safeParse(schema, text).issues[0].message;

test.each([
  ["", "Enter an amount"],
  ["abc", "Enter a number, such as 12.50"],
  ["-5", "The amount can't be negative"],
  ["0", "Enter more than 0"],
  ["100000.01", "Enter at most 100,000"],
  ["0.00001", "Use at most 4 decimals"],
])("a job value of %j is marked with: %s", (text, expectedMessage) => {
  expect(getMessage(createAmount({ maximum: MAX_JOB_VALUE }), text)).toBe(expectedMessage);
});

test.each(["0", "100"])("an amount of %s is inside the limits 0 to 100", (text) => {
  expect(v.parse(createAmount({ maximum: 100, isZeroAllowed: true }), text)).toBe(Number(text));
});

test.each(["", "0", "1.5", "100"])("a count of %j is outside 1 to 99", (text) => {
  expect(getMessage(createCount({ maximum: 99 }), text)).toBe("Enter a whole number from 1 to 99");
});

test("a name's length is counted in characters after trimming", () => {
  expect(v.parse(name, ` ${"🔩".repeat(60)} `)).toBe("🔩".repeat(60));
});

test("a name of 61 characters is marked", () => {
  expect(getMessage(name, "x".repeat(61))).toBe("Use at most 60 characters. This has 61.");
});

test("a blank note is null", () => {
  expect(v.parse(note, " \n")).toBeNull();
});
