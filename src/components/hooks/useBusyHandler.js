import { useState } from "react";

import waitForPaint from "../waitForPaint";

/** Wraps `onPress` so that `isBusy` is on screen before, and for as long as, it runs. */
export default function useBusyHandler(onPress) {
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    try {
      await waitForPaint();
      await onPress();
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, handlePress };
}
