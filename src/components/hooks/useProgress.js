import { useState } from "react";

import waitForPaint from "../waitForPaint";

const RENDER_INTERVAL_MS = 100;

/**
 * Returns `{ progress, runWithProgress }`. `runWithProgress(label, task)` hands `task` a
 * `reportProgress(fraction)` to await, which lets the screen render during long work.
 */
export default function useProgress() {
  const [progress, setProgress] = useState(null);

  async function runWithProgress(label, task) {
    let renderedAt = -Infinity;
    async function reportProgress(fraction) {
      if (performance.now() - renderedAt < RENDER_INTERVAL_MS) return;
      setProgress({ label, fraction });
      await waitForPaint();
      renderedAt = performance.now();
    }

    try {
      await reportProgress(0);
      return await task(reportProgress);
    } finally {
      setProgress(null);
    }
  }

  return { progress, runWithProgress };
}
