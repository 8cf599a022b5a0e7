import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import {
  Button,
  DateTimeField,
  FieldMessage,
  Grid,
  RowGroup,
  SheetTitle,
  ToggleRow,
  useServices,
} from "../../../components";
import { proposeStopTime, validateStopTime } from "../../../domain/forgottenTimer";
import { calculateSegmentMs, getOpenSegment } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";
import { selectTargetWage } from "../../../redux/selectors/state";
import { keepRunning } from "../../../redux/thunks/timer";
import useRunActions from "../hooks/useRunActions";

export default function StillWorkingSheet({ run, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useServices().clock.getNow();
  const targetWage = useSelector(selectTargetWage);
  const { handleTrim } = useRunActions(run);
  const [stoppedAt, setStoppedAt] = useState(() => proposeStopTime(run, targetWage, now));
  const [isDone, setIsDone] = useState(false);
  const errorCode = validateStopTime(run, stoppedAt, now);
  const duration = formatDuration(calculateSegmentMs(getOpenSegment(run), now));

  return (
    <>
      <SheetTitle
        icon="moon-outline"
        tone="warning"
        title={t("stillWorking.title")}
        message={t("stillWorking.message", { duration })}
      />
      <DateTimeField
        label={t("stillWorking.stoppedAt")}
        instant={stoppedAt}
        isInvalid={errorCode !== null}
        onChange={setStoppedAt}
      />
      <FieldMessage error={errorCode && t(`segments.errors.${errorCode}`)} />
      <RowGroup isInset>
        <ToggleRow
          title={t("stillWorking.wasDone")}
          subtitle={isDone ? t("stillWorking.willFinish") : t("stillWorking.willPause")}
          isOn={isDone}
          onChange={setIsDone}
        />
      </RowGroup>
      <Grid columnCount={2}>
        <Button
          variant="muted"
          title={t("stillWorking.keep")}
          onPress={() => dispatch(keepRunning(run.id)).then(onClose)}
        />
        <Button
          icon="cut-outline"
          title={t("stillWorking.trim")}
          isDisabled={errorCode !== null}
          onPress={() => handleTrim({ stoppedAt, isDone }).then(onClose)}
        />
      </Grid>
    </>
  );
}
