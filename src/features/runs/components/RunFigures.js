import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { getBalanceColor, Grid, StatTile, useFormatters } from "../../../components";
import { calculateRunFigures, isFinished } from "../../../domain/runs";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import { selectRunTargetWage } from "../../../redux/selectors/periods";
import useTotalsTime from "../hooks/useTotalsTime";

export default function RunFigures({ run }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const targetWage = useSelector((state) => selectRunTargetWage(state, run));
  const now = useTotalsTime();
  const { value, loggedMs, targetMs, balanceMs } = calculateRunFigures(run, targetWage, now);
  const hasStarted = run.state !== "queued";
  return (
    <Grid columnCount={2}>
      <StatTile label={t("figures.totalValue")} value={formatMoney(value)} />
      <StatTile label={t("figures.targetTime")} value={formatDuration(targetMs)} />
      {hasStarted && <StatTile label={t("figures.loggedTime")} value={formatDuration(loggedMs)} />}
      {hasStarted && (
        <StatTile
          label={isFinished(run) ? t("figures.balance") : t("runDetail.balanceIfDone")}
          value={formatBalance(balanceMs)}
          color={getBalanceColor(balanceMs)}
        />
      )}
    </Grid>
  );
}
