import { useTranslation } from "react-i18next";

import { Column, getBalanceColor, Grid, StatTile, useFormatters } from "../../../components";
import { formatBalance, formatDuration } from "../../../helpers/durationFormat";
import WageCard from "./WageCard";

export default function PeriodFigures({ summary, isElapsed }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatters();
  const { balanceMs, pacePercent, earned, loggedMs } = summary;
  return (
    <Column>
      <WageCard summary={summary} isElapsed={isElapsed} />
      <Grid columnCount={2}>
        <StatTile
          testID="period-balance"
          label={t("figures.balance")}
          value={formatBalance(balanceMs)}
          color={getBalanceColor(balanceMs)}
        />
        <StatTile
          testID="period-pace"
          label={t("figures.pace")}
          value={formatPercent(pacePercent)}
        />
        <StatTile testID="period-earned" label={t("figures.earned")} value={formatMoney(earned)} />
        <StatTile
          testID="period-logged"
          label={t("figures.loggedTime")}
          value={formatDuration(loggedMs)}
        />
      </Grid>
    </Column>
  );
}
