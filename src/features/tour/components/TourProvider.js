import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "react-redux";

import { createShowTabAction } from "../../../components";
import { selectSettings } from "../../../redux/selectors/state";
import { changeSettings } from "../../../redux/thunks/settings";
import { TOUR_STEPS } from "../lib/steps";
import { TourContext } from "../lib/TourContext";
import TourOverlay from "./TourOverlay";

const CLOSED_INDEX = TOUR_STEPS.length;

export default function TourProvider({ children }) {
  const navigation = useNavigation();
  const store = useStore();
  const [stepIndex, setStepIndex] = useState(() =>
    selectSettings(store.getState()).tourDone ? CLOSED_INDEX : 0,
  );
  const [targetView, setTargetView] = useState(null);
  const step = TOUR_STEPS[stepIndex];

  const showStep = useCallback(
    (index) => {
      navigation.dispatch(createShowTabAction(TOUR_STEPS[index]?.tabName ?? "Today"));
      setStepIndex(index);
      if (index === CLOSED_INDEX) store.dispatch(changeSettings({ tourDone: true }));
    },
    [navigation, store],
  );
  const tour = useMemo(
    () => ({ step, setTargetView, startTour: () => showStep(0) }),
    [step, showStep],
  );

  return (
    <TourContext value={tour}>
      <View aria-hidden={step !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {/* Mounting after the navigator also puts the overlay first in line for the back button. */}
      {step && targetView && (
        <TourOverlay
          targetView={targetView}
          stepIndex={stepIndex}
          onNext={() => showStep(stepIndex + 1)}
          onSkip={() => showStep(CLOSED_INDEX)}
        />
      )}
    </TourContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
