import { expect } from "@playwright/test";

import { createI18n } from "../../src/locales";

const DRAG_PAUSE_MS = 200;

// Just above the limits within which the app takes two taps for one double tap.
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 30;

/** Operates the preview as a user would: by role and label. */
export default class AppDriver {
  constructor(page, languageTag) {
    this.page = page;
    this.t = createI18n([languageTag.slice(0, 2)]).t;
    this.lastTapPoint = { x: NaN, y: NaN };
  }

  /** `name` is the whole label, or a pattern. */
  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Returns the first button whose label contains `text`. */
  getRow(text) {
    return this.page.getByRole("button", { name: text }).first();
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async tapElement(locator) {
    await locator.waitFor();
    await this.waitForSheet();
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const point = { x: x + width / 2, y: y + height / 2 };
    const distance = Math.hypot(point.x - this.lastTapPoint.x, point.y - this.lastTapPoint.y);
    if (distance < DOUBLE_TAP_RADIUS) await this.waitInPage(DOUBLE_TAP_INTERVAL_MS);
    this.lastTapPoint = point;
    await locator.click();
  }

  /** Scrolling to a control of a sheet that is still sliding in would displace the sheet. */
  async waitForSheet() {
    const sheet = this.page.getByTestId("sheet").last();
    if (await sheet.isVisible()) await this.waitInPage(DOUBLE_TAP_INTERVAL_MS);
  }

  /** Waits on the page's own timers, which keeps their order on a busy machine. */
  waitInPage(delayMs) {
    return this.page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), delayMs);
  }

  tapButton(name) {
    return this.tapElement(this.getControl(name));
  }

  tapRow(text) {
    return this.tapElement(this.getRow(text));
  }

  selectOption(name) {
    return this.tapElement(this.getControl(name, "radio"));
  }

  tapTestId(testId) {
    return this.tapElement(this.page.getByTestId(testId));
  }

  openTab(name) {
    return this.tapTestId(`tab-${name}`);
  }

  /** Centres `text` in its scroll view, as far as the content allows. */
  scrollToText(text) {
    return this.getText(text).evaluate((element) => element.scrollIntoView({ block: "center" }));
  }

  async dragElement(locator, offset) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await this.page.mouse.down();
    await this.waitInPage(DRAG_PAUSE_MS);
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 12 });
    await this.waitInPage(DRAG_PAUSE_MS);
    await this.page.mouse.up();
  }

  fillField(label, text) {
    return this.getControl(label, "textbox").fill(text);
  }

  /** Opens the picker of the button labelled `label`, and enters a date or a time. */
  async pickValue(label, text) {
    await this.tapRow(label);
    await this.waitForSheet();
    await this.page.locator(".date-picker").last().fill(text);
    await this.tapButton(this.t("common.done"));
    await expect(this.page.locator(".date-picker")).toHaveCount(0);
  }

  async dismissSheet() {
    await this.waitInPage(DOUBLE_TAP_INTERVAL_MS);
    await this.page.mouse.click(this.page.viewportSize().width / 2, 4);
    await expect(this.page.getByTestId("sheet")).toHaveCount(0);
  }

  async relaunch() {
    // Lets the write of the last action reach IndexedDB.
    await this.waitInPage(DOUBLE_TAP_INTERVAL_MS);
    await this.page.reload();
  }
}
