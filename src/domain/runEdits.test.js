import { buildQueuedRun, buildRun, buildSegment, parseTime } from "../../test/support/builders";
import { resolveFinishTime, withSegment } from "./runEdits";

test.each([
  ["equal to the last end follows it back", "10:00", "09:00", "09:00"],
  ["overtaken by the last end follows it", "10:30", "11:00", "11:00"],
  ["still after the last end stays", "10:30", "09:00", "10:30"],
])("a finishedAt %s", (description, finishedAt, end, expected) => {
  const run = buildRun({ times: [["07:00", "10:00"]], finishedAt: parseTime(finishedAt) });
  const editedRun = withSegment(run, { ...run.segments[0], end: parseTime(end) });
  expect(editedRun.finishedAt).toBe(parseTime(expected));
});

test("an added segment takes its position by start", () => {
  const segment = buildSegment("05:00", "06:00");
  expect(withSegment(buildRun(), segment).segments[0]).toBe(segment);
});

test("a queued run that gains time becomes parked", () => {
  expect(withSegment(buildQueuedRun(), buildSegment("05:00", "06:00")).state).toBe("parked");
});

describe("resolveFinishTime", () => {
  const run = buildRun({ times: [["07:00", "10:00:40"]] });
  const resolve = (time) => resolveFinishTime(run, parseTime(time), parseTime("12:00"));

  test("snaps to the last end within its minute", () => {
    expect(resolve("10:00")).toEqual({ finishedAt: parseTime("10:00:40"), errorCode: null });
  });

  test.each([
    ["09:59", "beforeLastSegment"],
    ["12:01", "inFuture"],
  ])("rejects %s as %s", (time, expectedCode) => {
    expect(resolve(time).errorCode).toBe(expectedCode);
  });
});
