import { useSelector } from "react-redux";

import { selectPeriodSummary } from "../../../redux/selectors/periods";
import { useTotalsTime } from "../../runs";

/** Returns the figures of the period that contains `date`. */
export default function usePeriodSummary(date) {
  const now = useTotalsTime();
  return useSelector((state) => selectPeriodSummary(state, date, now));
}
