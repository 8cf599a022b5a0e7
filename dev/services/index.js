import { randomUUID } from "expo-crypto";

import { version } from "../../package.json";
import { getLocale } from "../../src/services/locale";
import { createStorage } from "../../src/services/storage";
import { getDevState, updateDevState } from "../devState";
import { appState, clock, simulateReturnToApp } from "./clock";
import { datePicker } from "./datePicker";
import { files } from "./files";

const liveActivity = {
  async start(state) {
    const { isLiveActivityDisabled } = getDevState();
    updateDevState({ liveActivity: isLiveActivityDisabled ? null : state });
    return isLiveActivityDisabled ? "disabled" : "started";
  },
  async update(state) {
    if (getDevState().liveActivity) updateDevState({ liveActivity: state });
  },
  end: async () => updateDevState({ liveActivity: null }),
};

const purchase = {
  purchaseSupport: () =>
    new Promise((resolve) => {
      const { purchaseOutcome, purchaseDelayMs } = getDevState();
      setTimeout(resolve, purchaseDelayMs, purchaseOutcome);
    }),
  // This store answers every purchase through its call.
  subscribe: () => () => {},
};

/** The real storage, with the failures that the dev panel switches on. */
function withFaults(storage) {
  const failWhen = (flagName, call) => (argument) =>
    getDevState()[flagName] ? Promise.reject(new Error(`${flagName} is set`)) : call(argument);
  return {
    ...storage,
    getMany: failWhen("areReadsFailing", storage.getMany),
    setMany: failWhen("areWritesFailing", storage.setMany),
  };
}

export const services = {
  appState,
  appVersion: version,
  clock,
  createId: randomUUID,
  datePicker,
  files,
  getLocale,
  haptics: { playImpact() {} },
  liveActivity,
  openSystemSettings: () => simulateReturnToApp({ isLiveActivityDisabled: false }),
  purchase,
  safetyStorage: createStorage("piecewise-safety"),
  storage: withFaults(createStorage("piecewise")),
};
