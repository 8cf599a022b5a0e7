import { parseBackup } from "../../src/domain/backup/parseBackup";
import {
  readAllData,
  readCollections,
  replaceAllData,
} from "../../src/redux/persistence/repository";
import { toDataSlices } from "../../src/redux/persistence/storageFormat";
import { backupStatusSlice } from "../../src/redux/slices/backupStatus";
import { createStore } from "../../src/redux/store";
import { exportBackup } from "../../src/redux/thunks/backup";
import { flushWrites, launchApp } from "../../src/redux/thunks/lifecycle";
import { createFakeServices } from "../fakes/services";
import { buildData, parseTime } from "./builders";

/** Sets the clock to `now`, and resolves services whose storage holds `buildData(data)`. */
export async function prepareDevice({
  now = "12:00",
  isFreshInstall,
  services: overrides,
  ...data
} = {}) {
  jest.useFakeTimers({ now: parseTime(now) });
  const services = createFakeServices(overrides);
  if (!isFreshInstall) {
    const slices = toDataSlices(buildData(data), backupStatusSlice.getInitialState());
    await replaceAllData(services.storage, slices);
  }
  return services;
}

/** Resolves a launched store with `runCommand(thunk)`, which also waits for the write. */
export async function launchStore(services) {
  const store = createStore(services);
  async function runCommand(thunk) {
    const result = await store.dispatch(thunk);
    await store.dispatch(flushWrites());
    return result;
  }
  await runCommand(launchApp());
  return { ...store, services, runCommand };
}

export const setUpStore = async (options) => launchStore(await prepareDevice(options));

/** Resolves all records in `storage`, with every run in `runs`. */
export const readStoredData = async (storage) =>
  readAllData(storage, await readCollections(storage));

export const exportAndParse = async (store) =>
  parseBackup((await store.dispatch(exportBackup())).text);
