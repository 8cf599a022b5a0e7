import { useEffect } from "react";
import { useStore } from "react-redux";

import { useServices } from "../../../components";
import { containsInstant, MINUTE_MS } from "../../../domain/time";
import { selectToday } from "../../../redux/selectors/state";
import { refreshCalendar } from "../../../redux/thunks/lifecycle";

/** Moves to the new day, closing elapsed periods, on foreground and when the day ends. */
export default function useDayChange() {
  const store = useStore();
  const { appState, clock } = useServices();

  useEffect(() => {
    let timer;
    // Days begin on a whole minute. Checking each one also follows a clock that was set.
    function checkDay() {
      clearTimeout(timer);
      if (!appState.isActive()) return;
      const now = clock.getNow();
      timer = setTimeout(checkDay, MINUTE_MS - (now % MINUTE_MS));
      if (containsInstant(selectToday(store.getState()), now)) return;
      // After a failed read, the next check and every user action try again.
      store.dispatch(refreshCalendar()).catch(() => {});
    }
    checkDay();
    const unsubscribe = appState.subscribe(checkDay);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, appState, clock]);
}
