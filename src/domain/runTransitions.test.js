import { buildQueuedRun, buildRun, buildRunningRun, parseTime } from "../../test/support/builders";
import {
  toCancelled,
  toFinished,
  toParked,
  toPaused,
  toReopened,
  toRunning,
} from "./runTransitions";

const TRANSITIONS = { toRunning, toPaused, toParked, toFinished, toCancelled, toReopened };

test.each([
  ["queued", buildQueuedRun(), ["toRunning", "toCancelled"]],
  ["running", buildRunningRun(), ["toPaused", "toParked", "toFinished", "toCancelled"]],
  ["paused", buildRun({ state: "paused" }), ["toRunning", "toParked", "toFinished", "toCancelled"]],
  ["parked", buildRun({ state: "parked" }), ["toRunning", "toFinished", "toCancelled"]],
  ["finished", buildRun(), ["toReopened"]],
  ["cancelled", toCancelled(buildQueuedRun()), []],
])("a %s run is changed only by its valid transitions", (state, run, expectedNames) => {
  const isValid = (name) => TRANSITIONS[name](run, parseTime("12:00"), "new") !== run;
  expect(Object.keys(TRANSITIONS).filter(isValid)).toEqual(expectedNames);
});

test.each([toPaused, toParked, toFinished])("%p closes the open segment", (transition) => {
  expect(transition(buildRunningRun(), parseTime("09:00")).segments).toMatchObject([
    { end: parseTime("09:00") },
  ]);
});

test("toFinished snapshots the total value and the time", () => {
  expect(toFinished(buildRunningRun(), parseTime("09:00"))).toMatchObject({
    totalValue: 1000,
    finishedAt: parseTime("09:00"),
  });
});

test("a segment that would be empty is dropped", () => {
  expect(toPaused(buildRunningRun("07:00"), parseTime("07:00")).segments).toEqual([]);
});

describe("when the clock has gone back before the last segment's end", () => {
  const pausedRun = buildRun({ state: "paused", times: [["07:00", "10:00"]] });

  test("a new segment starts at that end", () => {
    expect(toRunning(pausedRun, parseTime("09:00"), "new").segments[1].start).toBe(
      parseTime("10:00"),
    );
  });

  test("finishedAt is that end", () => {
    expect(toFinished(pausedRun, parseTime("09:00")).finishedAt).toBe(parseTime("10:00"));
  });
});
