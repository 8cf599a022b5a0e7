// What the dev panel controls and displays. It survives a reload.
import { useSyncExternalStore } from "react";

const STORAGE_KEY = "piecewise-dev";

const DEFAULT_DEV_STATE = {
  clockOffsetMs: 0,
  frozenAt: null,
  purchaseOutcome: "purchased",
  purchaseDelayMs: 1000,
  isLiveActivityDisabled: false,
  liveActivity: null,
  areReadsFailing: false,
  areReadsSlow: false,
  areWritesFailing: false,
  isStoredDataNewer: false,
  isPickerFailing: false,
  isSharingFailing: false,
};

const listeners = new Set();
let devState = { ...DEFAULT_DEV_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };

export const getDevState = () => devState;

export function updateDevState(changes) {
  devState = { ...devState, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(devState));
  for (const listener of listeners) listener();
}

/** Takes effect at the next reload. */
export const clearDevState = () => localStorage.removeItem(STORAGE_KEY);

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useDevState = () => useSyncExternalStore(subscribe, getDevState);
