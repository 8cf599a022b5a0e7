import { combineSlices } from "@reduxjs/toolkit";

import { backupStatusSlice } from "./slices/backupStatus";
import { closedPeriodsSlice } from "./slices/closedPeriods";
import { disruptionsSlice } from "./slices/disruptions";
import { endedRunsSlice } from "./slices/endedRuns";
import { jobsSlice } from "./slices/jobs";
import { payComponentsSlice } from "./slices/payComponents";
import { jobUsageSlice, longRunsSlice } from "./slices/runIndexes";
import { runsSlice } from "./slices/runs";
import { sessionSlice } from "./slices/session";
import { settingsSlice } from "./slices/settings";

export const rootReducer = combineSlices(
  backupStatusSlice,
  closedPeriodsSlice,
  disruptionsSlice,
  endedRunsSlice,
  jobsSlice,
  jobUsageSlice,
  longRunsSlice,
  payComponentsSlice,
  runsSlice,
  sessionSlice,
  settingsSlice,
);
