// A scenario operates part of the app and calls `capture(name)` at each screen, sheet and state.
import { test } from "../support/test";
import * as failureScenarios from "./failures";
import * as freshInstallScenarios from "./freshInstall";
import * as periodScenarios from "./periods";
import * as settingsScenarios from "./settings";
import * as workScenarios from "./work";

const ANIMATION_SETTLE_MS = 450;
const DATA_SCENARIOS = {
  ...workScenarios,
  ...periodScenarios,
  ...settingsScenarios,
  ...failureScenarios,
};

function declareTests(scenarios, { dataSet, inspectState }) {
  for (const [scenarioName, runScenario] of Object.entries(scenarios)) {
    test(scenarioName, async ({ app, devPanel, page }) => {
      async function capture(name) {
        await page.getByRole("heading").first().waitFor();
        await app.waitInPage(ANIMATION_SETTLE_MS);
        await inspectState(page, name);
      }
      await runScenario({ app, devPanel, dataSet, t: app.t, capture });
    });
  }
}

/**
 * Declares a test per scenario, on one of `DATA_SETS`. `inspectState(page, name)` runs once each
 * state has settled.
 */
export function declareScenarioTests(options) {
  test.describe("fresh install", () => declareTests(freshInstallScenarios, options));
  test.describe("with data", () => {
    test.use({ storageState: options.dataSet.storageState });
    declareTests(DATA_SCENARIOS, options);
  });
}
