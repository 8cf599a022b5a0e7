import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { ListRow, useFormatters } from "../../../components";
import { calculateTargetMs } from "../../../domain/money";
import { calculateTotalValue } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";
import { formatRunTitle } from "../../../helpers/runText";
import { selectTargetWage } from "../../../redux/selectors/state";

/** A row that names `lines` with their value and target time, and any time logged so far. */
export default function RunListRow({ lines, loggedMs = 0, ...rowProps }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const targetWage = useSelector(selectTargetWage);
  const value = calculateTotalValue(lines);
  const target = formatDuration(calculateTargetMs(value, targetWage));
  const progress =
    loggedMs > 0
      ? t("runs.progress", { logged: formatDuration(loggedMs), target })
      : t("figures.targetOf", { target });
  return (
    <ListRow
      title={formatRunTitle(lines, t)}
      subtitle={`${progress} · ${formatMoney(value)}`}
      {...rowProps}
    />
  );
}
