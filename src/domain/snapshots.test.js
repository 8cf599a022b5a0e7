import { calculatePayslipDifference, hasElapsed } from "./snapshots";

test.each([
  ["2027-01-17", false],
  ["2027-01-18", true],
])("on %s, hasElapsed of a period that ends on 2027-01-17 is %s", (todayDate, expected) => {
  expect(hasElapsed({ end: "2027-01-17" }, todayDate)).toBe(expected);
});

test("a payslip that equals earned as it is displayed has no difference", () => {
  expect(calculatePayslipDifference({ paidAmount: 3.35, earned: 3.345 })).toBe(0);
});
