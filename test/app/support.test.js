import { act, screen } from "@testing-library/react-native";

import { renderApp, runTimers, settleApp } from "../support/renderApp";
import { getButton, openTab, tapButton } from "../support/user";

const THANKS = "Thank you for your support!";

async function startPurchase() {
  const app = await renderApp();
  let resolvePurchase;
  app.purchase.purchaseSupport.mockReturnValue(
    new Promise((resolve) => {
      resolvePurchase = resolve;
    }),
  );
  await openTab("Settings");
  await tapButton("Leave a tip");
  async function answerPurchase(outcome) {
    resolvePurchase(outcome);
    await settleApp();
  }
  return { app, answerPurchase };
}

test("an unanswered purchase shows a waiting state", async () => {
  await startPurchase();
  expect(getButton("Waiting for the store…")).toBeDisabled();
});

test("a purchase shows thanks and stores nothing but supporter", async () => {
  const { app, answerPurchase } = await startPurchase();
  const data = await app.readData();
  await answerPurchase("purchased");
  expect(screen.getByText(THANKS)).toBeOnTheScreen();
  expect(await app.readData()).toEqual({
    ...data,
    settings: { ...data.settings, supporter: true },
  });
});

test.each([
  ["cancelled", /was cancelled/],
  ["failed", /didn't go through/],
])("a %s purchase shows a message and changes nothing", async (outcome, expectedMessage) => {
  const { app, answerPurchase } = await startPurchase();
  const expectedTexts = app.storage.getTexts();
  await answerPurchase(outcome);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.storage.getTexts()).toEqual(expectedTexts);
});

test("a purchase without an answer for a minute shows the timeout message", async () => {
  await startPurchase();
  await runTimers(60_000);
  expect(screen.getByText(/hasn't answered yet/)).toBeOnTheScreen();
  expect(getButton("Leave a tip")).toBeEnabled();
});

test("a success after the timeout still counts", async () => {
  const { answerPurchase } = await startPurchase();
  await runTimers(90_000);
  await answerPurchase("purchased");
  expect(screen.getByText(THANKS)).toBeOnTheScreen();
});

test("a purchase that the store reports on its own sets supporter", async () => {
  const app = await renderApp();
  await act(async () => app.purchase.emitEvent());
  await settleApp();
  expect((await app.readData()).settings.supporter).toBe(true);
});
