// A safety copy is a key-by-key copy of the main storage, kept in a second database under a prefix
// of its own. A restore commits the copy's id with the restored data, so an interrupted restore
// leaves the previous copy in force.
import { forEachBatch } from "./batches";

const toPrefix = (copyId) => `${copyId}:`;

const mapKeys = (object, mapKey) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [mapKey(key), value]));

/** Returns a storage that holds only the copy `copyId`. */
export function openSafetyCopy(safetyStorage, copyId) {
  const prefix = toPrefix(copyId);
  const addPrefix = (key) => prefix + key;
  const removePrefix = (key) => key.slice(prefix.length);
  return {
    getAllKeys: async () =>
      (await safetyStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    getMany: async (keys) =>
      mapKeys(await safetyStorage.getMany(keys.map(addPrefix)), removePrefix),
    setMany: (texts) => safetyStorage.setMany(mapKeys(texts, addPrefix)),
  };
}

/** Copies raw texts, so data that this version cannot read is preserved too. */
export async function copyStorage(source, target, reportProgress) {
  const copyBatch = async (keys) => target.setMany(await source.getMany(keys));
  await forEachBatch(await source.getAllKeys(), copyBatch, reportProgress);
}

export async function removeOtherSafetyCopies(safetyStorage, copyId) {
  const keys = await safetyStorage.getAllKeys();
  await safetyStorage.removeMany(keys.filter((key) => !key.startsWith(toPrefix(copyId))));
}
