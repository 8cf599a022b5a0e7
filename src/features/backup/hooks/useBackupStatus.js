import { useSelector } from "react-redux";

import { useFormatters } from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import { selectIsBackupDue } from "../../../redux/selectors/backup";
import { selectBackupStatus, selectToday } from "../../../redux/selectors/state";

/** Returns `isDue`, and the formatted `date` of the last backup (null without one). */
export default function useBackupStatus() {
  const { formatNearDate } = useFormatters();
  const { lastBackupAt } = useSelector(selectBackupStatus);
  const todayDate = useSelector(selectToday).date;
  const isDue = useSelector(selectIsBackupDue);
  if (lastBackupAt === null) return { isDue, date: null };
  return { isDue, date: formatNearDate(toLocalDate(lastBackupAt), todayDate, "monthDay") };
}
