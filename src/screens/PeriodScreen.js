import { useDeferredValue, useMemo } from "react";
import { useSelector } from "react-redux";

import { Screen, ScreenScroll } from "../components";
import { PeriodDetails, PeriodFigures, PeriodHeader, usePeriodSummary } from "../features/periods";
import { TourTarget } from "../features/tour";
import { selectElapsedSnapshot, selectPeriod } from "../redux/selectors/periods";
import { selectToday } from "../redux/selectors/state";

/** Shows the period of the `date` parameter, or the current one. */
export default function PeriodScreen({ navigation, route }) {
  const todayDate = useSelector(selectToday).date;
  const date = route.params?.date < todayDate ? route.params.date : todayDate;
  const period = useSelector((state) => selectPeriod(state, date));
  const snapshot = useSelector((state) => selectElapsedSnapshot(state, date));
  const summary = usePeriodSummary(date);
  // The figures paint first. The chart and the days follow without blocking the next tap.
  const details = useDeferredValue(
    useMemo(
      () => ({ period, snapshot, summary, todayDate }),
      [period, snapshot, summary, todayDate],
    ),
    null,
  );

  return (
    <Screen>
      <PeriodHeader
        period={period}
        todayDate={todayDate}
        onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
      />
      <ScreenScroll scrollResetKey={route.params}>
        <TourTarget name="period">
          <PeriodFigures summary={summary} isElapsed={period.end < todayDate} />
        </TourTarget>
        {details && <PeriodDetails {...details} />}
      </ScreenScroll>
    </Screen>
  );
}
