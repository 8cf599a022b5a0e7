import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildQueuedRun } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { listLabels, openSetting, tapButton } from "../support/user";

const BEHIND_OVERLAY = { includeHiddenElements: true };

async function goToStep(stepNumber) {
  for (let count = 1; count < stepNumber; count += 1) await tapButton("Next");
}

test("Skip ends the tour on Today and sets tourDone", async () => {
  const app = await renderApp({ isFreshInstall: true });
  await goToStep(2);
  await tapButton("Skip");
  expect(screen.getByText("No active job")).toBeOnTheScreen();
  expect((await app.readData()).settings.tourDone).toBe(true);
});

test("on an empty app the Start step shows an example and stores nothing", async () => {
  const app = await renderApp({ isFreshInstall: true });
  const expectedTexts = app.storage.getTexts();
  await goToStep(5);
  expect(screen.getByText("Example", BEHIND_OVERLAY)).toBeOnTheScreen();
  expect(app.storage.getTexts()).toEqual(expectedTexts);
});

test("with a queued run the Start step shows no example", async () => {
  await renderApp({ settings: { tourDone: false }, runs: [buildQueuedRun()] });
  await goToStep(5);
  expect(screen.getByText("Start the timer")).toBeOnTheScreen();
  expect(screen.queryByText("Example", BEHIND_OVERLAY)).toBeNull();
});

test("Settings replays the tour from its first step", async () => {
  await renderApp();
  await openSetting("Replay tour");
  expect(screen.getByText("Step 1 of 7")).toBeOnTheScreen();
});

test("a screen reader reaches only the tour's own buttons", async () => {
  await renderApp({ isFreshInstall: true });
  expect(listLabels(/./)).toEqual(["Skip", "Next"]);
});

test("each step is announced", async () => {
  await renderApp({ isFreshInstall: true });
  await goToStep(2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Step 2 of 7\. Add your jobs\./),
  );
});
