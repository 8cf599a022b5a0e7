import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { SubmitButton, useEditedRecord } from "../components";
import { RunListForm, useRunListDraft } from "../features/runBuilder";
import { selectRunTargetWage } from "../redux/selectors/periods";
import { selectRun } from "../redux/selectors/runs";
import { saveRunLines } from "../redux/thunks/runEdits";

export default function EditRunListScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { record: run } = useEditedRecord(route.params.runId, selectRun);
  const targetWage = useSelector((state) => selectRunTargetWage(state, run));
  const draft = useRunListDraft(run.lines);

  async function handleSave() {
    await dispatch(saveRunLines({ runId: run.id, lines: draft.lines }));
    draft.closeScreen();
  }

  return (
    <RunListForm title={t("builder.editTitle")} draft={draft} targetWage={targetWage}>
      <SubmitButton title={t("common.save")} isDisabled={!draft.canSave} onPress={handleSave} />
    </RunListForm>
  );
}
