import { original } from "@reduxjs/toolkit";

import { removeById } from "../../domain/collections";
import { createDataSlice } from "./createDataSlice";

function applyChange(disruptions, { before, after }) {
  const otherDisruptions = before ? removeById(disruptions, before.id) : disruptions;
  return after ? [...otherDisruptions, after] : otherDisruptions;
}

/** The disruptions, in the order in which they were last saved. */
export const disruptionsSlice = createDataSlice({
  name: "disruptions",
  initialState: [],
  reduceRecordChanges: (disruptions, { payload }) =>
    payload.disruptionChanges.reduce(applyChange, original(disruptions)),
});
