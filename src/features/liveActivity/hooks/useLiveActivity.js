import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { useFormatters, useServices } from "../../../components";
import { selectCurrentBalanceMs } from "../../../redux/selectors/periods";
import { selectActiveRun } from "../../../redux/selectors/runs";
import { selectSettings, selectTargetWage } from "../../../redux/selectors/state";
import { liveActivityStartSettled } from "../../../redux/slices/session";
import { createActivityController } from "../lib/activityController";
import { createActivityState } from "../lib/activityState";

function selectActivitySource(state) {
  const run = selectActiveRun(state);
  if (!run || !selectSettings(state).liveActivityEnabled) return null;
  return {
    run,
    targetWage: selectTargetWage(state),
    periodBalanceMs: selectCurrentBalanceMs(state),
  };
}

/** The one listener that derives the live activity from the store. */
export default function useLiveActivity() {
  const { t } = useTranslation();
  const store = useStore();
  const { appState, clock, liveActivity } = useServices();
  const { formatTime } = useFormatters();
  const createState = useEffectEvent((source) =>
    createActivityState({ ...source, t, formatTime }, clock.getNow()),
  );

  useEffect(() => {
    const controller = createActivityController({
      liveActivity,
      createState: (source) => createState(source),
      onStartSettled: (outcome) => store.dispatch(liveActivityStartSettled(outcome)),
    });
    const getSource = () => selectActivitySource(store.getState());
    controller.reconcile(getSource());
    const unsubscribeStore = store.subscribe(() => controller.handleChange(getSource()));
    const unsubscribeAppState = appState.subscribe((isActive) =>
      isActive ? controller.reconcile(getSource()) : controller.sendPendingUpdate(),
    );
    return () => {
      unsubscribeStore();
      unsubscribeAppState();
      controller.dispose();
    };
  }, [store, appState, liveActivity]);
}
