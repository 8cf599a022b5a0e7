// A commit does all of its reading against a preview of the next state, then dispatches in one tick.
// So a failed read changes nothing, and records and snapshots reach storage in one transaction.
import { getDayOfInstant, getPeriodOfDate } from "../../domain/calendar";
import { findEarliestDate } from "../../domain/closing";
import { listAddedRecords, listStaleSnapshots } from "../../domain/recordChanges";
import { isEnded } from "../../domain/runs";
import { recordsChanged } from "../actions";
import { readEndedRuns } from "../persistence/repository";
import { getStorageDate, listStorageDates } from "../persistence/runIndex";
import { rootReducer } from "../rootReducer";
import { selectCalendar } from "../selectors/periods";
import { selectLoadedRecords } from "../selectors/runs";
import { selectToday } from "../selectors/state";
import { closedPeriodsChanged } from "../slices/closedPeriods";
import { endedRunsLoaded } from "../slices/endedRuns";
import { todayChanged } from "../slices/session";
import { updateSnapshots } from "./updateSnapshots";

/** Resolves the actions, none or one, that load those of `dates` that `state` lacks. */
async function createLoadActions({ services }, state, dates) {
  const unloadedDates = [...new Set(dates)].filter((date) => !state.endedRuns[date]);
  if (unloadedDates.length === 0) return [];
  return [endedRunsLoaded(await readEndedRuns(services.storage, unloadedDates))];
}

/** Resolves the actions, none or one, that bring the snapshots of `state` up to date. */
async function createSnapshotActions({ services }, state, options) {
  const readUnloadedRuns = (dates) => readEndedRuns(services.storage, dates);
  const closedPeriods = await updateSnapshots(state, { ...options, readUnloadedRuns });
  return closedPeriods === state.closedPeriods ? [] : [closedPeriodsChanged(closedPeriods)];
}

export async function loadRunDates(context, dates) {
  const actions = await createLoadActions(context, context.getState(), dates);
  for (const action of actions) context.dispatch(action);
}

/** Commits `{ before, after }` changes of runs and disruptions, with the snapshots they affect. */
export async function commitRecords(context, { runChanges = [], disruptionChanges = [] }) {
  const runVersions = runChanges.flatMap(({ before, after }) => [before, after]).filter(Boolean);
  await loadRunDates(context, runVersions.filter(isEnded).map(getStorageDate));

  const state = context.getState();
  const changes = { runChanges, disruptionChanges };
  const earliestDate = findEarliestDate(listAddedRecords(changes), selectCalendar(state));
  const recordAction = recordsChanged({ ...changes, earliestDate });
  const staleSnapshots = listStaleSnapshots(state.closedPeriods, changes);
  const todayDate = selectToday(state).date;
  const isBackdated =
    earliestDate !== null && earliestDate < (state.closedPeriods[0]?.start ?? todayDate);
  const options = { todayDate, earliestDate, staleSnapshots };
  const snapshotActions =
    isBackdated || staleSnapshots.length > 0
      ? await createSnapshotActions(context, rootReducer(state, recordAction), options)
      : [];
  for (const action of [recordAction, ...snapshotActions]) context.dispatch(action);
}

/**
 * Commits `actions`, and with them sets today, closes the elapsed periods, recomputes
 * `staleSnapshots` and loads the runs of the current period.
 */
export async function commitCalendar(context, options = {}) {
  const { actions = [], staleSnapshots = [], reportProgress } = options;
  const state = actions.reduce(rootReducer, context.getState());
  const calendar = selectCalendar(state);
  const today = getDayOfInstant(context.now, calendar);
  const snapshotActions = await createSnapshotActions(context, state, {
    todayDate: today.date,
    earliestDate: findEarliestDate(selectLoadedRecords(state), calendar),
    staleSnapshots,
    reportProgress,
  });
  const currentDates = listStorageDates(getPeriodOfDate(today.date, calendar), state.longRuns);
  const loadActions = await createLoadActions(context, state, currentDates);
  for (const action of [todayChanged(today), ...actions, ...loadActions, ...snapshotActions]) {
    context.dispatch(action);
  }
}
