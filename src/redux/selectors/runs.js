import { createSelector } from "@reduxjs/toolkit";

import { findById } from "../../domain/collections";
import { listRecentRunLists } from "../../domain/recentRunLists";
import { findActiveRun, isRunning } from "../../domain/runs";
import { containsInstant } from "../../domain/time";
import { listStorageDates } from "../persistence/runIndex";
import {
  selectDisruptions,
  selectEndedRuns,
  selectJobs,
  selectLongRuns,
  selectToday,
  selectUnfinishedRuns,
} from "./state";

export const selectActiveRun = createSelector([selectUnfinishedRuns], findActiveRun);

export const selectRunningRun = (state) => state.runs.find(isRunning) ?? null;

/** The unfinished runs other than the active one. */
export const selectWaitingRuns = createSelector(
  [selectUnfinishedRuns, selectActiveRun],
  (runs, activeRun) => runs.filter((run) => run !== activeRun),
);

const selectLoadedEndedRuns = createSelector([selectEndedRuns], (runsByDate) =>
  Object.values(runsByDate).flat(),
);

/** Returns null for a run that does not exist or is not loaded. */
export const selectRun = (state, runId) =>
  findById(state.runs, runId) ?? findById(selectLoadedEndedRuns(state), runId);

export const selectLoadedRecords = createSelector(
  [selectUnfinishedRuns, selectLoadedEndedRuns, selectDisruptions],
  (runs, endedRuns, disruptions) => ({ runs: [...endedRuns, ...runs], disruptions }),
);

export const selectStorageDates = createSelector(
  [selectLongRuns, (state, range) => range.startsAt, (state, range) => range.endsAt],
  (longRuns, startsAt, endsAt) => listStorageDates({ startsAt, endsAt }, longRuns),
);

export const selectIsRangeLoaded = (state, range) =>
  selectStorageDates(state, range).every((date) => state.endedRuns[date] !== undefined);

/** The loaded ended runs that can have time or their finish in a range. */
export const selectEndedRunsNear = createSelector(
  [selectEndedRuns, selectStorageDates],
  (runsByDate, dates) => dates.flatMap((date) => runsByDate[date] ?? []),
);

export const selectRunsNear = createSelector(
  [selectEndedRunsNear, selectUnfinishedRuns],
  (endedRuns, unfinishedRuns) => [...endedRuns, ...unfinishedRuns],
);

export const selectRecentRunLists = createSelector(
  [selectEndedRuns, selectJobs],
  listRecentRunLists,
);

/** The `finishedAt` of the run that finished last today, or null. */
export const selectLastFinishToday = createSelector(
  [(state) => selectEndedRunsNear(state, selectToday(state)), selectToday],
  (runs, today) => {
    const instants = runs.map((run) => run.finishedAt).filter((at) => containsInstant(today, at));
    return instants.length > 0 ? Math.max(...instants) : null;
  },
);
