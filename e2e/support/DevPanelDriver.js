import { expect } from "@playwright/test";

const WIDE_VIEWPORT_WIDTH = 1000;

/** Operates the dev panel, which shows only while the window is wide. */
export default class DevPanelDriver {
  constructor(page) {
    this.page = page;
    this.panel = page.getByRole("complementary");
  }

  async runInWideWindow(operate) {
    const viewport = this.page.viewportSize();
    await this.page.setViewportSize({ ...viewport, width: WIDE_VIEWPORT_WIDTH });
    await operate();
    await this.page.setViewportSize(viewport);
    await expect(this.panel).toHaveCount(0);
  }

  tapControl(label) {
    return this.runInWideWindow(() => this.panel.getByText(label, { exact: true }).click());
  }

  setPurchase({ outcome, delayMs }) {
    return this.runInWideWindow(async () => {
      await this.panel.getByLabel("Outcome").selectOption(outcome);
      await this.panel.getByLabel("Delay").selectOption(String(delayMs));
    });
  }

  resetToFreshInstall() {
    return this.runInWideWindow(async () => {
      await this.panel.getByText("Reset to a fresh install").click();
      await this.page.getByTestId("tour-skip").waitFor();
    });
  }
}
