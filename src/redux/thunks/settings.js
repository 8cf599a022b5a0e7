import { withDayStartHour, withPeriodAnchor } from "../../domain/calendarChanges";
import { getPayTerms } from "../../domain/pay";
import { hasElapsed } from "../../domain/snapshots";
import { selectCalendar } from "../selectors/periods";
import { selectStorageDates } from "../selectors/runs";
import { selectToday } from "../selectors/state";
import { closedPeriodsChanged } from "../slices/closedPeriods";
import { settingsChanged } from "../slices/settings";
import { commitCalendar, loadRunDates } from "./commit";
import { createCommand } from "./createCommand";

/** Commits `action`, and gives `terms` to the snapshots that have not elapsed. */
export function commitPayTerms(context, action, terms) {
  const state = context.getState();
  const isElapsed = (snapshot) => hasElapsed(snapshot, selectToday(state).date);
  const staleSnapshots = state.closedPeriods
    .filter((snapshot) => !isElapsed(snapshot))
    .map((snapshot) => ({ ...snapshot, ...terms }));
  const actions = [action];
  if (staleSnapshots.length > 0) {
    const elapsedSnapshots = state.closedPeriods.filter(isElapsed);
    actions.push(closedPeriodsChanged([...elapsedSnapshots, ...staleSnapshots]));
  }
  return commitCalendar(context, { actions, staleSnapshots });
}

/** Changes any settings except `dayStartHour`, which has `changeDayStartHour`. */
export const changeSettings = createCommand((context, changes) => {
  const state = context.getState();
  const settings = { ...state.settings, ...changes };
  const action = settingsChanged(changes);

  if (settings.periodAnchor !== state.settings.periodAnchor) {
    const todayDate = selectToday(state).date;
    const calendar = withPeriodAnchor(selectCalendar(state), settings.periodAnchor, todayDate);
    const actions = [action, closedPeriodsChanged(calendar.closedPeriods)];
    return commitCalendar(context, { actions });
  }
  if (settings.targetHourlyWage !== state.settings.targetHourlyWage) {
    return commitPayTerms(context, action, getPayTerms(settings, state.payComponents));
  }
  return commitCalendar(context, { actions: [action] });
});

/** Moves the boundary of every day, and recomputes each closed period with its own pay terms. */
export const changeDayStartHour = createCommand(async (context, dayStartHour, reportProgress) => {
  const state = context.getState();
  const [firstSnapshot] = state.closedPeriods;
  // Work on the first day of the history can move to the period before it, which then has to close.
  if (firstSnapshot) await loadRunDates(context, selectStorageDates(state, firstSnapshot));

  const snapshots = state.closedPeriods.map((snapshot) => withDayStartHour(snapshot, dayStartHour));
  await commitCalendar(context, {
    actions: [settingsChanged({ dayStartHour }), closedPeriodsChanged(snapshots)],
    staleSnapshots: snapshots,
    reportProgress,
  });
});
