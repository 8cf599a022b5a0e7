import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { Button } from "../components";
import { RunListForm, useRunListDraft } from "../features/runBuilder";
import { useSegmentEditor } from "../features/runs";
import { useTargetWageGate } from "../features/settings";
import { selectDay, selectPeriodTerms } from "../redux/selectors/periods";
import { addFinishedRun } from "../redux/thunks/runEdits";

/** Records finished work that was never timed. */
export default function AddRunScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const day = useSelector((state) => selectDay(state, route.params.date));
  const { targetWage } = useSelector((state) => selectPeriodTerms(state, day.date));
  const ensureTargetWage = useTargetWageGate();
  const { askNewSegment } = useSegmentEditor();
  const draft = useRunListDraft();

  async function handleContinue() {
    if (!(await ensureTargetWage())) return;
    const segment = await askNewSegment({ lines: draft.lines, segments: [] }, day);
    if (!segment) return;
    await dispatch(addFinishedRun({ lines: draft.lines, segment }));
    draft.closeScreen();
  }

  return (
    <RunListForm title={t("day.addRun")} draft={draft} targetWage={targetWage}>
      <Button
        icon="time-outline"
        title={t("builder.setTime")}
        isDisabled={!draft.canSave}
        onPress={handleContinue}
      />
    </RunListForm>
  );
}
