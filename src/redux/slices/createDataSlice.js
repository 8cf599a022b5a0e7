import { createSlice, freeze } from "@reduxjs/toolkit";

import { dataLoaded, recordsChanged } from "../actions";

/** Creates a slice that `dataLoaded` replaces, with an optional reducer for `recordsChanged`. */
export const createDataSlice = ({ name, initialState, reducers = {}, reduceRecordChanges }) =>
  createSlice({
    name,
    initialState,
    reducers,
    extraReducers: (builder) => {
      // Immer does not walk into a frozen value, so loading does not visit every record.
      builder.addCase(dataLoaded, (state, { payload }) => freeze(payload[name]));
      if (reduceRecordChanges) builder.addCase(recordsChanged, reduceRecordChanges);
    },
  });
