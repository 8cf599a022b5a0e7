import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useSelector, useStore } from "react-redux";

import {
  Button,
  Column,
  EmptyState,
  FormScreen,
  RowGroupItem,
  SearchField,
  Section,
  Text,
  useOpenScreen,
  useServices,
} from "../../../components";
import { selectActiveJobCount, selectJob } from "../../../redux/selectors/jobs";
import { useJobSearch } from "../../jobs";
import JobPickerRow from "./JobPickerRow";
import RunLineList from "./RunLineList";
import RunListTotals from "./RunListTotals";

/** Edits the `draft` of `useRunListDraft`. `children` are the footer's buttons. */
export default function RunListForm({ title, draft, targetWage, children }) {
  const { t } = useTranslation();
  const store = useStore();
  const { createId } = useServices();
  const { addJob } = draft;
  const openScreen = useOpenScreen();
  const { jobs, query, setQuery } = useJobSearch({ isArchived: false });
  const activeJobCount = useSelector(selectActiveJobCount);
  const pickedJobIds = new Set(draft.lines.map((line) => line.jobId));
  const availableJobs = jobs.filter((job) => !pickedJobIds.has(job.id));

  async function handleNewJob() {
    const jobId = createId();
    await openScreen("JobEditor", { jobId });
    const job = selectJob(store.getState(), jobId);
    if (job) addJob(job);
  }

  const handlePick = useCallback(
    (job) => {
      addJob(job);
      setQuery("");
    },
    [addJob, setQuery],
  );

  const listProps = {
    data: availableJobs,
    ListHeaderComponent: (
      <Column gap="xs" paddingBottom="md">
        <Section title={t("builder.runList")}>
          <RunLineList draft={draft} />
        </Section>
        <Section
          title={t("builder.addJobs")}
          actionTitle={t("jobs.new")}
          onActionPress={handleNewJob}
        >
          <SearchField label={t("jobs.search")} query={query} onChange={setQuery} />
        </Section>
      </Column>
    ),
    ListEmptyComponent: (
      <Text color="textMuted" align="center">
        {query.trim() === "" ? t("builder.noJobsLeft") : t("jobs.noMatch")}
      </Text>
    ),
    renderItem: ({ item: job, index }) => (
      <RowGroupItem index={index} count={availableJobs.length}>
        <JobPickerRow job={job} onPick={handlePick} />
      </RowGroupItem>
    ),
  };
  const footer = (
    <>
      <RunListTotals lines={draft.lines} targetWage={targetWage} />
      {children}
    </>
  );

  if (activeJobCount === 0 && draft.lines.length === 0) {
    return (
      <FormScreen title={title} footer={footer}>
        <EmptyState
          icon="construct-outline"
          title={t("builder.noJobs")}
          message={t("jobs.emptyHint")}
        >
          <Button icon="add" title={t("jobs.new")} onPress={handleNewJob} />
        </EmptyState>
      </FormScreen>
    );
  }
  return <FormScreen title={title} listProps={listProps} footer={footer} />;
}
