import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useStore } from "react-redux";

import { ChoiceSheet, useOpenSheet, useServices } from "../../../components";
import { formatRunTitle } from "../../../helpers/runText";
import { selectRun, selectRunningRun } from "../../../redux/selectors/runs";
import { startRun } from "../../../redux/thunks/timer";
import { useTargetWageGate } from "../../settings";

/**
 * Returns `start({ runId })` or `start({ lines })`, which first asks for a missing target wage and
 * for what to do with a running run. It resolves whether the run started.
 */
export default function useStartRun() {
  const { t } = useTranslation();
  const store = useStore();
  const { haptics } = useServices();
  const openSheet = useOpenSheet();
  const ensureTargetWage = useTargetWageGate();

  const askHandover = (runningLines, nextLines) =>
    openSheet(ChoiceSheet, {
      icon: "swap-horizontal",
      title: t("handover.title"),
      message: t("handover.message", {
        running: formatRunTitle(runningLines, t),
        next: formatRunTitle(nextLines, t),
      }),
      choices: [
        {
          value: "pause",
          icon: "pause",
          title: t("handover.pause"),
          subtitle: t("handover.pauseHint"),
        },
        {
          value: "park",
          icon: "file-tray-outline",
          title: t("handover.park"),
          subtitle: t("handover.parkHint"),
        },
      ],
      cancelTitle: t("handover.keep"),
    });

  return async ({ runId, lines }) => {
    if (!(await ensureTargetWage())) return false;
    const runningRun = selectRunningRun(store.getState());
    const nextLines = lines ?? selectRun(store.getState(), runId).lines;
    const handover = runningRun && (await askHandover(runningRun.lines, nextLines));
    const hasStarted = await store.dispatch(startRun({ runId, lines, handover }));
    if (hasStarted) {
      haptics.playImpact();
      AccessibilityInfo.announceForAccessibility(t("runs.state.running"));
    }
    return hasStarted;
  };
}
