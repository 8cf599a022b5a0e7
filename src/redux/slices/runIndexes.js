import { freeze, original } from "@reduxjs/toolkit";

import { updateJobUsage, updateLongRuns } from "../persistence/runIndex";
import { createDataSlice } from "./createDataSlice";

const createIndexSlice = (name, updateIndex) =>
  createDataSlice({
    name,
    initialState: [],
    reduceRecordChanges: (index, { payload }) =>
      freeze(updateIndex(original(index), payload.runChanges)),
  });

export const jobUsageSlice = createIndexSlice("jobUsage", updateJobUsage);

export const longRunsSlice = createIndexSlice("longRuns", updateLongRuns);
