import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  Column,
  getBalanceColor,
  Grid,
  ListRow,
  RowGroup,
  Screen,
  ScreenList,
  SectionHeader,
  StackHeader,
  StatTile,
  useFormatters,
} from "../components";
import { listDayRuns } from "../domain/dayRuns";
import { DayDisruptions } from "../features/disruptions";
import { DayRunCard, HistoryStatus, useLoadedRange, useTotalsTime } from "../features/runs";
import { getYear } from "../helpers/dateFormat";
import { formatBalance, formatDuration } from "../helpers/durationFormat";
import { selectDay, selectPeriodSummary } from "../redux/selectors/periods";
import { selectRunsNear } from "../redux/selectors/runs";
import { selectToday } from "../redux/selectors/state";

function DayFigures({ figures: { earned, loggedMs, balanceMs } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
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

export default function DayDetailScreen({ navigation, route }) {
  const { date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useTotalsTime();
  const isThisYear = getYear(useSelector(selectToday).date) === getYear(date);
  const day = useSelector((state) => selectDay(state, date));
  const summary = useSelector((state) => selectPeriodSummary(state, date, now));
  const runs = useSelector((state) => selectRunsNear(state, day));
  const history = useLoadedRange(day);
  const entries = useDeferredValue(useMemo(() => listDayRuns(day, runs, now), [day, runs, now]));
  const status = useDeferredValue(history.status);
  const isLoaded = status === "loaded";

  const header = (
    <Column gap="xs">
      <DayFigures figures={summary.days.find((figures) => figures.date === date)} />
      <SectionHeader
        title={t("day.runs")}
        actionTitle={t("day.addRun")}
        onActionPress={() => navigation.navigate("AddRun", { date })}
      />
    </Column>
  );
  const noRuns = (
    <RowGroup>
      <ListRow title={t("day.noRuns")} titleColor="textMuted" subtitle={t("day.noRunsHint")} />
    </RowGroup>
  );

  return (
    <Screen>
      <StackHeader
        title={formatDate(date, "weekdayDate")}
        subtitle={!isThisYear && getYear(date)}
      />
      <ScreenList
        data={isLoaded ? entries : []}
        keyExtractor={({ run }) => run.id}
        initialNumToRender={4}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoaded ? noRuns : <HistoryStatus {...history} status={status} />}
        ListFooterComponent={<DayDisruptions date={date} />}
        renderItem={({ item }) => (
          <DayRunCard entry={item} targetWage={summary.targetWage} now={now} />
        )}
      />
    </Screen>
  );
}
