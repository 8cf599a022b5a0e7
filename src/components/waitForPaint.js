/** Resolves after the next frame, so that a state set before it is on screen. */
export default function waitForPaint() {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve, 0));
  });
}
