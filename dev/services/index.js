import { randomUUID } from "expo-crypto";

import { version } from "../../package.json";
import { getLocale } from "../../src/services/locale";
import { createStorage } from "../../src/services/storage";
import { getDevState, updateDevState } from "../devState";
import { appState, clock, simulateReturnToApp } from "./clock";
import { datePicker } from "./datePicker";
import { files } from "./files";

const SLOW_READ_MS = 3000;

const waitForDelay = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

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
  async purchaseSupport() {
    const { purchaseOutcome, purchaseDelayMs } = getDevState();
    await waitForDelay(purchaseDelayMs);
    return purchaseOutcome;
  },
  // This store answers every purchase through its call.
  subscribe: () => () => {},
};

/** The real storage, with the faults that the dev panel switches on. */
const withFaults = (storage) => ({
  ...storage,
  async getMany(keys) {
    if (getDevState().areReadsFailing) throw new Error("areReadsFailing is set");
    if (getDevState().areReadsSlow) await waitForDelay(SLOW_READ_MS);
    return storage.getMany(keys);
  },
  async setMany(textsByKey) {
    if (getDevState().areWritesFailing) throw new Error("areWritesFailing is set");
    return storage.setMany(textsByKey);
  },
});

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
