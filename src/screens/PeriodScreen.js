import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Card, CardHeading, Disclaimer, Screen, ScreenScroll } from "../components";
import {
  DayChartCard,
  DayList,
  EarnedBreakdown,
  PaydaySection,
  PeriodFigures,
  PeriodHeader,
  PeriodLinks,
  usePeriodSummary,
} from "../features/periods";
import { TourTarget } from "../features/tour";
import { selectElapsedSnapshot, selectPeriod } from "../redux/selectors/periods";
import { selectToday } from "../redux/selectors/state";

/** Shows the period of the `date` parameter, or the current one. */
export default function PeriodScreen({ navigation, route }) {
  const { t } = useTranslation();
  const todayDate = useSelector(selectToday).date;
  const date = route.params?.date < todayDate ? route.params.date : todayDate;
  const period = useSelector((state) => selectPeriod(state, date));
  const snapshot = useSelector((state) => selectElapsedSnapshot(state, date));
  const summary = usePeriodSummary(date);

  return (
    <Screen>
      <PeriodHeader
        period={period}
        todayDate={todayDate}
        onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
      />
      <ScreenScroll>
        <TourTarget name="period">
          <PeriodFigures summary={summary} isElapsed={period.end < todayDate} />
        </TourTarget>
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
      </ScreenScroll>
    </Screen>
  );
}
