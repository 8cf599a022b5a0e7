import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useOpenSheet } from "../../../components";
import { isTimerForgotten } from "../../../domain/forgottenTimer";
import { useTour } from "../../tour";
import useTotalsTime from "../hooks/useTotalsTime";
import StillWorkingSheet from "./StillWorkingSheet";

/** Opens "Still working?" when it is due, and again on each return to the screen until answered. */
export default function ForgottenTimerPrompt({ run }) {
  const openSheet = useOpenSheet();
  const isFocused = useIsFocused();
  const { step: tourStep } = useTour();
  const now = useTotalsTime();
  const isDue = isFocused && !tourStep && isTimerForgotten(run, now);
  const openPrompt = useEffectEvent(() => openSheet(StillWorkingSheet, { run }));

  useEffect(() => {
    if (isDue) openPrompt();
  }, [isDue]);

  return null;
}
