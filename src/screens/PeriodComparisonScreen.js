import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { EmptyState, Screen, ScreenScroll, StackHeader, useFormatters } from "../components";
import { ComparisonList } from "../features/comparison";
import { selectComparedSnapshots, selectPeriod } from "../redux/selectors/periods";
import { selectToday } from "../redux/selectors/state";

export default function PeriodComparisonScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const snapshots = useSelector(selectComparedSnapshots);
  const todayDate = useSelector(selectToday).date;
  const currentPeriod = useSelector((state) => selectPeriod(state, todayDate));
  const count = snapshots.length;
  return (
    <Screen>
      <StackHeader
        title={t("comparison.title")}
        subtitle={count > 0 && t("comparison.count", { count })}
      />
      {count > 0 ? (
        <ComparisonList snapshots={snapshots} todayDate={todayDate} />
      ) : (
        <ScreenScroll>
          <EmptyState
            icon="bar-chart-outline"
            title={t("comparison.empty")}
            message={t("comparison.emptyHint", { date: formatDate(currentPeriod.end, "monthDay") })}
          />
        </ScreenScroll>
      )}
    </Screen>
  );
}
