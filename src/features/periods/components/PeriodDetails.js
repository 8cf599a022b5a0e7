import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Card, CardHeading, Disclaimer } from "../../../components";
import DayChartCard from "./DayChartCard";
import DayList from "./DayList";
import EarnedBreakdown from "./EarnedBreakdown";
import PaydaySection from "./PaydaySection";
import PeriodLinks from "./PeriodLinks";

/** Everything below a period's five figures. `snapshot` is null unless the period is closed. */
function PeriodDetails({ period, snapshot, summary, todayDate }) {
  const { t } = useTranslation();
  return (
    <>
      {snapshot && <PaydaySection snapshot={snapshot} />}
      {summary.hasWork ? (
        <DayChartCard summary={summary} todayDate={todayDate} />
      ) : (
        <Card>
          <CardHeading
            icon="calendar-clear-outline"
            title={t("period.empty")}
            message={t("period.emptyHint")}
          />
        </Card>
      )}
      <PeriodLinks period={period} canExport={summary.hasWork || summary.earned !== 0} />
      <Disclaimer />
      <EarnedBreakdown summary={summary} snapshot={snapshot} />
      <DayList days={summary.days} todayDate={todayDate} />
    </>
  );
}

export default memo(PeriodDetails);
