import { screen } from "@testing-library/react-native";

import { buildDisruption, buildRun, buildRunningRun, parseTime } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { openDay, pickTime, tapButton, tapControl, typeText } from "../support/user";

async function saveHalfHour() {
  await tapControl("radio", "30 min");
  await typeText("Total amount", "90");
  await tapButton("Save disruption");
}

test("an hourly rate gives an unrounded amount", async () => {
  const app = await renderApp();
  await tapButton("Add disruption");
  await typeText("Duration", "20");
  await tapControl("radio", "Per hour");
  await typeText("Hourly rate", "100");
  await tapButton("Save disruption");
  expect((await app.readData()).disruptions).toMatchObject([{ amount: 100 / 3, hourlyRate: 100 }]);
});

test("the form proposes the last rate used", async () => {
  await renderApp({ disruptions: [buildDisruption({ hourlyRate: 180 }), buildDisruption()] });
  await tapButton("Add disruption");
  expect(screen.getByLabelText("Hourly rate")).toHaveDisplayValue("180");
});

test("the form proposes the minutes since the active run was paused", async () => {
  await renderApp({ now: "10:37", runs: [buildRun({ state: "paused" })] });
  await tapButton("Disruption");
  expect(screen.getByLabelText("Duration")).toHaveDisplayValue("37");
});

test("a duration above 1440 minutes is marked", async () => {
  await renderApp();
  await tapButton("Add disruption");
  await typeText("Duration", "1441");
  await tapButton("Save disruption");
  expect(screen.getByText("Enter a whole number from 1 to 1440")).toBeOnTheScreen();
});

test("a future date is marked and not saved", async () => {
  const app = await renderApp();
  await tapButton("Add disruption");
  await pickTime(app, /^Date/, "2027-01-06 12:00");
  await saveHalfHour();
  expect(screen.getByText("Pick today or an earlier day")).toBeOnTheScreen();
  expect((await app.readData()).disruptions).toEqual([]);
});

test("the first disruption asks for the target wage, then is saved", async () => {
  const app = await renderApp({ settings: { targetHourlyWage: null } });
  await tapButton("Add disruption");
  await saveHalfHour();
  await typeText("Target hourly wage", "250");
  await tapButton("Save");
  expect(screen.getByLabelText("Earned today, $90.00")).toBeOnTheScreen();
  expect((await app.readData()).settings.targetHourlyWage).toBe(250);
});

test("a disruption added before the first record closes the periods back to it", async () => {
  const app = await renderApp();
  await openDay("Dec 8", { periodsBack: 2 });
  await tapButton("Add disruption");
  await saveHalfHour();
  expect((await app.readData()).closedPeriods).toMatchObject([
    { start: "2026-12-07", earned: 90 },
    { start: "2026-12-21", earned: 0 },
  ]);
});

test("an edit from Day detail replaces the disruption", async () => {
  await renderApp({ disruptions: [buildDisruption()] });
  await openDay("Jan 5");
  await tapButton(/^Power cut/);
  await saveHalfHour();
  expect(screen.getByLabelText("Earned, $90.00")).toBeOnTheScreen();
});

describe("Was the timer running during this?", () => {
  async function answerQuestion(answer) {
    const app = await renderApp({ now: "09:00", runs: [buildRunningRun("07:00")] });
    await tapButton("Disruption");
    await saveHalfHour();
    await tapButton(answer);
    return app.readData();
  }

  test("Yes takes the minutes off the segment, and the run goes on in a new one", async () => {
    const { runs } = await answerQuestion(/^Yes/);
    expect(runs[0].segments).toMatchObject([
      { end: parseTime("08:30") },
      { start: parseTime("09:00"), end: null },
    ]);
  });

  test("No saves the disruption and leaves the segment", async () => {
    expect(await answerQuestion(/^No/)).toMatchObject({
      runs: [{ segments: [{ start: parseTime("07:00"), end: null }] }],
      disruptions: [{ minutes: 30 }],
    });
  });

  test("Cancel saves nothing", async () => {
    expect((await answerQuestion("Cancel")).disruptions).toEqual([]);
  });
});
