import { expect } from "@playwright/test";

import { declareScenarioTests } from "./scenarios";
import { DATA_SETS } from "./support/dataSets";
import { test } from "./support/test";

const AXE_PATH = require.resolve("axe-core/axe.min.js");
const MIN_TARGET_SIZE = 48;

async function listSeriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ["violations"] });
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallTargets(minimumSize) {
  const selector = "button, input, textarea, [role=tab], [role=radio], [role=switch]";
  return [...document.querySelectorAll(selector)]
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < minimumSize,
    )
    .map((element) => element.ariaLabel);
}

// The other specs and the screenshots run with full motion.
test.use({ reducedMotion: "reduce" });

declareScenarioTests({
  dataSet: DATA_SETS.sample,
  async inspectState(page, name) {
    if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE_PATH });
    expect.soft(await page.evaluate(listSeriousViolations), name).toEqual([]);
    expect.soft(await page.evaluate(listSmallTargets, MIN_TARGET_SIZE), name).toEqual([]);
  },
});
