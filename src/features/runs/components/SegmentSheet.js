import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import {
  Button,
  DateTimeField,
  FieldMessage,
  Grid,
  SheetTitle,
  SubmitButton,
  useConfirmation,
  useFormatters,
  useServices,
} from "../../../components";
import { toLocalDate } from "../../../domain/dates";
import { calculateSegmentMs, getSegmentRange } from "../../../domain/runs";
import { proposeOvernightDraft, resolveSegmentEdit } from "../../../domain/segmentEdits";
import { formatDuration } from "../../../helpers/durationFormat";
import { formatRunTitle, formatSegmentRange } from "../../../helpers/runText";
import { loadRunsNear } from "../../../redux/thunks/history";

/** Edits a new or existing `segment` of `run`. Closes with `{ segment }` or `{ isDeleted }`. */
export default function SegmentSheet({ run, segment, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const now = useServices().clock.getNow();
  const { formatDate, formatTime } = useFormatters();
  const askConfirmation = useConfirmation();
  const [draft, setDraft] = useState(segment);
  const { error, segment: preview } = resolveSegmentEdit({ draft, run, nearbyRuns: [], now });
  const overnightDraft = proposeOvernightDraft({ draft, run, now });
  const isNew = !run.segments.includes(segment);
  const isOpen = segment.end === null;
  const range = error?.conflict && formatSegmentRange(error.conflict, t, formatTime);

  const confirmOverlap = (otherRun) =>
    askConfirmation({
      icon: "warning-outline",
      tone: "warning",
      title: t("segments.overlapTitle"),
      message: t("segments.overlapMessage", { title: formatRunTitle(otherRun.lines, t) }),
      confirmTitle: t("segments.saveAnyway"),
      cancelTitle: t("segments.changeTime"),
    });

  async function handleSave() {
    const nearbyRuns = await dispatch(loadRunsNear(getSegmentRange(preview, now)));
    const edit = resolveSegmentEdit({ draft, run, nearbyRuns, now });
    if (edit.overlappingRun && !(await confirmOverlap(edit.overlappingRun))) return;
    onClose({ segment: edit.segment });
  }

  const getFieldProps = (field) => ({
    instant: draft[field],
    isInvalid: error?.field === field,
    onChange: (instant) => setDraft({ ...draft, [field]: instant }),
  });

  return (
    <>
      <SheetTitle
        title={isNew ? t("segments.add") : t("segments.edit")}
        message={formatRunTitle(run.lines, t)}
      />
      <Grid columnCount={2}>
        <DateTimeField label={t("segments.start")} {...getFieldProps("start")} />
        {!isOpen && <DateTimeField label={t("segments.end")} {...getFieldProps("end")} />}
      </Grid>
      <FieldMessage
        error={error && t(`segments.errors.${error.code}`, { range })}
        hint={t("figures.loggedOf", { duration: formatDuration(calculateSegmentMs(preview, now)) })}
      />
      {overnightDraft && (
        <Button
          variant="tint"
          size="small"
          icon="moon-outline"
          title={t("segments.endNextDay", {
            date: formatDate(toLocalDate(overnightDraft.end), "monthDay"),
          })}
          onPress={() => setDraft(overnightDraft)}
        />
      )}
      <Grid columnCount={2}>
        {!isNew && !isOpen && (
          <SubmitButton
            variant="danger"
            icon="trash-outline"
            title={t("common.delete")}
            onPress={() => onClose({ isDeleted: true })}
          />
        )}
        <SubmitButton title={t("common.save")} isDisabled={error !== null} onPress={handleSave} />
      </Grid>
    </>
  );
}
