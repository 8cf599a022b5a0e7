import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import {
  Column,
  FormScreen,
  IconBadge,
  ListRow,
  RowGroupItem,
  SearchField,
  Section,
  Text,
  useFormatters,
  useOpenScreen,
  useServices,
} from "../../../components";
import { selectJob } from "../../../redux/selectors/jobs";
import { useJobSearch } from "../../jobs";
import RunLineList from "./RunLineList";
import RunListTotals from "./RunListTotals";

/** Edits the `draft` of `useRunListDraft`. `children` are the footer's buttons. */
export default function RunListForm({ title, draft, targetWage, children }) {
  const { t } = useTranslation();
  const store = useStore();
  const { createId } = useServices();
  const { formatRate } = useFormatters();
  const openScreen = useOpenScreen();
  const { jobs, query, setQuery } = useJobSearch({ isArchived: false });
  const pickedJobIds = new Set(draft.lines.map((line) => line.jobId));
  const availableJobs = jobs.filter((job) => !pickedJobIds.has(job.id));

  async function handleNewJob() {
    const jobId = createId();
    await openScreen("JobEditor", { jobId });
    const job = selectJob(store.getState(), jobId);
    if (job) draft.addJob(job);
  }

  function handlePick(job) {
    draft.addJob(job);
    setQuery("");
  }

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
        <ListRow
          title={job.name}
          subtitle={t("jobs.perRound", { amount: formatRate(job.valuePerRound) })}
          trailing={<IconBadge icon="add" />}
          labelPrefix={t("builder.add")}
          onPress={() => handlePick(job)}
        />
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
