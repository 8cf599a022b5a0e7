import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import * as v from "valibot";

import {
  AmountField,
  Button,
  FormScreen,
  SubmitButton,
  TextField,
  useFieldSchemas,
  useFormatters,
  useScreenForm,
} from "../../../components";
import { MAX_JOB_VALUE } from "../../../domain/limits";
import { calculateTargetMs } from "../../../domain/money";
import { formatDuration } from "../../../helpers/durationFormat";
import { parseOrNull } from "../../../helpers/fieldSchemas";
import { selectTargetWage } from "../../../redux/selectors/state";
import { saveJob } from "../../../redux/thunks/jobs";
import useJobActions from "../hooks/useJobActions";
import JobStats from "./JobStats";

function useTargetHint(valuePerRound) {
  const { t } = useTranslation();
  const { formatWage } = useFormatters();
  const targetWage = useSelector(selectTargetWage);
  if (valuePerRound === null || targetWage === null) return t("jobs.valueHint");
  const target = formatDuration(calculateTargetMs(valuePerRound, targetWage));
  return t("jobs.targetHint", { target, wage: formatWage(targetWage) });
}

/** Edits `job`, or creates the job `jobId` when `job` is null. */
export default function JobForm({ jobId, job }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatAmountInput } = useFormatters();
  const { toggleArchived, requestDeletion } = useJobActions();
  const { name, note, createAmount } = useFieldSchemas();
  const valuePerRound = createAmount({ maximum: MAX_JOB_VALUE });
  const { control, handleSubmit, getNextKeyProps, closeScreen } = useScreenForm(
    v.object({ name, valuePerRound, note }),
    {
      name: job?.name ?? "",
      valuePerRound: formatAmountInput(job?.valuePerRound),
      note: job?.note ?? "",
    },
  );
  const valueText = useWatch({ control, name: "valuePerRound" });
  const targetHint = useTargetHint(parseOrNull(valuePerRound, valueText));

  const handleSave = handleSubmit(async (fields) => {
    await dispatch(saveJob({ id: jobId, ...fields }));
    closeScreen();
  });

  const handleToggleArchived = handleSubmit(async (fields) => {
    await toggleArchived({ ...job, ...fields });
    closeScreen();
  });

  async function handleDelete() {
    if (await requestDeletion(job)) closeScreen();
  }

  return (
    <FormScreen
      title={job ? t("jobs.edit") : t("jobs.new")}
      deleteAction={job && { label: t("jobs.deleteJob"), onPress: handleDelete }}
      footer={<SubmitButton title={t("jobs.save")} onPress={handleSave} />}
    >
      <TextField
        control={control}
        name="name"
        label={t("fields.name")}
        autoFocus={!job}
        {...getNextKeyProps("valuePerRound")}
      />
      <AmountField
        control={control}
        name="valuePerRound"
        label={t("jobs.value")}
        hint={targetHint}
      />
      <TextField control={control} name="note" label={t("fields.note")} multiline />
      {job && <JobStats jobId={jobId} />}
      {job && (
        <Button
          variant="surface"
          icon="archive-outline"
          title={job.archived ? t("jobs.unarchiveJob") : t("jobs.archiveJob")}
          onPress={handleToggleArchived}
        />
      )}
    </FormScreen>
  );
}
