import { randomUUID } from "expo-crypto";

import { version } from "../../package.json";
import { getLocale } from "../../src/services/locale";
import { createStorage } from "../../src/services/storage";
import { appState, clock, simulateReturnToApp } from "./clock";
import { datePicker } from "./datePicker";
import { withStorageFaults } from "./faults";
import { files } from "./files";
import { liveActivity } from "./liveActivity";
import { purchase } from "./purchase";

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
  storage: withStorageFaults(createStorage("piecewise")),
};
