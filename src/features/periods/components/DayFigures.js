import { useTranslation } from "react-i18next";

import { getBalanceColor, Grid, StatTile, useFormatters } from "../../../components";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import useDayFigures from "../hooks/useDayFigures";

export default function DayFigures({ date }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { earned, loggedMs, balanceMs } = useDayFigures(date);
  return (
    <Grid>
      <StatTile label={t("figures.earned")} value={formatMoney(earned)} />
      <StatTile label={t("figures.logged")} value={formatDuration(loggedMs)} />
      <StatTile
        label={t("figures.balance")}
        value={formatBalance(balanceMs)}
        color={getBalanceColor(balanceMs)}
      />
    </Grid>
  );
}
