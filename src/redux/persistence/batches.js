import { splitIntoBatches } from "../../domain/collections";

const KEYS_PER_BATCH = 100;

/** Calls `processBatch` on batches of `items`, and awaits `reportProgress(fraction)` after each. */
export async function forEachBatch(items, processBatch, reportProgress) {
  const batches = splitIntoBatches(items, KEYS_PER_BATCH);
  for (const [batchIndex, batch] of batches.entries()) {
    await processBatch(batch);
    await reportProgress?.((batchIndex + 1) / batches.length);
  }
}
