import { createSelector } from "@reduxjs/toolkit";

import { selectEndedRunsNear } from "./runs";
import { selectToday } from "./state";
import { findById } from "../../domain/collections";
import { calculateJobStats, getJobStatsRange } from "../../domain/jobStats";

export const selectJob = (state, jobId) => findById(state.jobs, jobId);

/** Covers all history, loaded or not. */
export const selectIsJobUsed = (state, jobId) =>
  state.jobUsage.some(([usedJobId]) => usedJobId === jobId) ||
  state.runs.some((run) => run.lines.some((line) => line.jobId === jobId));

export const selectJobStatsRange = createSelector([selectToday], getJobStatsRange);

export const selectJobStats = createSelector(
  [(state) => selectEndedRunsNear(state, selectJobStatsRange(state)), selectJobStatsRange],
  calculateJobStats,
);
