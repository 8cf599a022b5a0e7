import { serializeBackup } from "../../domain/backup/serializeBackup";
import { readAllData } from "../persistence/repository";
import { backupCreated } from "../slices/backupStatus";
import { createCommand } from "./createCommand";

/** Resolves `{ text, exportedAt }` with all history, including changes whose write has failed. */
export const exportBackup = createCommand(async ({ getState, services, now }, reportProgress) => {
  const data = await readAllData(services.storage, getState(), reportProgress);
  return { text: serializeBackup(data, now), exportedAt: now };
});

export const recordBackup = createCommand(({ dispatch }, exportedAt) => {
  dispatch(backupCreated(exportedAt));
});

/** Resolves a JSON object of every stored key and its raw text, readable by this version or not. */
export const exportRawData = createCommand(async ({ services: { storage } }) =>
  JSON.stringify(await storage.getMany(await storage.getAllKeys())),
);
