import { useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  Column,
  EmptyState,
  RowGroupItem,
  ScreenList,
  SearchField,
  SegmentedControl,
} from "../../../components";
import { sortBy } from "../../../domain/collections";
import { spacing } from "../../../theme";
import { HistoryStatus } from "../../runs";
import useJobSearch from "../hooks/useJobSearch";
import useJobStats from "../hooks/useJobStats";
import JobRow from "./JobRow";
import SortButton from "./SortButton";

function NoJobs({ query, isArchived }) {
  const { t } = useTranslation();
  if (query.trim() !== "") {
    return <EmptyState icon="search" title={t("jobs.noMatch")} message={t("jobs.noMatchHint")} />;
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={isArchived ? t("jobs.noArchived") : t("jobs.noActive")}
      message={isArchived ? t("jobs.noArchivedHint") : t("jobs.noActiveHint")}
    />
  );
}

export default function JobList() {
  const { t } = useTranslation();
  const [isArchived, setIsArchived] = useState(false);
  const [isByWage, setIsByWage] = useState(false);
  const { jobs, query, setQuery } = useJobSearch({ isArchived });
  const { history, getJobStats } = useJobStats(isByWage);

  const latestRows = useMemo(() => {
    const rowsByName = jobs.map((job) => ({
      job,
      hourlyWage: getJobStats?.(job.id)?.hourlyWage,
    }));
    return getJobStats ? sortBy(rowsByName, (row) => -(row.hourlyWage ?? -Infinity)) : rowsByName;
  }, [jobs, getJobStats]);
  const rows = useDeferredValue(latestRows);

  const header = (
    <Column paddingBottom="md">
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField label={t("jobs.search")} query={query} onChange={setQuery} />
        </View>
        <SortButton isByWage={isByWage} onChange={setIsByWage} />
      </View>
      <SegmentedControl
        label={t("tabs.jobs")}
        options={[
          { value: false, title: t("jobs.active") },
          { value: true, title: t("jobs.archived") },
        ]}
        value={isArchived}
        onChange={setIsArchived}
      />
      {history.status !== "loaded" && <HistoryStatus {...history} />}
    </Column>
  );

  return (
    <ScreenList
      data={rows}
      // A swipeable row is costly to mount, so searching and sorting reuse the mounted ones.
      keyExtractor={(row, index) => String(index)}
      automaticallyAdjustKeyboardInsets
      // Android does not adjust the insets, so scrolling has to uncover the last rows.
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={<NoJobs query={query} isArchived={isArchived} />}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} count={rows.length}>
          <JobRow {...item} />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  search: { flex: 1 },
});
