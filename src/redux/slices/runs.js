import { original } from "@reduxjs/toolkit";

import { removeById, upsertById } from "../../domain/collections";
import { isEnded } from "../../domain/runs";
import { createDataSlice } from "./createDataSlice";

function applyChange(runs, { before, after }) {
  if (after && !isEnded(after)) return upsertById(runs, after);
  return before && !isEnded(before) ? removeById(runs, before.id) : runs;
}

/** The unfinished runs: queued, running, paused and parked. */
export const runsSlice = createDataSlice({
  name: "runs",
  initialState: [],
  reduceRecordChanges: (runs, { payload }) =>
    payload.runChanges.reduce(applyChange, original(runs)),
});
