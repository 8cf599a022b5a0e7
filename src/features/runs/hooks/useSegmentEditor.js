import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { showToast, useFormatters, useOpenSheet, useServices } from "../../../components";
import { calculateRunFigures } from "../../../domain/runs";
import { proposeSegment } from "../../../domain/segmentEdits";
import { MINUTE_MS } from "../../../domain/time";
import { formatSegmentRange } from "../../../helpers/runText";
import { selectTargetWage } from "../../../redux/selectors/state";
import { loadRunsNear } from "../../../redux/thunks/history";
import { deleteSegment, saveSegment } from "../../../redux/thunks/runEdits";
import SegmentSheet from "../components/SegmentSheet";

const ADDED_SEGMENT_MS = 30 * MINUTE_MS;

export default function useSegmentEditor() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { clock, createId } = useServices();
  const { formatTime } = useFormatters();
  const openSheet = useOpenSheet();

  /** Resolves a new segment for `run`, first proposed on `day`, or undefined when dismissed. */
  async function askNewSegment(run, day) {
    const now = clock.getNow();
    const runs = await dispatch(loadRunsNear(day));
    const { targetMs } = calculateRunFigures(run, selectTargetWage(getState()), now);
    const durationMs = run.segments.length === 0 && targetMs ? targetMs : ADDED_SEGMENT_MS;
    const segment = { id: createId(), ...proposeSegment({ day, runs, durationMs, now }) };
    return (await openSheet(SegmentSheet, { run, segment }))?.segment;
  }

  async function addSegment(run, day) {
    const segment = await askNewSegment(run, day);
    if (segment) await dispatch(saveSegment({ runId: run.id, segment }));
  }

  async function editSegment(run, segment) {
    const result = await openSheet(SegmentSheet, { run, segment });
    if (result?.segment) await dispatch(saveSegment({ runId: run.id, segment: result.segment }));
    if (!result?.isDeleted) return;
    await dispatch(deleteSegment({ runId: run.id, segmentId: segment.id }));
    showToast({
      title: t("segments.deletedToast"),
      message: formatSegmentRange(segment, t, formatTime),
      onUndo: () => dispatch(saveSegment({ runId: run.id, segment })),
    });
  }

  return { askNewSegment, addSegment, editSegment };
}
