import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import {
  Column,
  FormScreen,
  RowGroupItem,
  SearchField,
  Section,
  Text,
  useOpenScreen,
  useServices,
} from "../../../components";
import { selectJob } from "../../../redux/selectors/jobs";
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
  return <FormScreen title={title} listProps={listProps} footer={footer} />;
}
