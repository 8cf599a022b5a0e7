import { getMonday, toLocalDate } from "../../domain/dates";
import { dataLoaded } from "../actions";
import { listStoredRunDates, readCollections, readEndedRuns } from "../persistence/repository";
import { listAllEntries, toDataSlices } from "../persistence/storageFormat";
import { backupStatusSlice } from "../slices/backupStatus";
import { launchFailed } from "../slices/session";
import { commitCalendar } from "./commit";
import { createCommand } from "./createCommand";

function createInitialSlices({ now, services }) {
  const settings = {
    targetHourlyWage: null,
    periodAnchor: getMonday(toLocalDate(now)),
    currency: services.getLocale().currencySymbol,
    liveActivityEnabled: true,
    tourDone: false,
    supporter: false,
    dayStartHour: 0,
  };
  return toDataSlices(
    { settings, jobs: [], runs: [], payComponents: [], disruptions: [], closedPeriods: [] },
    backupStatusSlice.getInitialState(),
  );
}

async function readStoredSlices(storage) {
  const collections = await readCollections(storage);
  if (collections === null) return null;
  // Until a period has closed, only the runs themselves tell where the history begins.
  const dates = collections.closedPeriods.length === 0 ? await listStoredRunDates(storage) : [];
  return { ...collections, endedRuns: await readEndedRuns(storage, dates) };
}

/** Loads the stored data, or stores the defaults when there is none. A failure writes nothing. */
export const launchApp = createCommand(async (context) => {
  try {
    const storedSlices = await readStoredSlices(context.services.storage);
    const slices = storedSlices ?? createInitialSlices(context);
    await commitCalendar(context, { actions: [dataLoaded(slices)] });
    if (storedSlices === null) context.writeQueue.addEntries(listAllEntries(slices));
  } catch (error) {
    context.dispatch(launchFailed(error.reason ?? "unreadable"));
  }
});

/** Follows a change of day, clock or time zone. */
export const refreshCalendar = createCommand((context) => commitCalendar(context));

/** Resolves when all changes have been written or have failed. Retries a failed write. */
export const flushWrites =
  () =>
  (dispatch, getState, { writeQueue, enqueueCommand }) =>
    enqueueCommand(writeQueue.flush);
