import { useDeferredValue } from "react";
import { useSelector } from "react-redux";

import { selectJobStatsGetter, selectJobStatsRange } from "../../../redux/selectors/jobs";
import { useLoadedRange } from "../../runs";

/** Loads the last 12 weeks when `isEnabled`. `getJobStats` is null until they have loaded. */
export default function useJobStats(isEnabled) {
  const range = useSelector(selectJobStatsRange);
  const history = useLoadedRange(isEnabled ? range : null);
  const isAvailable = isEnabled && history.status === "loaded";
  const getJobStats = useSelector((state) => (isAvailable ? selectJobStatsGetter(state) : null));
  const renderedGetter = useDeferredValue(getJobStats);
  const isRendering = isAvailable && renderedGetter === null;
  return { history: isRendering ? { status: "loading" } : history, getJobStats: renderedGetter };
}
