import { buildRun, buildRunningRun, parseTime } from "../../test/support/builders";
import { canContainDisruption, proposeDisruptionMinutes } from "./disruptions";

test.each([
  [29, true],
  [30, false],
])(
  "for an open segment of 30 minutes and a disruption of %d, canContainDisruption is %s",
  (minutes, expected) => {
    expect(canContainDisruption(buildRunningRun("07:00"), minutes, parseTime("07:30"))).toBe(
      expected,
    );
  },
);

test("a pause of more than a day proposes no minutes", () => {
  expect(
    proposeDisruptionMinutes(buildRun({ state: "paused" }), parseTime("2027-01-06 10:01")),
  ).toBeNull();
});
