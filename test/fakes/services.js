import { createFakeLiveActivity } from "./liveActivity";
import { createFakeStorage } from "./storage";

export const ENGLISH_LOCALE = {
  languageTag: "en-US",
  languageCodes: ["en"],
  decimalSeparator: ".",
  groupingSeparator: ",",
  currencySymbol: "$",
  uses24hourClock: true,
};

export const SWEDISH_LOCALE = {
  languageTag: "sv-SE",
  languageCodes: ["sv"],
  decimalSeparator: ",",
  groupingSeparator: "\u00A0",
  currencySymbol: "kr",
  uses24hourClock: true,
};

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

function createFakeAppState() {
  const { subscribe, emitEvent } = createEmitter();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      emitEvent(value);
    },
  };
}

/** Every service of the app. The clock follows Jest's fake `Date`. */
export function createFakeServices(overrides) {
  let idCount = 0;
  return {
    appState: createFakeAppState(),
    appVersion: "1.2.3",
    clock: { getNow: () => Date.now() },
    createId() {
      idCount += 1;
      return `generated-${idCount}`;
    },
    datePicker: { openDialog: jest.fn() },
    files: { shareFile: jest.fn(), pickFile: jest.fn() },
    getLocale: () => ENGLISH_LOCALE,
    haptics: { playImpact: jest.fn() },
    liveActivity: createFakeLiveActivity(),
    openSystemSettings: jest.fn(),
    purchase: { ...createEmitter(), purchaseSupport: jest.fn() },
    safetyStorage: createFakeStorage(),
    storage: createFakeStorage(),
    ...overrides,
  };
}
