import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { splitIntoBatches } from "../domain/collections";

// A read or removal binds one SQL variable per key, and older SQLite versions allow 999.
const MAX_KEYS_PER_QUERY = 500;

/** A text store in which `setMany` is one transaction, and `getMany` gives null for a missing key. */
export function createStorage(databaseName) {
  const database = createAsyncStorage(databaseName);
  const mapBatches = (keys, query) =>
    Promise.all(splitIntoBatches(keys, MAX_KEYS_PER_QUERY).map(query));

  return {
    getAllKeys: () => database.getAllKeys(),
    setMany: (textsByKey) => database.setMany(textsByKey),
    async getMany(keys) {
      const batches = await mapBatches(keys, (batch) => database.getMany(batch));
      return Object.assign(Object.fromEntries(keys.map((key) => [key, null])), ...batches);
    },
    async removeMany(keys) {
      await mapBatches(keys, (batch) => database.removeMany(batch));
    },
  };
}
