import { original } from "@reduxjs/toolkit";

import { removeById, upsertById } from "../../domain/collections";
import { createDataSlice } from "./createDataSlice";

export const jobsSlice = createDataSlice({
  name: "jobs",
  initialState: [],
  reducers: {
    jobSaved: (jobs, { payload: job }) => upsertById(original(jobs), job),
    jobDeleted: (jobs, { payload: jobId }) => removeById(original(jobs), jobId),
  },
});

export const { jobSaved, jobDeleted } = jobsSlice.actions;
