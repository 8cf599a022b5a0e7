import { splitIntoBatches } from "../../domain/collections";
import { RECENT_RUN_LIST_COUNT } from "../../domain/recentRunLists";
import { listStoredRunDates } from "../persistence/repository";
import { selectRecentRunLists, selectRunsNear, selectStorageDates } from "../selectors/runs";
import { loadRunDates } from "./commit";
import { createCommand } from "./createCommand";

// Bounds the search for a worker who has fewer distinct run lists than Today can show.
const MAX_RECENT_DATE_COUNT = 30;
const RECENT_DATES_PER_BATCH = 5;

/** Loads and resolves the runs that can have time or their finish in `range`. */
export const loadRunsNear = createCommand(async (context, range) => {
  await loadRunDates(context, selectStorageDates(context.getState(), range));
  return selectRunsNear(context.getState(), range);
});

/** Loads the latest days with work until they hold enough distinct run lists. */
export const loadRecentRuns = createCommand(async (context) => {
  const isComplete = () =>
    selectRecentRunLists(context.getState()).length === RECENT_RUN_LIST_COUNT;
  if (isComplete()) return;
  const storedDates = await listStoredRunDates(context.services.storage);
  const recentDates = storedDates.slice(-MAX_RECENT_DATE_COUNT).reverse();
  for (const dates of splitIntoBatches(recentDates, RECENT_DATES_PER_BATCH)) {
    await loadRunDates(context, dates);
    if (isComplete()) return;
  }
});
