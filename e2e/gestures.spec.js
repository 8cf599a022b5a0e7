// What depends on real layout, focus and pointer events, which Jest does not have.
import { expect } from "@playwright/test";

import { DATA_SETS } from "./support/dataSets";
import { test } from "./support/test";

async function doubleTap(app, locator) {
  await locator.hover();
  for (const delayMs of [100, 600]) {
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.waitInPage(delayMs);
  }
}

test("the tour's spotlight surrounds the real control", async ({ app, page }) => {
  await app.tapButton("Next");
  const getCenter = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const target = await getCenter(page.getByLabel("Add job", { exact: true }));
  await expect(async () => {
    const spotlight = await getCenter(page.getByTestId("tour-spotlight"));
    expect(Math.hypot(spotlight.x - target.x, spotlight.y - target.y)).toBeLessThan(2);
  }).toPass();
});

test.describe("with sample data", () => {
  test.use({ storageState: DATA_SETS.sample.storageState });

  test("dragging a line's handle reorders the run list", async ({ app, page }) => {
    await app.tapButton("New run");
    await app.tapRow("Add: Cable harness 7");
    await app.tapRow("Add: Pump cover");
    await app.dragElement(page.getByTestId("drag-handle").first(), { x: 0, y: 80 });
    await app.tapButton("Queue");
    await expect(app.getRow("Start Pump cover × 1, +1 more")).toBeVisible();
  });

  test("a double tap that opens a sheet does not dismiss it", async ({ app }) => {
    await doubleTap(app, app.getControl("Cancel"));
    await expect(app.getControl("Cancel run")).toBeVisible();
  });

  test("a tap on the open tab scrolls it to the top", async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await app.scrollToText("Queued");
    const status = app.getText("Running");
    await expect(status).not.toBeInViewport();
    await app.openTab("today");
    await expect(status).toBeInViewport();
  });

  test("the return key moves from a job's name to its value", async ({ app }) => {
    await app.openTab("jobs");
    await app.tapButton("Add job");
    await app.getControl("Name", "textbox").press("Enter");
    await expect(app.getControl("Value per round", "textbox")).toBeFocused();
  });
});
