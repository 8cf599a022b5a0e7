import { createSelector } from "@reduxjs/toolkit";

import { findById } from "../../domain/collections";
import { collectJobStats, getJobStatsRange } from "../../domain/jobStats";
import { selectEndedRunsNear } from "./runs";
import { selectToday } from "./state";

export const selectJob = (state, jobId) => findById(state.jobs, jobId);

export const selectActiveJobCount = (state) => state.jobs.filter((job) => !job.archived).length;

/** Covers all history, loaded or not. */
export const selectIsJobUsed = (state, jobId) =>
  state.jobUsage.some(([usedJobId]) => usedJobId === jobId) ||
  state.runs.some((run) => run.lines.some((line) => line.jobId === jobId));

export const selectJobStatsRange = createSelector([selectToday], getJobStatsRange);

export const selectJobStatsGetter = createSelector(
  [(state) => selectEndedRunsNear(state, selectJobStatsRange(state)), selectJobStatsRange],
  collectJobStats,
);
