import { useTranslation } from "react-i18next";

import { Grid, StatTile, useFormatters } from "../../../components";
import { formatDuration } from "../../../helpers/durationFormat";
import useDayFigures from "../hooks/useDayFigures";

export default function TodayTotals({ todayDate }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const day = useDayFigures(todayDate);
  return (
    <Grid columnCount={2}>
      <StatTile label={t("today.earned")} value={formatMoney(day.earned)} />
      <StatTile label={t("today.logged")} value={formatDuration(day.loggedMs)} />
    </Grid>
  );
}
