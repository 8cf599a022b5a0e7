import { screen } from "@testing-library/react-native";

import { ENGLISH_LOCALE, SWEDISH_LOCALE } from "../fakes/services";
import { buildComponent, buildRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  changeTargetWage,
  openPeriod,
  openSetting,
  openTab,
  pickTime,
  queryButton,
  readPeriodFigures,
  tapButton,
  tapControl,
  typeText,
} from "../support/user";

test("a fresh install stores this week's Monday and the locale's currency", async () => {
  const app = await renderApp({
    isFreshInstall: true,
    now: "2027-01-17 12:00",
    services: { getLocale: () => SWEDISH_LOCALE },
  });
  expect((await app.readData()).settings).toMatchObject({
    targetHourlyWage: null,
    periodAnchor: "2027-01-11",
    currency: "kr",
    liveActivityEnabled: true,
  });
});

test("Today asks for the target wage until it is set", async () => {
  await renderApp({ settings: { targetHourlyWage: null } });
  await tapButton(/^Set your target wage/);
  await typeText("Target hourly wage", "250");
  await tapButton("Save");
  expect(screen.getByText("No active job")).toBeOnTheScreen();
  expect(queryButton(/^Set your target wage/)).toBeNull();
});

test.each([
  ["disclaimer", "Estimate for personal follow-up, not a payslip"],
  ["version", "Piecewise 1.2.3"],
])("Settings shows the %s", async (description, expectedText) => {
  await renderApp();
  await openTab("Settings");
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a new target wage applies to the current period and not to closed ones", async () => {
  const currentRun = buildRun({ times: [["2027-01-18 07:00", "2027-01-18 10:00"]] });
  await renderApp({ now: "2027-01-18 12:00", runs: [buildRun(), currentRun] });
  await changeTargetWage("500");
  expect((await readPeriodFigures()).balance).toBe("−1:00");
  expect((await readPeriodFigures({ periodsBack: 1 })).balance).toBe("+1:00");
});

test("a new currency symbol shows beside amounts", async () => {
  await renderApp({ runs: [buildRun()] });
  await openSetting("Currency symbol");
  await typeText("Currency symbol", " € ");
  await tapButton("Save");
  expect((await readPeriodFigures()).earned).toBe("€1,000.00");
});

test("a common currency symbol can be picked instead of typed", async () => {
  const app = await renderApp();
  await openSetting("Currency symbol");
  await tapControl("radio", "£");
  await tapButton("Save");
  expect((await app.readData()).settings.currency).toBe("£");
});

test("an amount field has the symbol after the amount where the locale does", async () => {
  await renderApp({ settings: { currency: "kr" }, services: { getLocale: () => SWEDISH_LOCALE } });
  await openTab("Inställningar");
  await tapButton(/^Måltimlön/);
  expect(screen.getByText("kr per timme")).toBeOnTheScreen();
});

describe("the period start", () => {
  async function pickAnchor(now) {
    const app = await renderApp({ now, runs: [buildRun()] });
    await openSetting("Period start");
    await pickTime(app, /^Period start/, "2027-01-11 12:00");
    return app;
  }

  test("previews a short current period and the next one", async () => {
    await pickAnchor("2027-01-20 12:00");
    expect(screen.getByLabelText("Current period, 7 days, Jan 18 – 24")).toBeOnTheScreen();
    expect(screen.getByLabelText("Next period, 14 days, Jan 25 – Feb 7")).toBeOnTheScreen();
  });

  test("does not move a closed period", async () => {
    const app = await pickAnchor("2027-01-20 12:00");
    const { closedPeriods } = await app.readData();
    await tapButton("Save");
    await openPeriod();
    expect(screen.getByText("Jan 18 – 24")).toBeOnTheScreen();
    expect((await app.readData()).closedPeriods).toEqual(closedPeriods);
  });

  test("asks before it closes a period at once", async () => {
    const app = await pickAnchor("2027-01-12 12:00");
    await tapButton("Save");
    expect((await app.readData()).closedPeriods).toEqual([]);
    await tapButton("Change period start");
    expect((await app.readData()).closedPeriods).toMatchObject([
      { end: "2027-01-10", earned: 1000 },
    ]);
  });
});

describe("a pay component", () => {
  async function renderComponents() {
    await renderApp({ runs: [buildRun()], payComponents: [buildComponent()] });
    await openSetting("Pay components");
  }

  test("that is switched off earns nothing", async () => {
    await renderComponents();
    await tapControl("switch", "Shift supplement");
    await tapButton("Back");
    expect((await readPeriodFigures()).earned).toBe("$1,000.00");
  });

  test("is deleted after a confirmation", async () => {
    await renderComponents();
    await tapButton(/^Shift supplement/);
    await tapButton("Delete component");
    await tapButton("Delete component");
    expect(screen.getByText("No pay components")).toBeOnTheScreen();
  });
});

describe("the language", () => {
  test.each([
    [["sv"], "Inget aktivt jobb"],
    [["fi", "es", "en"], "Ningún trabajo activo"],
    [["de"], "No active job"],
  ])("for %j shows %s", async (languageCodes, expectedText) => {
    await renderApp({ services: { getLocale: () => ({ ...ENGLISH_LOCALE, languageCodes }) } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("and number format follow a change made while the app was away", async () => {
    const getLocale = jest.fn(() => ENGLISH_LOCALE);
    const app = await renderApp({
      runs: [buildRun()],
      settings: { currency: "kr" },
      services: { getLocale },
    });
    getLocale.mockReturnValue(SWEDISH_LOCALE);
    await app.returnAt("12:05");
    expect(screen.getByLabelText("Intjänat idag, 1 000,00 kr")).toBeOnTheScreen();
  });
});
