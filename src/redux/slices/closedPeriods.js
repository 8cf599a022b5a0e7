import { freeze } from "@reduxjs/toolkit";

import { createDataSlice } from "./createDataSlice";

/** The period snapshots, in date order. */
export const closedPeriodsSlice = createDataSlice({
  name: "closedPeriods",
  initialState: [],
  reducers: { closedPeriodsChanged: (state, { payload }) => freeze(payload) },
});

export const { closedPeriodsChanged } = closedPeriodsSlice.actions;
