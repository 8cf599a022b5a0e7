import { AppState } from "react-native";

// The state is "unknown" or null until the first native report, while the app is launching.
const isActiveState = (state) => state !== "background" && state !== "inactive";

export const appState = {
  isActive: () => isActiveState(AppState.currentState),

  /** Calls `listener(isActive)` when the app enters or leaves the foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(isActiveState(state)),
    );
    return () => subscription.remove();
  },
};
