import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";

// No event reports that a scroll or a tab change moved a view in the window.
const MEASURE_INTERVAL_MS = 100;
const FRAME_PADDING = 6;
const EDGE_MARGIN = 3;

const measureView = (view) =>
  new Promise((resolve) => {
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height }));
  });

function calculateFrame(target, overlay) {
  const left = target.x - overlay.x;
  const top = target.y - overlay.y;
  const x = Math.max(left - FRAME_PADDING, EDGE_MARGIN);
  const y = Math.max(top - FRAME_PADDING, EDGE_MARGIN);
  const right = Math.min(left + target.width + FRAME_PADDING, overlay.width - EDGE_MARGIN);
  const bottom = Math.min(top + target.height + FRAME_PADDING, overlay.height - EDGE_MARGIN);
  return target.width > 0 && bottom > y ? { x, y, width: right - x, height: bottom - y } : null;
}

/** Returns the padded frame of `targetView` inside the view of `overlayRef`, or null until known. */
export default function useTargetFrame(targetView, overlayRef) {
  const [frame, setFrame] = useState(null);

  useEffect(() => {
    async function updateFrame() {
      const [target, overlay] = await Promise.all(
        [targetView, overlayRef.current].map(measureView),
      );
      const nextFrame = calculateFrame(target, overlay);
      setFrame((current) => (shallowEqual(current, nextFrame) ? current : nextFrame));
    }
    updateFrame();
    const timer = setInterval(updateFrame, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetView, overlayRef]);

  return frame;
}
