import { declareScenarioTests } from "./scenarios";
import { DATA_SETS } from "./support/dataSets";
import { test } from "./support/test";

const VIEWPORTS = [
  { width: 430, height: 932 },
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = {
  light: { options: { colorScheme: "light" }, dataSet: DATA_SETS.sample },
  dark: { options: { colorScheme: "dark" }, dataSet: DATA_SETS.sample },
  swedish: { options: { locale: "sv-SE" }, dataSet: DATA_SETS.stress },
  spanish: { options: { locale: "es-ES" }, dataSet: DATA_SETS.sample },
};

for (const viewport of VIEWPORTS) {
  for (const [variantName, { options, dataSet }] of Object.entries(VARIANTS)) {
    const directoryName = `${variantName}-${viewport.width}`;
    test.describe(directoryName, () => {
      test.use({ viewport, deviceScaleFactor: 2, ...options });
      declareScenarioTests({
        dataSet,
        inspectState: (page, name) =>
          page.screenshot({ path: `screenshots/${directoryName}/${name}.png` }),
      });
    });
  }
}
