import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Column, ListRow, RowGroup, ScreenList, SectionHeader } from "../../../components";
import { listDayRuns } from "../../../domain/dayRuns";
import { selectDay, selectPeriodTerms } from "../../../redux/selectors/periods";
import { selectRunsNear } from "../../../redux/selectors/runs";
import useLoadedRange from "../hooks/useLoadedRange";
import useTotalsTime from "../hooks/useTotalsTime";
import DayRunCard from "./DayRunCard";
import HistoryStatus from "./HistoryStatus";

function NoRuns() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow title={t("day.noRuns")} titleColor="textMuted" subtitle={t("day.noRunsHint")} />
    </RowGroup>
  );
}

/** Loads and lists the runs of `date`. `header` and `footer` scroll with them. */
export default function DayRunList({ date, header, footer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useTotalsTime();
  const day = useSelector((state) => selectDay(state, date));
  const { targetWage } = useSelector((state) => selectPeriodTerms(state, date));
  const runs = useSelector((state) => selectRunsNear(state, day));
  const history = useLoadedRange(day);
  const entries = useDeferredValue(useMemo(() => listDayRuns(day, runs, now), [day, runs, now]));
  const status = useDeferredValue(history.status);
  const isLoaded = status === "loaded";

  return (
    <ScreenList
      data={isLoaded ? entries : []}
      keyExtractor={({ run }) => run.id}
      initialNumToRender={4}
      ListHeaderComponent={
        <Column gap="xs">
          {header}
          <SectionHeader
            title={t("day.runs")}
            actionTitle={t("day.addRun")}
            onActionPress={() => navigation.navigate("AddRun", { date })}
          />
        </Column>
      }
      ListEmptyComponent={
        <Column paddingBottom="md">
          {isLoaded ? <NoRuns /> : <HistoryStatus {...history} status={status} />}
        </Column>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => <DayRunCard entry={item} targetWage={targetWage} now={now} />}
    />
  );
}
