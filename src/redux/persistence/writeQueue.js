import { createSerialQueue } from "../../helpers/serialQueue";
import { serializeEntries } from "./valueParts";

/**
 * Writes changed keys one transaction at a time. Entries added in the same tick share a
 * transaction, and those of a failed one join the next, so storage always holds a whole state.
 */
export function createWriteQueue(storage, onSettled) {
  const enqueue = createSerialQueue();
  let pendingEntries = new Map();

  async function writePendingEntries() {
    if (pendingEntries.size === 0) return;
    const entries = pendingEntries;
    pendingEntries = new Map();
    try {
      await storage.setMany(serializeEntries(entries));
    } catch {
      pendingEntries = new Map([...entries, ...pendingEntries]);
      onSettled(false);
      return;
    }
    onSettled(true);
  }

  let scheduledWrite = null;

  /** Resolves when everything added so far has been written or has failed. */
  function flush() {
    scheduledWrite ??= enqueue(() => {
      scheduledWrite = null;
      return writePendingEntries();
    });
    return scheduledWrite;
  }

  return {
    flush,
    addEntries(entries) {
      for (const [key, value] of entries) pendingEntries.set(key, value);
      flush();
    },
    getPendingTexts: () => serializeEntries(pendingEntries),
    discardPendingEntries: () => pendingEntries.clear(),
  };
}
