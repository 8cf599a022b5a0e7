import { buildRun, buildRunningRun, parseTime } from "../../test/support/builders";
import { isTimerForgotten, proposeStopTime, validateStopTime } from "./forgottenTimer";

const NEXT_DAY = parseTime("2027-01-06 07:00");
const resumedRun = buildRun({ state: "running", times: [["01:00", "06:00"], ["07:00"]] });

test("only the open segment counts towards the 12 hours", () => {
  expect(isTimerForgotten(resumedRun, parseTime("18:00"))).toBe(false);
});

test("the proposed stop stays within 16 hours when the target is longer", () => {
  expect(proposeStopTime(buildRunningRun("07:00"), 10, NEXT_DAY)).toBe(parseTime("23:00"));
});

test("the proposed stop stays inside the segment when the target ran out before it", () => {
  expect(proposeStopTime(resumedRun, 250, NEXT_DAY)).toBe(parseTime("07:01"));
});

test.each([
  ["23:01", "tooLong"],
  ["2027-01-06 08:00", "inFuture"],
])("a stop at %s is rejected as %s", (time, expectedCode) => {
  expect(validateStopTime(resumedRun, parseTime(time), NEXT_DAY)).toBe(expectedCode);
});
