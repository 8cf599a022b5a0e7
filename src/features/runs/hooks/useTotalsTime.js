import { useSelector } from "react-redux";

import { useCurrentTime } from "../../../components";
import { getOpenSegment } from "../../../domain/runs";
import { SECOND_MS } from "../../../domain/time";
import { selectRunningRun } from "../../../redux/selectors/runs";

// An h:mm figure rounds to the nearest minute, so it changes on the half minute.
export const TOTALS_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the `now` for figures shown as h:mm. It ticks only while a run is running. */
export default function useTotalsTime() {
  const runningRun = useSelector(selectRunningRun);
  const startedAt = runningRun ? getOpenSegment(runningRun).start : 0;
  return useCurrentTime(runningRun ? TOTALS_INTERVAL_MS : null, startedAt);
}
