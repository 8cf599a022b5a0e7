import { getDayOfInstant, getPeriodOfDate } from "../../domain/calendar";
import { findEarliestDate } from "../../domain/closing";
import { dataLoaded } from "../actions";
import { readAllData, readCollections, replaceAllData } from "../persistence/repository";
import { listStorageDates } from "../persistence/runIndex";
import { copyStorage, openSafetyCopy, removeOtherSafetyCopies } from "../persistence/safetyCopy";
import { toDataSlices } from "../persistence/storageFormat";
import StoredDataError from "../persistence/StoredDataError";
import { selectCalendar } from "../selectors/periods";
import { selectBackupStatus } from "../selectors/state";
import { todayChanged } from "../slices/session";
import { createCommand } from "./createCommand";
import { updateSnapshots } from "./updateSnapshots";

/** Closes the elapsed periods of `data`, and computes any snapshot that came without day totals. */
function closeRestoredPeriods(data, slices, todayDate) {
  return updateSnapshots(slices, {
    todayDate,
    earliestDate: findEarliestDate(data, selectCalendar(slices)),
    staleSnapshots: data.closedPeriods.filter(({ dailyJson }) => dailyJson === "[]"),
    readUnloadedRuns: () => ({}),
  });
}

function pickPeriodRuns(slices, date) {
  const dates = listStorageDates(getPeriodOfDate(date, selectCalendar(slices)), slices.longRuns);
  return Object.fromEntries(dates.map((day) => [day, slices.endedRuns[day] ?? []]));
}

async function createSafetyCopy({ services, writeQueue }, copyId, reportProgress) {
  const safetyCopy = openSafetyCopy(services.safetyStorage, copyId);
  await writeQueue.flush();
  await copyStorage(services.storage, safetyCopy, reportProgress);
  await safetyCopy.setMany(writeQueue.getPendingTexts());
}

/**
 * Replaces everything with `source.data` in one transaction, after a safety copy of what it
 * replaces. `source` comes from `parseBackup` or `readSafetyCopy`.
 */
export const restoreData = createCommand(async (context, source, reportProgress) => {
  const { dispatch, services, writeQueue, now } = context;
  const { data, exportedAt, oldestUnbackedDate = null } = source;
  const safetyCopy = { id: services.createId(), createdAt: now };
  const unclosed = toDataSlices(data, { lastBackupAt: exportedAt, oldestUnbackedDate, safetyCopy });
  const today = getDayOfInstant(now, selectCalendar(unclosed));
  const closedPeriods = await closeRestoredPeriods(data, unclosed, today.date);
  const slices = { ...unclosed, closedPeriods };

  await createSafetyCopy(context, safetyCopy.id, (fraction) => reportProgress?.(fraction / 2));
  const obsoleteKeys = await replaceAllData(services.storage, slices, (fraction) =>
    reportProgress?.((1 + fraction) / 2),
  );
  writeQueue.discardPendingEntries();
  dispatch(todayChanged(today));
  dispatch(dataLoaded({ ...slices, endedRuns: pickPeriodRuns(slices, today.date) }));

  // The restore is complete. What a failed clean-up leaves is unused, and the next one removes it.
  await Promise.allSettled([
    services.storage.removeMany(obsoleteKeys),
    removeOtherSafetyCopies(services.safetyStorage, safetyCopy.id),
  ]);
});

/** Resolves the data that the last restore replaced, as a source for `restoreData`. */
export const readSafetyCopy = createCommand(async ({ getState, services }, reportProgress) => {
  const copyId = selectBackupStatus(getState()).safetyCopy.id;
  const safetyCopy = openSafetyCopy(services.safetyStorage, copyId);
  const collections = await readCollections(safetyCopy);
  if (collections === null) throw new StoredDataError("unreadable", `copy ${copyId} has no keys`);
  const { lastBackupAt, oldestUnbackedDate } = collections.backupStatus;
  const data = await readAllData(safetyCopy, collections, reportProgress);
  return { data, exportedAt: lastBackupAt, oldestUnbackedDate };
});
