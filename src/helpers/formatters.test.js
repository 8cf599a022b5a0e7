import { ENGLISH_LOCALE, SWEDISH_LOCALE } from "../../test/fakes/services";
import { multiplyAmount } from "../domain/money";
import { formatBalance, formatDuration, formatTimer } from "./durationFormat";
import { createFormatters } from "./formatters";

const english = createFormatters(ENGLISH_LOCALE, "$");
const swedish = createFormatters(SWEDISH_LOCALE, "kr");

test.each([
  [multiplyAmount(1.115, 3), "$3.35"],
  [1.005, "$1.01"],
  [1234567.891, "$1,234,567.89"],
  [-12.5, "−$12.50"],
  [-0.001, "$0.00"],
  [null, "—"],
])("formatMoney(%s) is %s", (amount, expected) => {
  expect(english.formatMoney(amount)).toBe(expected);
});

test("formatMoney follows the device's separators and symbol position", () => {
  expect(swedish.formatMoney(9_900_000)).toBe("9\u00A0900\u00A0000,00\u00A0kr");
});

test.each([
  [12.5, "$12.50"],
  [1.115, "$1.115"],
  [0.0355, "$0.0355"],
])("formatRate(%d) is %s", (amount, expected) => {
  expect(english.formatRate(amount)).toBe(expected);
});

test.each([
  [29_999, "0:00"],
  [30_000, "0:01"],
  [3_570_000, "1:00"],
  [216_000_000, "60:00"],
])("formatDuration(%d) is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [30_000, "+0:01"],
  [-30_000, "−0:01"],
  [-29_999, "0:00"],
  [null, "—"],
])("formatBalance(%s) is %s", (balanceMs, expected) => {
  expect(formatBalance(balanceMs)).toBe(expected);
});

test("formatTimer shows only completed seconds", () => {
  expect(formatTimer(6_138_999)).toBe("1:42:18");
});

test("formatTime follows the device's 12-hour clock", () => {
  const { formatTime } = createFormatters({ ...ENGLISH_LOCALE, uses24hourClock: false }, "$");
  expect(formatTime(Date.parse("2027-01-05T15:05"))).toMatch(/^3:05\sPM$/);
});

test.each([
  ["2027-01-04", "2027-01-17", "Jan 4 – 17", "4 – 17 jan."],
  ["2026-12-21", "2027-01-03", "Dec 21 – Jan 3", "21 dec. – 3 jan."],
  ["2026-12-07", "2026-12-20", "Dec 7 – Dec 20, 2026", "7 dec. – 20 dec. 2026"],
])("formatDateRange of %s to %s in 2027 is %s", (start, end, expectedEnglish, expectedSwedish) => {
  expect(english.formatDateRange({ start, end }, "2027-01-05")).toBe(expectedEnglish);
  expect(swedish.formatDateRange({ start, end }, "2027-01-05")).toBe(expectedSwedish);
});
