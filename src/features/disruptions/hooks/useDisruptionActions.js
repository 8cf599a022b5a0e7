import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import {
  ChoiceSheet,
  showToast,
  useFormatters,
  useOpenSheet,
  useServices,
} from "../../../components";
import { findById } from "../../../domain/collections";
import { canContainDisruption } from "../../../domain/disruptions";
import { selectActiveRun } from "../../../redux/selectors/runs";
import { selectDisruptions, selectToday } from "../../../redux/selectors/state";
import { deleteDisruption, saveDisruption } from "../../../redux/thunks/disruptions";
import { useTargetWageGate } from "../../settings";

const needsTimerQuestion = (state, { id, date, minutes }, now) =>
  findById(selectDisruptions(state), id) === null &&
  date === selectToday(state).date &&
  canContainDisruption(selectActiveRun(state), minutes, now);

export default function useDisruptionActions() {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { clock } = useServices();
  const { formatMoney } = useFormatters();
  const openSheet = useOpenSheet();
  const ensureTargetWage = useTargetWageGate();

  const formatSummary = ({ minutes, amount }) =>
    `${t("disruptions.minutesShort", { minutes })} · ${formatMoney(amount)}`;

  const askTimerQuestion = ({ minutes }) =>
    openSheet(ChoiceSheet, {
      icon: "timer-outline",
      title: t("disruptions.timerTitle"),
      message: t("disruptions.timerMessage"),
      choices: [
        {
          value: true,
          icon: "cut-outline",
          title: t("disruptions.timerYes"),
          subtitle: t("disruptions.timerYesHint", { minutes }),
        },
        {
          value: false,
          icon: "play",
          title: t("disruptions.timerNo"),
          subtitle: t("disruptions.timerNoHint"),
        },
      ],
    });

  /** Resolves false when the user backs out of a question, and nothing is saved. */
  async function submitDisruption(disruption) {
    if (!(await ensureTargetWage())) return false;
    const wasTimerRunning =
      needsTimerQuestion(getState(), disruption, clock.getNow()) &&
      (await askTimerQuestion(disruption));
    if (wasTimerRunning === undefined) return false;
    await dispatch(saveDisruption({ disruption, wasTimerRunning }));
    showToast({ title: t("disruptions.savedToast"), message: formatSummary(disruption) });
    return true;
  }

  async function removeDisruption(disruption) {
    await dispatch(deleteDisruption(disruption.id));
    showToast({
      title: t("disruptions.deletedToast"),
      message: formatSummary(disruption),
      onUndo: () => dispatch(saveDisruption({ disruption })),
    });
  }

  return { submitDisruption, removeDisruption };
}
