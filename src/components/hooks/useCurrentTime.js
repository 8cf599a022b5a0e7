import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "../ServicesContext";

/**
 * Returns the clock's time, renewed at every multiple of `intervalMs` from the instant `alignedTo`.
 * It ticks only while the screen is focused and the app is in the foreground, and not at all when
 * `intervalMs` is null.
 */
export default function useCurrentTime(intervalMs, alignedTo = 0) {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null) return undefined;
      let timer;
      function updateTime() {
        clearTimeout(timer);
        if (!appState.isActive()) return;
        const time = clock.getNow();
        const sinceLastTickMs = (time - (alignedTo % intervalMs)) % intervalMs;
        setNow(time);
        timer = setTimeout(updateTime, Math.ceil(intervalMs - sinceLastTickMs));
      }
      updateTime();
      const unsubscribe = appState.subscribe(updateTime);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [clock, appState, intervalMs, alignedTo]),
  );

  return now;
}
