import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { Button, DateTimeField, FieldMessage, SheetTitle, useServices } from "../../../components";
import { resolveFinishTime } from "../../../domain/runEdits";
import { saveFinishTime } from "../../../redux/thunks/runEdits";

export default function FinishTimeSheet({ run, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useServices().clock.getNow();
  const [pickedAt, setPickedAt] = useState(run.finishedAt);
  const { finishedAt, errorCode } = resolveFinishTime(run, pickedAt, now);
  return (
    <>
      <SheetTitle title={t("runDetail.editFinish")} message={t("runDetail.finishHint")} />
      <DateTimeField
        label={t("runs.state.finished")}
        instant={pickedAt}
        isInvalid={errorCode !== null}
        onChange={setPickedAt}
      />
      <FieldMessage error={errorCode && t(`segments.errors.${errorCode}`)} />
      <Button
        title={t("common.save")}
        isDisabled={errorCode !== null}
        onPress={() => dispatch(saveFinishTime({ runId: run.id, finishedAt })).then(onClose)}
      />
    </>
  );
}
