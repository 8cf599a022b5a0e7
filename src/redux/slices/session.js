import { createSlice } from "@reduxjs/toolkit";

import { dataLoaded } from "../actions";

/** State that is not stored. `status` is "loading", "ready", "unreadable" or "newerVersion". */
export const sessionSlice = createSlice({
  name: "session",
  initialState: {
    status: "loading",
    today: {},
    hasFailedWrite: false,
    isLiveActivityDisabled: false,
  },
  reducers: {
    launchFailed(session, { payload: status }) {
      session.status = status;
    },
    todayChanged(session, { payload: day }) {
      Object.assign(session.today, day);
    },
    writeSettled(session, { payload: isSuccess }) {
      session.hasFailedWrite = !isSuccess;
    },
    liveActivityStartSettled(session, { payload: outcome }) {
      session.isLiveActivityDisabled = outcome === "disabled";
    },
  },
  extraReducers: (builder) => {
    builder.addCase(dataLoaded, (session) => {
      session.status = "ready";
      session.hasFailedWrite = false;
    });
  },
});

export const { launchFailed, todayChanged, writeSettled, liveActivityStartSettled } =
  sessionSlice.actions;
