import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useFormatters, useServices } from "../../../components";
import { selectPeriodSummary } from "../../../redux/selectors/periods";
import { selectDisruptions } from "../../../redux/selectors/state";
import { loadRunsNear } from "../../../redux/thunks/history";
import { createPeriodCsv } from "../lib/periodCsv";

/** Returns `exportPeriod(period)`, which opens the share sheet with the period's CSV file. */
export default function usePeriodExport() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { clock, files } = useServices();
  const { decimalSeparator } = useFormatters();

  return async (period) => {
    const runs = await dispatch(loadRunsNear(period));
    const summary = selectPeriodSummary(getState(), period.start, clock.getNow());
    const disruptions = selectDisruptions(getState());
    await files.shareFile({
      name: `piecewise-${period.start}-to-${period.end}.csv`,
      mimeType: "text/csv",
      text: createPeriodCsv({ period, summary, runs, disruptions }, { t, decimalSeparator }),
    });
  };
}
