import { useTranslation } from "react-i18next";

import { Grid, StatTile, useFormatters } from "../../../components";
import { formatDuration } from "../../../helpers/durationFormat";
import usePeriodSummary from "../hooks/usePeriodSummary";

export default function TodayTotals({ todayDate }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const day = usePeriodSummary(todayDate).days.find(({ date }) => date === todayDate);
  return (
    <Grid columnCount={2}>
      <StatTile label={t("today.earned")} value={formatMoney(day.earned)} />
      <StatTile label={t("today.logged")} value={formatDuration(day.loggedMs)} />
    </Grid>
  );
}
