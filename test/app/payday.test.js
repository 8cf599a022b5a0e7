import { screen } from "@testing-library/react-native";
import Papa from "papaparse";

import { buildComponent, buildDisruption, buildRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import {
  createBackup,
  getButton,
  getSharedFile,
  openPeriod,
  readPeriodFigures,
  restoreBackup,
  tapButton,
  typeText,
} from "../support/user";

async function renderClosedPeriod(options) {
  const app = await renderApp({ now: "2027-01-20 12:00", runs: [buildRun()], ...options });
  await openPeriod({ periodsBack: 1 });
  return app;
}

async function enterPayslip(amount) {
  await tapButton(/^Payday check/);
  await typeText("Gross amount on the payslip", amount);
  await tapButton("Save");
}

async function addSupplement() {
  await tapButton("Add supplement");
  await typeText("Name", "Overtime");
  await typeText("Amount", "75");
  await tapButton("Save component");
}

test("the payslip's difference shows on Period and in the comparison", async () => {
  await renderClosedPeriod();
  await enterPayslip("950");
  expect(getButton("Payday check, Paid less than earned, $950.00, −$50.00")).toBeOnTheScreen();
  await tapButton("Compare periods");
  expect(getButton(/Payslip −\$50.00/)).toBeOnTheScreen();
});

test("the payslip amount is kept when the period is recomputed", async () => {
  await renderClosedPeriod();
  await enterPayslip("1075");
  await addSupplement();
  expect(getButton("Payday check, Payslip matches earned, $1,075.00")).toBeOnTheScreen();
});

test("the payslip amount can be removed", async () => {
  await renderClosedPeriod();
  await enterPayslip("950");
  await tapButton(/^Payday check/);
  await tapButton("Remove the payslip amount");
  expect(getButton("Payday check, Compare with your payslip")).toBeOnTheScreen();
});

test("a late supplement goes to that one period", async () => {
  await renderClosedPeriod();
  await addSupplement();
  expect((await readPeriodFigures({ periodsBack: 1 })).earned).toBe("$1,075.00");
  expect((await readPeriodFigures()).earned).toBe("$0.00");
});

test("the payslip, the supplement and the day's start hour move to a new phone", async () => {
  const oldPhone = await renderClosedPeriod({ settings: { dayStartHour: 5 } });
  await enterPayslip("950");
  await addSupplement();
  const { text } = await createBackup(oldPhone);
  screen.unmount();

  const newPhone = await renderApp({ now: "2027-01-21 12:00" });
  await restoreBackup(newPhone, text);
  expect(await newPhone.readData()).toMatchObject({
    settings: { dayStartHour: 5 },
    closedPeriods: [{ paidAmount: 950, payComponents: [{ name: "Overtime" }] }],
  });
});

test("the CSV export has a row per run, disruption and component, adding up to earned", async () => {
  const app = await renderClosedPeriod({
    payComponents: [buildComponent()],
    disruptions: [buildDisruption()],
  });
  await tapButton("Export as CSV");
  const { name, text } = getSharedFile(app);
  expect(name).toBe("piecewise-2027-01-04-to-2027-01-17.csv");
  expect(Papa.parse(text, { header: true }).data).toMatchObject([
    { Type: "Run", Amount: "1000.00" },
    { Type: "Disruption", Amount: "200.00" },
    { Type: "Pay component", Amount: "60.00" },
  ]);
  expect(screen.getByTestId("period-earned")).toHaveTextContent("$1,260.00");
});
