// The faults that the dev panel switches on.
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from "../../src/redux/persistence/storageFormat";
import { getDevState } from "../devState";
import { waitForDelay } from "./waitForDelay";

const SLOW_READ_MS = 3000;

export function throwIfFlagIsSet(flagName) {
  if (getDevState()[flagName]) throw new Error(`Injected fault: ${flagName} is set`);
}

export const withStorageFaults = (storage) => ({
  ...storage,
  async getMany(keys) {
    throwIfFlagIsSet("areReadsFailing");
    if (getDevState().areReadsSlow) await waitForDelay(SLOW_READ_MS);
    const texts = await storage.getMany(keys);
    const isVersionReplaced = getDevState().isStoredDataNewer && keys.includes(SCHEMA_VERSION_KEY);
    return isVersionReplaced ? { ...texts, [SCHEMA_VERSION_KEY]: `${SCHEMA_VERSION + 1}` } : texts;
  },
  async setMany(textsByKey) {
    throwIfFlagIsSet("areWritesFailing");
    return storage.setMany(textsByKey);
  },
});
