import Papa from "papaparse";

import { containsDate } from "../../../domain/calendar";
import { sortBy, sumBy } from "../../../domain/collections";
import { calculateRunFigures, isFinished } from "../../../domain/runs";
import { containsInstant, HOUR_MS, MINUTE_MS } from "../../../domain/time";
import { toDecimalText } from "../../../helpers/numberFormat";
import { formatLineTitle } from "../../../helpers/runText";

const BYTE_ORDER_MARK = "\uFEFF";
const COLUMNS = ["date", "type", "description", "rounds", "hours", "balanceHours", "amount"];

// Rounding each row to 2 decimals would keep the column from adding up to earned.
const AMOUNT_DECIMALS = 8;
const HOUR_DECIMALS = 4;

// Text that a spreadsheet would run as a formula, or convert to a number, date, time or boolean.
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const VALUE_PATTERN = /^(?:[\s(\p{Sc}.,]*\d[\d\s.,:/%)e+\-\p{Sc}]*(?:kr|[ap]m)?|true|false)$/iu;

// Papa Parse's own `escapeFormulae` sees every cell, and would turn negative numbers into text.
const toTextCell = (text) =>
  FORMULA_PATTERN.test(text) || VALUE_PATTERN.test(text) ? `'${text}` : text;

function listRunRows({ period, runs, summary }, t) {
  const finishedRuns = runs.filter(
    (run) => isFinished(run) && containsInstant(period, run.finishedAt),
  );
  return sortBy(finishedRuns, (run) => run.finishedAt).map((run) => {
    const { lines, finishedAt } = run;
    const { value, loggedMs, balanceMs } = calculateRunFigures(run, summary.targetWage, finishedAt);
    return {
      date: period.days.find((day) => containsInstant(day, finishedAt)).date,
      type: t("csv.run"),
      description:
        lines.length === 1 ? lines[0].jobNameSnapshot : lines.map(formatLineTitle).join(", "),
      rounds: sumBy(lines, (line) => line.rounds),
      durationMs: loggedMs,
      balanceMs,
      amount: value,
    };
  });
}

function listDisruptionRows({ period, disruptions }, t) {
  const periodDisruptions = disruptions.filter(({ date }) => containsDate(period, date));
  return sortBy(periodDisruptions, ({ date }) => date).map(({ date, note, minutes, amount }) => ({
    date,
    type: t("disruptions.name"),
    description: note,
    durationMs: minutes * MINUTE_MS,
    amount,
  }));
}

function listComponentRows({ summary: { components, otherAmount } }, t) {
  const others = otherAmount === 0 ? [] : [{ name: t("period.otherPay"), earned: otherAmount }];
  return [...components, ...others].map(({ name, earned }) => ({
    type: t("csv.component"),
    description: name,
    amount: earned,
  }));
}

/** Returns the CSV text for `data`, which is `{ period, summary, runs, disruptions }`. */
export function createPeriodCsv(data, { t, decimalSeparator }) {
  const toNumberCell = (value, maxDecimals) =>
    toDecimalText(value, 2, maxDecimals).replace(".", decimalSeparator);
  const toHoursCell = (durationMs = null) =>
    durationMs === null ? "" : toNumberCell(durationMs / HOUR_MS, HOUR_DECIMALS);

  const rows = [listRunRows, listDisruptionRows, listComponentRows].flatMap((list) =>
    list(data, t),
  );
  const table = rows.map((row) => [
    row.date,
    row.type,
    toTextCell(row.description ?? ""),
    row.rounds,
    toHoursCell(row.durationMs),
    toHoursCell(row.balanceMs),
    toNumberCell(row.amount, AMOUNT_DECIMALS),
  ]);
  const header = COLUMNS.map((column) => t(`csv.columns.${column}`));
  const delimiter = decimalSeparator === "," ? ";" : ",";
  return BYTE_ORDER_MARK + Papa.unparse([header, ...table], { delimiter });
}
