import { screen } from "@testing-library/react-native";

import { BRACKET, buildLine, buildRun, parseTime } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { getButton, listLabels, openDay, pickTime, tapButton } from "../support/user";

async function renderDay(options) {
  const app = await renderApp({ now: "2027-01-06 12:00", ...options });
  await openDay("Jan 5");
  return app;
}

test("a segment across midnight shows each day's share", async () => {
  await renderDay({ runs: [buildRun({ times: [["22:00", "2027-01-06 06:00"]] })] });
  expect(getButton("Edit time, 22:00 – 06:00, This day's share of 8:00, 2:00")).toBeOnTheScreen();
  await tapButton("Back");
  await openDay("Jan 6");
  expect(getButton("Edit time, 22:00 – 06:00, This day's share of 8:00, 6:00")).toBeOnTheScreen();
});

test("Add run records untimed work on a day without any", async () => {
  const app = await renderDay();
  await tapButton("Add run");
  await tapButton(/^Add: Housing/);
  await tapButton("Set the time");
  await pickTime(app, /^End time/, "08:30");
  await tapButton("Save");
  expect(getButton("Housing × 1, Finished 08:30 · target 2:00, $500.00, +0:30")).toBeOnTheScreen();
});

test("Add time gives a run another segment after the day's last", async () => {
  await renderDay({ runs: [buildRun()] });
  await tapButton("Add time: Housing × 2");
  await tapButton("Save");
  expect(getButton("Edit time, 10:00 – 10:30, 0:30")).toBeOnTheScreen();
});

describe("the segment editor", () => {
  const twoSegments = buildRun({
    times: [
      ["07:00", "09:10"],
      ["09:55", "11:25"],
    ],
  });

  test.each([
    ["End time", "06:00", "End must be after start"],
    ["End time", "10:10", "Overlaps 09:55 – 11:25 in this run"],
    ["End date", "2027-01-06 12:00", "A stretch of time can be at most 16 hours"],
    ["Start date", "2027-01-07 12:00", "That time hasn't come yet"],
  ])("blocks %s %s with: %s", async (field, time, expectedError) => {
    const app = await renderDay({ runs: [twoSegments] });
    await tapButton(/07:00 – 09:10/);
    await pickTime(app, new RegExp(`^${field}`), time);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getButton("Save")).toBeDisabled();
  });

  test("offers the next day for an end before the start of a night shift", async () => {
    const app = await renderDay({ runs: [buildRun({ times: [["22:00", "23:00"]] })] });
    await tapButton(/22:00 – 23:00/);
    await pickTime(app, /^End time/, "05:00");
    await tapButton("End on Jan 6 instead");
    expect(screen.getByText("7:00 logged")).toBeOnTheScreen();
  });

  test("drops the seconds of both ends", async () => {
    const app = await renderDay({ runs: [buildRun({ times: [["09:00:45", "17:00:10"]] })] });
    await tapButton(/09:00 – 17:00, 7:59/);
    await pickTime(app, /^Start time/, "09:00");
    await pickTime(app, /^End time/, "17:00");
    await tapButton("Save");
    expect(screen.getByLabelText("Logged, 8:00")).toBeOnTheScreen();
  });

  test.each([
    ["first", "2026-10-25T02:30+02:00", "4:30"],
    ["second", "2026-10-25T02:30+01:00", "3:30"],
  ])("keeps a start at the %s 02:30 of a clock change", async (ordinal, start, expectedLogged) => {
    const run = buildRun({ times: [[start.replace("T", " "), "2026-10-25 05:00"]] });
    const app = await renderApp({ now: "2026-10-25 12:00", runs: [run] });
    await openDay("Oct 25");
    await tapButton(/02:30 – 05:00/);
    await pickTime(app, /^End time/, "06:00");
    await tapButton("Save");
    expect(screen.getByLabelText(`Logged, ${expectedLogged}`)).toBeOnTheScreen();
  });

  describe("on an overlap with another run", () => {
    async function saveOverlap() {
      const otherRun = buildRun({ lines: [buildLine(BRACKET)], times: [["10:00", "11:00"]] });
      const app = await renderDay({ runs: [buildRun(), otherRun] });
      await tapButton(/07:00 – 10:00/);
      await pickTime(app, /^End time/, "10:30");
      await tapButton("Save");
      return app;
    }

    test("asks first, naming that run", async () => {
      const app = await saveOverlap();
      expect(screen.getByText(/^“Bracket × 2” has time logged then too/)).toBeOnTheScreen();
      expect((await app.readData()).runs[0].finishedAt).toBe(parseTime("10:00"));
    });

    test("marks both segments once it is confirmed", async () => {
      await saveOverlap();
      await tapButton("Save anyway");
      expect(listLabels(/Overlaps another run/)).toHaveLength(2);
    });
  });
});
