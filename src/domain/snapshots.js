// A snapshot is a ClosedPeriod record: a period's boundaries, pay terms and totals per day.
import { listDates } from "./dates";
import { calculateDayTotals, EMPTY_DAY_TOTALS } from "./dayTotals";
import { calculateDifference } from "./money";
import { calculatePeriodFigures, calculatePeriodSummary } from "./pay";
import { roundToMinutes } from "./time";

const STORED_DAY_FIELDS = ["date", "startsAt", "earned", ...Object.keys(EMPTY_DAY_TOTALS)];

/** A snapshot that ends today or later exists only because the clock was once set forward. */
export const hasElapsed = (snapshot, todayDate) => snapshot.end < todayDate;

/** Creates or recomputes the snapshot of `period`. An open segment counts to the period's end. */
export function createSnapshot(period, records, { targetWage, payComponents }) {
  const { start, end, startsAt, endsAt } = period;
  const dayTotals = calculateDayTotals(period.days, records, endsAt);
  const summary = calculatePeriodSummary(dayTotals, { targetWage, payComponents });
  return {
    id: start,
    ...period.snapshot,
    start,
    end,
    startsAt,
    endsAt,
    earned: summary.earned,
    loggedMinutes: roundToMinutes(summary.loggedMs),
    targetWage,
    balanceMinutes: roundToMinutes(summary.balanceMs ?? 0),
    dailyJson: JSON.stringify(summary.days, STORED_DAY_FIELDS),
    payComponents,
  };
}

const parseStoredDays = (snapshot) =>
  JSON.parse(snapshot.dailyJson).map((day) => ({ ...EMPTY_DAY_TOTALS, ...day }));

export const calculateSnapshotFigures = (snapshot) =>
  calculatePeriodFigures(parseStoredDays(snapshot), snapshot, snapshot.earned);

export function summarizeSnapshot(snapshot) {
  const storedDays = new Map(parseStoredDays(snapshot).map((day) => [day.date, day]));
  const dayTotals = listDates(snapshot.start, snapshot.end).map(
    (date) => storedDays.get(date) ?? { date, ...EMPTY_DAY_TOTALS },
  );
  return calculatePeriodSummary(dayTotals, snapshot, snapshot.earned);
}

/** Returns the payslip's amount minus earned, or null without a payslip. */
export const calculatePayslipDifference = ({ paidAmount = null, earned }) =>
  calculateDifference(paidAmount, earned);
