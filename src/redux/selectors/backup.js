import { countDaysBetween } from "../../domain/dates";
import { selectBackupStatus, selectToday } from "./state";

const REMINDER_DAY_COUNT = 30;

/** Tells whether there is work from more than 30 days ago that no backup holds. */
export function selectIsBackupDue(state) {
  const { oldestUnbackedDate } = selectBackupStatus(state);
  return (
    oldestUnbackedDate !== null &&
    countDaysBetween(oldestUnbackedDate, selectToday(state).date) > REMINDER_DAY_COUNT
  );
}
