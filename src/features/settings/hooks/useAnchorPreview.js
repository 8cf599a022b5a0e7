import { useMemo } from "react";
import { useSelector } from "react-redux";

import { previewAnchorChange } from "../../../domain/calendarChanges";
import { selectCalendar } from "../../../redux/selectors/periods";
import { selectLoadedRecords } from "../../../redux/selectors/runs";
import { selectToday } from "../../../redux/selectors/state";

export default function useAnchorPreview(periodAnchor) {
  const calendar = useSelector(selectCalendar);
  const records = useSelector(selectLoadedRecords);
  const todayDate = useSelector(selectToday).date;
  return useMemo(
    () => previewAnchorChange({ calendar, periodAnchor, records, todayDate }),
    [calendar, periodAnchor, records, todayDate],
  );
}
