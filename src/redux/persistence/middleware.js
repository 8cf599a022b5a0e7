import { isAnyOf } from "@reduxjs/toolkit";

import { dataLoaded } from "../actions";
import { endedRunsLoaded } from "../slices/endedRuns";
import { COLLECTION_KEYS, toRunDayKey } from "./storageFormat";

const isLoadAction = isAnyOf(dataLoaded, endedRunsLoaded);

function listChangedEntries(previous, next) {
  const changedKeys = COLLECTION_KEYS.filter((key) => previous[key] !== next[key]);
  const changedDates = Object.keys(next.endedRuns).filter(
    (date) => previous.endedRuns[date] !== next.endedRuns[date],
  );
  return [
    ...changedKeys.map((key) => [key, next[key]]),
    ...changedDates.map((date) => [toRunDayKey(date), next.endedRuns[date]]),
  ];
}

/** Hands every key that an action changed to `writeQueue`. */
export const createPersistenceMiddleware = (writeQueue) => (store) => (next) => (action) => {
  const previousState = store.getState();
  const result = next(action);
  const entries = isLoadAction(action) ? [] : listChangedEntries(previousState, store.getState());
  if (entries.length > 0) writeQueue.addEntries(entries);
  return result;
};
