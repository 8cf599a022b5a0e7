import Papa from "papaparse";

import {
  buildComponent,
  buildData,
  buildDisruption,
  buildJob,
  buildLine,
  buildRun,
} from "../../../../test/support/builders";
import { getPeriodOfDate } from "../../../domain/calendar";
import { calculateDayTotals } from "../../../domain/dayTotals";
import { roundAmount, sumAmounts } from "../../../domain/money";
import { calculatePeriodSummary, getPayTerms } from "../../../domain/pay";
import { createI18n } from "../../../locales";
import { createPeriodCsv } from "./periodCsv";

function exportCsv(collections, decimalSeparator = ".") {
  const data = buildData(collections);
  const period = getPeriodOfDate("2027-01-05", { ...data.settings, closedPeriods: [] });
  const dayTotals = calculateDayTotals(period.days, data, period.endsAt);
  const summary = calculatePeriodSummary(dayTotals, getPayTerms(data.settings, data.payComponents));
  return createPeriodCsv(
    { ...data, period, summary },
    { t: createI18n(["en"]).t, decimalSeparator },
  );
}

const parseRows = (text) => Papa.parse(text, { header: true }).data;

const exportDescription = (name) =>
  parseRows(exportCsv({ runs: [buildRun({ lines: [buildLine(buildJob({ name }))] })] }, ","))[0]
    .Description;

const slowRun = buildRun({ times: [["07:00", "11:30"]] });

test("the file begins with a byte order mark", () => {
  expect(exportCsv({})).toMatch(/^\uFEFFDate,Type,/);
});

test.each([
  [".", "2027-01-05,Run,Housing,2,4.50,-0.50,1000.00"],
  [",", "2027-01-05;Run;Housing;2;4,50;-0,50;1000,00"],
])("with the decimal mark %s, a negative balance stays a number", (mark, expectedRow) => {
  expect(exportCsv({ runs: [slowRun] }, mark).split("\r\n")[1]).toBe(expectedRow);
});

test.each(['Fräs; "Ö"', "Two\nlines", "40 mm hinge"])("the name %j survives unchanged", (name) => {
  expect(exportDescription(name)).toBe(name);
});

test.each(["=1+1", "+46 bolt", "-5", "@SUM(A1)", "007", "3-4", "1/2", "1E5", "12:30", "TRUE"])(
  "the name %j is marked as text",
  (name) => {
    expect(exportDescription(name)).toBe(`'${name}`);
  },
);

test("amounts with repeating decimals add up to earned", () => {
  const disruptions = [1, 2, 3].map(() => buildDisruption({ amount: 100 / 3 }));
  const rows = parseRows(
    exportCsv({ runs: [buildRun()], disruptions, payComponents: [buildComponent()] }),
  );
  expect(roundAmount(sumAmounts(rows.map((row) => row.Amount)))).toBe(1160);
});

test("unfinished runs and other periods are left out", () => {
  const runs = [
    buildRun({ state: "parked" }),
    buildRun({ times: [["2027-01-18 07:00", "2027-01-18 08:00"]] }),
  ];
  expect(
    parseRows(exportCsv({ runs, disruptions: [buildDisruption({ date: "2027-01-03" })] })),
  ).toEqual([]);
});
