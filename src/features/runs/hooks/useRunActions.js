import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "react-redux";

import { showToast, useConfirmation, useFormatters, useServices } from "../../../components";
import { calculateLoggedMs, calculateRunFigures, isFinished } from "../../../domain/runs";
import { formatDuration } from "../../../helpers/durationFormat";
import { formatRunBalance, formatRunTitle } from "../../../helpers/runText";
import { selectRunTargetWage } from "../../../redux/selectors/periods";
import { deleteRun, undoRunChange } from "../../../redux/thunks/runEdits";
import {
  cancelRun,
  finishRun,
  parkRun,
  pauseRun,
  reopenRun,
  trimRun,
} from "../../../redux/thunks/timer";

/** Returns the handlers that change `run`, each with its confirmation and feedback. */
export default function useRunActions(run) {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { clock, haptics } = useServices();
  const { formatMoney } = useFormatters();
  const askConfirmation = useConfirmation();

  function showFinishToast(change) {
    const targetWage = selectRunTargetWage(getState(), change.after);
    const { value, balanceMs } = calculateRunFigures(change.after, targetWage, change.changedAt);
    showToast({
      title: t("runs.finishedToast"),
      message: `${formatMoney(value)} · ${formatRunBalance(balanceMs, t)}`,
      onUndo: () => dispatch(undoRunChange(change)),
    });
  }

  async function dispatchTransition(command) {
    const change = await dispatch(command);
    if (!change) return;
    haptics.playImpact();
    if (isFinished(change.after)) showFinishToast(change);
    else AccessibilityInfo.announceForAccessibility(t(`runs.state.${change.after.state}`));
  }

  async function handleCancel() {
    const duration = formatDuration(calculateLoggedMs(run, clock.getNow()));
    const isConfirmed = await askConfirmation({
      icon: "close-circle-outline",
      tone: "danger",
      title: t("cancelRun.title"),
      message: t("cancelRun.message", { duration }),
      confirmTitle: t("cancelRun.confirm"),
      cancelTitle: t("cancelRun.keep"),
    });
    if (isConfirmed) await dispatchTransition(cancelRun(run.id));
  }

  async function dispatchWithUndo(command, title) {
    const change = await dispatch(command);
    if (!change) return;
    showToast({
      title,
      message: formatRunTitle(run.lines, t),
      onUndo: () => dispatch(undoRunChange(change)),
    });
  }

  return {
    handlePause: () => dispatchTransition(pauseRun(run.id)),
    handlePark: () => dispatchTransition(parkRun(run.id)),
    handleFinish: () => dispatchTransition(finishRun(run.id)),
    handleReopen: () => dispatchWithUndo(reopenRun(run.id), t("runs.reopenedToast")),
    handleTrim: (trim) => dispatchTransition(trimRun({ runId: run.id, ...trim })),
    handleCancel,
    handleDelete: () => dispatchWithUndo(deleteRun(run.id), t("runs.deletedToast")),
  };
}
