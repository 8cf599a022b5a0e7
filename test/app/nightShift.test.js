import { screen } from "@testing-library/react-native";

import { buildComponent, buildRun, buildRunningRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  changeTargetWage,
  getButton,
  openPeriod,
  openSetting,
  tapButton,
  tapControl,
} from "../support/user";

const settings = { dayStartHour: 12 };

async function pickNoon() {
  await openSetting("Work day starts at");
  await tapControl("radio", "12:00");
  await tapButton("Save");
}

test("with a start at 12 a night is one day, and earns a perDay component once", async () => {
  await renderApp({
    now: "2027-01-06 14:00",
    settings,
    runs: [buildRun({ times: [["22:00", "2027-01-06 06:00"]] })],
    payComponents: [buildComponent({ type: "perDay", amount: 100 })],
  });
  await openPeriod();
  expect(getButton(/^Jan 5: Tuesday, 8:00 logged, \$1,100.00/)).toBeOnTheScreen();
  expect(getButton("Jan 6: Today, No work")).toBeOnTheScreen();
});

test("with a start at 12 Today does not reset at midnight", async () => {
  const app = await renderApp({ now: "23:00", settings, runs: [buildRunningRun("22:00")] });
  await app.returnAt("2027-01-06 03:00");
  expect(screen.getByText("Tuesday, Jan 5")).toBeOnTheScreen();
  expect(screen.getByLabelText("Logged today, 5:00")).toBeOnTheScreen();
});

test("a change asks first", async () => {
  const app = await renderApp();
  await pickNoon();
  await tapButton("Cancel");
  expect((await app.readData()).settings.dayStartHour).toBe(0);
});

test("the form stays open, without a question, while periods are recomputed", async () => {
  const app = await renderApp({ now: "2027-03-01 14:00", runs: [buildRun()] });
  await pickNoon();
  jest.spyOn(app.storage, "getMany").mockReturnValue(new Promise(() => {}));
  await tapButton("Change and recalculate");
  await tapButton("Close");
  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  expect(screen.queryByText("Discard your changes?")).toBeNull();
});

test("a change recomputes closed periods with their own wage", async () => {
  const run = buildRun({ times: [["2027-01-17 22:00", "2027-01-18 06:00"]] });
  const app = await renderApp({ now: "2027-01-20 14:00", runs: [run] });
  await changeTargetWage("500");
  await pickNoon();
  await tapButton("Change and recalculate");
  expect((await app.readData()).closedPeriods).toMatchObject([
    { earned: 1000, loggedMinutes: 480, balanceMinutes: -240, targetWage: 250 },
  ]);
});

test("a change moves work between the days of a closed period", async () => {
  const run = buildRun({ times: [["22:00", "2027-01-06 06:00"]] });
  await renderApp({ now: "2027-01-20 14:00", runs: [run] });
  await pickNoon();
  await tapButton("Change and recalculate");
  await openPeriod({ periodsBack: 1 });
  expect(getButton(/^Jan 5: Tuesday, 8:00 logged/)).toBeOnTheScreen();
});

test("a change that moves the first work to an earlier period closes that period", async () => {
  const run = buildRun({ times: [["2027-01-04 03:00", "2027-01-04 06:00"]] });
  const app = await renderApp({ now: "2027-01-20 14:00", runs: [run] });
  await pickNoon();
  await tapButton("Change and recalculate");
  expect((await app.readData()).closedPeriods).toMatchObject([
    { end: "2027-01-03", earned: 1000 },
    { start: "2027-01-04", earned: 0 },
  ]);
});
