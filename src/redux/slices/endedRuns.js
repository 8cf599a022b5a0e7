import { freeze, original } from "@reduxjs/toolkit";

import { removeById } from "../../domain/collections";
import { isEnded } from "../../domain/runs";
import { getStorageDate } from "../persistence/runIndex";
import { createDataSlice } from "./createDataSlice";

function withDayRuns(runsByDate, run, updateRuns) {
  if (!run || !isEnded(run)) return runsByDate;
  const date = getStorageDate(run);
  return freeze({ ...runsByDate, [date]: updateRuns(runsByDate[date]) });
}

function applyChange(runsByDate, { before, after }) {
  const withoutBefore = withDayRuns(runsByDate, before, (runs) => removeById(runs, before.id));
  return withDayRuns(withoutBefore, after, (runs) => [...runs, after]);
}

/** The loaded finished and cancelled runs by storage date. A date is loaded before it changes. */
export const endedRunsSlice = createDataSlice({
  name: "endedRuns",
  initialState: {},
  reducers: {
    endedRunsLoaded: (runsByDate, { payload }) => freeze({ ...payload, ...original(runsByDate) }),
  },
  reduceRecordChanges: (runsByDate, { payload }) =>
    payload.runChanges.reduce(applyChange, original(runsByDate)),
});

export const { endedRunsLoaded } = endedRunsSlice.actions;
