import { createAsyncStorage } from "@react-native-async-storage/async-storage";

// A separate database, because a backup must not contain the flag and a restore must not clear it.
const DATABASE_NAME = "purchase";
const FLAG_KEY = "needsRecovery";

/** Records across launches that the store may hold an unfinished transaction. */
export function createRecoveryFlag() {
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    isSet: async () => (await storage.getItem(FLAG_KEY)) !== null,
    set: () => storage.setItem(FLAG_KEY, "true"),
    clear: () => storage.removeItem(FLAG_KEY),
  };
}
