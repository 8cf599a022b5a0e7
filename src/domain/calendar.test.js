import { parseTime } from "../../test/support/builders";
import { getDayOfInstant, getPeriodOfDate } from "./calendar";
import { createSnapshot } from "./snapshots";
import { HOUR_MS } from "./time";

const calendar = { periodAnchor: "2027-01-04", dayStartHour: 0, closedPeriods: [] };

const closeFirstPeriod = () => [
  createSnapshot(
    getPeriodOfDate("2027-01-04", calendar),
    { runs: [], disruptions: [] },
    { targetWage: 250, payComponents: [] },
  ),
];

test.each([
  ["2027-01-17", "2027-01-04", "2027-01-17"],
  ["2027-01-18", "2027-01-18", "2027-01-31"],
  ["2027-01-03", "2026-12-21", "2027-01-03"],
])("%s is in the period %s to %s", (date, start, end) => {
  expect(getPeriodOfDate(date, calendar)).toMatchObject({ start, end });
});

test.each([
  ["Europe/Stockholm", "2026-10-25", 25],
  ["Europe/Stockholm", "2027-03-28", 23],
  ["America/Santiago", "2026-09-06", 23],
])("in %s, %s lasts %d hours", (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);
  const day = getDayOfInstant(parseTime(`${date} 12:00`), calendar);
  expect(day.endsAt - day.startsAt).toBe(expectedHours * HOUR_MS);
});

test("a grid period is clipped to the closed period that follows it", () => {
  const shifted = { ...calendar, periodAnchor: "2027-01-11", closedPeriods: closeFirstPeriod() };
  expect(getPeriodOfDate("2027-01-01", shifted)).toMatchObject({
    start: "2026-12-28",
    end: "2027-01-03",
  });
});

test.each([
  ["America/New_York", "2027-01-18T00:30+01:00", "2027-01-18"],
  ["Africa/Kampala", "2027-01-17T23:30+01:00", "2027-01-17"],
  ["Africa/Kampala", "2027-01-10T23:30+01:00", "2027-01-10"],
])(
  "after closing in Stockholm and travel to %s, %s stays on %s",
  (timeZone, time, expectedDate) => {
    const closedPeriods = closeFirstPeriod();
    setTimeZone(timeZone);
    expect(getDayOfInstant(Date.parse(time), { ...calendar, closedPeriods }).date).toBe(
      expectedDate,
    );
  },
);
