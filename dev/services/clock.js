import { appState as browserAppState } from "../../src/services/appState";
import { getDevState, updateDevState } from "../devState";

const appStateListeners = new Set();

export const clock = {
  getNow: () => (getDevState().frozenAt ?? Date.now()) + getDevState().clockOffsetMs,
};

/** To the app, a jump of the clock looks like a return from the background. */
export const appState = {
  isActive: browserAppState.isActive,
  subscribe(listener) {
    const unsubscribe = browserAppState.subscribe(listener);
    appStateListeners.add(listener);
    return () => {
      unsubscribe();
      appStateListeners.delete(listener);
    };
  },
};

export function simulateReturnToApp(changesWhileAway) {
  for (const listener of appStateListeners) listener(false);
  updateDevState(changesWhileAway);
  for (const listener of appStateListeners) listener(true);
}

export function advanceClock(durationMs) {
  simulateReturnToApp({ clockOffsetMs: getDevState().clockOffsetMs + durationMs });
}

export function setClockFrozen(isFrozen) {
  const realNow = Date.now();
  updateDevState({ frozenAt: isFrozen ? realNow : null, clockOffsetMs: clock.getNow() - realNow });
}
