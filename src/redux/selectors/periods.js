import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";

import { getPeriodOfDate, getPeriodOfInstant } from "../../domain/calendar";
import { addRunsToDayTotals, calculateDayTotals } from "../../domain/dayTotals";
import { calculatePeriodSummary, getPayTerms } from "../../domain/pay";
import { isFinished } from "../../domain/runs";
import { calculateSnapshotFigures, hasElapsed, summarizeSnapshot } from "../../domain/snapshots";
import { selectEndedRunsNear } from "./runs";
import {
  selectClosedPeriods,
  selectDisruptions,
  selectPayComponents,
  selectSettings,
  selectTargetWage,
  selectToday,
  selectUnfinishedRuns,
} from "./state";

const getSnapshotSummary = weakMapMemoize(summarizeSnapshot);

export const getSnapshotFigures = weakMapMemoize(calculateSnapshotFigures);

export const selectCalendar = createSelector(
  [
    (state) => state.settings.periodAnchor,
    (state) => state.settings.dayStartHour,
    selectClosedPeriods,
  ],
  (periodAnchor, dayStartHour, closedPeriods) => ({ periodAnchor, dayStartHour, closedPeriods }),
);

export const selectCurrentTerms = createSelector(
  [selectSettings, selectPayComponents],
  getPayTerms,
);

const hasEntries = (snapshot) =>
  getSnapshotFigures(snapshot).hasWork || snapshot.paidAmount !== undefined;

/**
 * The elapsed snapshots from the first with work or a payslip. Earlier ones were closed for a record
 * that has since been deleted or moved.
 */
export const selectComparedSnapshots = createSelector(
  [selectClosedPeriods, selectToday],
  (snapshots, today) => {
    const elapsedSnapshots = snapshots.filter((snapshot) => hasElapsed(snapshot, today.date));
    const firstIndex = elapsedSnapshots.findIndex(hasEntries);
    return firstIndex === -1 ? [] : elapsedSnapshots.slice(firstIndex);
  },
);

/** Takes a date, as do the selectors below that depend on a period. */
export const selectPeriod = createSelector(
  [(state, date) => date, selectCalendar],
  getPeriodOfDate,
);

export const selectDay = (state, date) =>
  selectPeriod(state, date).days.find((day) => day.date === date);

/** Returns the snapshot that the period displays from, or null when it is calculated live. */
export function selectElapsedSnapshot(state, date) {
  const { snapshot } = selectPeriod(state, date);
  return snapshot && hasElapsed(snapshot, selectToday(state).date) ? snapshot : null;
}

export const selectPeriodTerms = createSelector(
  [selectPeriod, selectCurrentTerms, selectClosedPeriods, selectToday],
  (period, currentTerms, [firstSnapshot], today) => {
    if (period.snapshot) return period.snapshot;
    if (period.end >= today.date) return currentTerms;
    // An elapsed period without a snapshot precedes all records, and earns no perPeriod component.
    return { targetWage: (firstSnapshot ?? currentTerms).targetWage, payComponents: [] };
  },
);

// Ended runs and disruptions do not depend on the clock, and only Finish and edits change them.
const selectEndedDayTotals = createSelector(
  [
    selectPeriod,
    (state, date) => selectEndedRunsNear(state, selectPeriod(state, date)),
    selectDisruptions,
  ],
  (period, runs, disruptions) =>
    calculateDayTotals(period.days, { runs, disruptions }, period.endsAt),
);

const selectLiveSummaryCalculator = createSelector(
  [selectEndedDayTotals, selectUnfinishedRuns, selectPeriodTerms],
  (dayTotals, unfinishedRuns, terms) =>
    lruMemoize(
      (now) => calculatePeriodSummary(addRunsToDayTotals(dayTotals, unfinishedRuns, now), terms),
      // Each mounted screen asks with its own `now`.
      { maxSize: 8 },
    ),
);

export function selectPeriodSummary(state, date, now) {
  const snapshot = selectElapsedSnapshot(state, date);
  return snapshot ? getSnapshotSummary(snapshot) : selectLiveSummaryCalculator(state, date)(now);
}

const selectEndedSummary = createSelector(
  [selectEndedDayTotals, selectPeriodTerms],
  calculatePeriodSummary,
);

/** Only finished runs count towards a balance, so it does not depend on the clock. */
export const selectCurrentBalanceMs = (state) =>
  selectEndedSummary(state, selectToday(state).date).balanceMs;

/** Returns the target wage that applies to `run`: that of its closed period, else the current one. */
export function selectRunTargetWage(state, run) {
  const period = isFinished(run) ? getPeriodOfInstant(run.finishedAt, selectCalendar(state)) : null;
  return period?.snapshot ? period.snapshot.targetWage : selectTargetWage(state);
}
