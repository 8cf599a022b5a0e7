import { useStore } from "react-redux";

import { useOpenScreen } from "../../../components";
import { selectTargetWage } from "../../../redux/selectors/state";

/** Returns `ensureTargetWage()`, which opens the setup form if needed and resolves whether it is set. */
export default function useTargetWageGate() {
  const store = useStore();
  const openScreen = useOpenScreen();
  const hasTargetWage = () => selectTargetWage(store.getState()) !== null;

  return async () => {
    if (!hasTargetWage()) await openScreen("Setup");
    return hasTargetWage();
  };
}
