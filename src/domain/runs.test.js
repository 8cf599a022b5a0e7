import { buildQueuedRun, buildRun, buildRunningRun, parseTime } from "../../test/support/builders";
import { calculateLoggedMs, findActiveRun } from "./runs";

test("an open segment logs nothing while the clock is before its start", () => {
  expect(calculateLoggedMs(buildRunningRun("07:00"), parseTime("06:50"))).toBe(0);
});

describe("findActiveRun", () => {
  const earlyPause = buildRun({ state: "paused", times: [["07:00", "08:00"]] });
  const latePause = buildRun({
    state: "paused",
    times: [
      ["06:00", "07:00"],
      ["08:00", "09:00"],
    ],
  });

  test("prefers the running run", () => {
    const runningRun = buildRunningRun();
    expect(findActiveRun([latePause, runningRun])).toBe(runningRun);
  });

  test("falls back to the paused run that stopped last", () => {
    expect(findActiveRun([latePause, earlyPause])).toBe(latePause);
  });

  test("ignores parked and queued runs", () => {
    expect(findActiveRun([buildRun({ state: "parked" }), buildQueuedRun()])).toBeNull();
  });
});
