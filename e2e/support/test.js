import { test as baseTest, expect } from "@playwright/test";

import AppDriver from "./AppDriver";
import DevPanelDriver from "./DevPanelDriver";

export const NOW = Date.parse("2027-01-13T14:42:00+01:00");

function freezeDevClock(frozenAt) {
  localStorage["piecewise-dev"] ??= JSON.stringify({ frozenAt, purchaseDelayMs: 0 });
}

/**
 * Provides `app`, whose clock is frozen at NOW, and `devPanel`. Without a `storageState` the app is
 * a fresh install. A test fails if the page logs a warning or an error other than a fault that the
 * dev panel injected, or makes a request that leaves localhost.
 */
export const test = baseTest.extend({
  async app({ page, locale, baseURL }, runTest) {
    const problems = [];
    page.on("request", (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(`Request to ${request.url()}`);
    });
    page.on("websocket", (socket) => problems.push(`WebSocket to ${socket.url()}`));
    page.on("pageerror", (error) => problems.push(error.stack));
    page.on("console", (message) => {
      if (["warning", "error"].includes(message.type())) problems.push(message.text());
    });

    await page.addInitScript(freezeDevClock, NOW);
    await page.goto("/");
    await runTest(new AppDriver(page, locale));
    expect(problems.filter((text) => !text.includes("Injected fault"))).toEqual([]);
  },

  devPanel: ({ page }, runTest) => runTest(new DevPanelDriver(page)),
});
