import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { selectIsRangeLoaded } from "../../../redux/selectors/runs";
import { loadRunsNear } from "../../../redux/thunks/history";

/** Loads the runs of `range`, unless it is null. `status` is "loading", "loaded" or "failed". */
export default function useLoadedRange(range) {
  const dispatch = useDispatch();
  const isLoaded = useSelector((state) => range === null || selectIsRangeLoaded(state, range));
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isLoaded && !hasFailed) dispatch(loadRunsNear(range)).catch(() => setHasFailed(true));
  }, [dispatch, range, isLoaded, hasFailed]);

  const pendingStatus = hasFailed ? "failed" : "loading";
  return { status: isLoaded ? "loaded" : pendingStatus, onRetry: () => setHasFailed(false) };
}
