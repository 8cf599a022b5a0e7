import { useSelector } from "react-redux";

import { selectJobStats, selectJobStatsRange } from "../../../redux/selectors/jobs";
import { useLoadedRange } from "../../runs";

/** Loads the last 12 weeks when `isEnabled`. `statsByJobId` is null until they have loaded. */
export default function useJobStats(isEnabled) {
  const range = useSelector(selectJobStatsRange);
  const history = useLoadedRange(isEnabled ? range : null);
  const isAvailable = isEnabled && history.status === "loaded";
  const statsByJobId = useSelector((state) => (isAvailable ? selectJobStats(state) : null));
  return { history, statsByJobId };
}
