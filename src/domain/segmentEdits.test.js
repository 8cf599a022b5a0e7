import { buildRun, buildRunningRun, buildSegment, parseTime } from "../../test/support/builders";
import { proposeSegment, resolveSegmentEdit } from "./segmentEdits";
import { HOUR_MS } from "./time";

const resolveNewSegment = (start, end, options) =>
  resolveSegmentEdit({
    draft: buildSegment(start, end),
    run: buildRun({ state: "parked", times: [] }),
    nearbyRuns: [],
    now: parseTime("23:00"),
    ...options,
  });

test.each([
  ["07:00", "07:00", "endBeforeStart"],
  ["06:00", "22:01", "tooLong"],
  ["22:00", "23:01", "inFuture"],
])("%s to %s marks the end as %s", (start, end, code) => {
  expect(resolveNewSegment(start, end).error).toEqual({ code, field: "end" });
});

test("a segment of exactly 16 hours that ends now is valid", () => {
  expect(resolveNewSegment("07:00", "23:00").error).toBeNull();
});

test("both ends snap to the neighbours' edges in their minute", () => {
  const run = buildRun({
    times: [
      ["07:00", "08:00:40"],
      ["09:00:20", "10:00"],
    ],
  });
  expect(resolveNewSegment("08:00", "09:00", { run })).toMatchObject({
    segment: { start: parseTime("08:00:40"), end: parseTime("09:00:20") },
    error: null,
  });
});

test("dropping seconds causes no overlap with the run before", () => {
  const nearbyRuns = [buildRun({ times: [["07:00", "08:00:40"]] })];
  expect(resolveNewSegment("08:00:50", "09:00", { nearbyRuns }).overlappingRun).toBeNull();
});

test("a segment inside the run's open segment is an overlap", () => {
  expect(
    resolveNewSegment("08:00", "09:00", { run: buildRunningRun("07:00") }).error,
  ).toMatchObject({ code: "overlap", field: "start" });
});

describe("proposeSegment of 2 hours on an empty day", () => {
  const day = {
    date: "2027-01-05",
    startsAt: parseTime("00:00"),
    endsAt: parseTime("2027-01-06 00:00"),
  };

  test.each([
    ["12:00", "07:00", "09:00"],
    ["08:00", "07:00", "08:00"],
    ["05:00", "03:00", "05:00"],
  ])("at %s is %s to %s", (now, start, end) => {
    expect(proposeSegment({ day, runs: [], durationMs: 2 * HOUR_MS, now: parseTime(now) })).toEqual(
      { start: parseTime(start), end: parseTime(end) },
    );
  });
});
