import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { createShowTabAction, Grid, showToast, SubmitButton } from "../components";
import { RunListForm, useRunListDraft } from "../features/runBuilder";
import { useStartRun } from "../features/runs";
import { useTargetWageGate } from "../features/settings";
import { selectTargetWage } from "../redux/selectors/state";
import { queueRun } from "../redux/thunks/timer";

export default function NewRunScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const targetWage = useSelector(selectTargetWage);
  const startRun = useStartRun();
  const ensureTargetWage = useTargetWageGate();
  const draft = useRunListDraft();
  const showToday = () => draft.closeScreen(createShowTabAction("Today"));

  async function handleStart() {
    if (await startRun({ lines: draft.lines })) showToday();
  }

  async function handleQueue() {
    if (!(await ensureTargetWage())) return;
    await dispatch(queueRun(draft.lines));
    showToast({ title: t("builder.queuedToast") });
    showToday();
  }

  return (
    <RunListForm title={t("tabs.newRun")} draft={draft} targetWage={targetWage}>
      <Grid>
        <SubmitButton
          variant="outline"
          title={t("builder.queue")}
          isDisabled={!draft.canSave}
          onPress={handleQueue}
        />
        <SubmitButton
          icon="play"
          title={t("builder.startNow")}
          isDisabled={!draft.canSave}
          onPress={handleStart}
        />
      </Grid>
    </RunListForm>
  );
}
