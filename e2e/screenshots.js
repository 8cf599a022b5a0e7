import { declareSceneTests } from "./scenes";
import { createSampleBackup, createStressBackup } from "./support/backups";
import { test } from "./support/test";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const VARIANTS = {
  light: { options: { colorScheme: "light" }, createBackup: createSampleBackup },
  dark: { options: { colorScheme: "dark" }, createBackup: createSampleBackup },
  swedish: { options: { locale: "sv-SE" }, createBackup: createStressBackup },
  spanish: { options: { locale: "es-ES" }, createBackup: createSampleBackup },
};

for (const viewport of VIEWPORTS) {
  for (const [variantName, { options, createBackup }] of Object.entries(VARIANTS)) {
    const directoryName = `${variantName}-${viewport.width}`;
    test.describe(directoryName, () => {
      test.use({ viewport, deviceScaleFactor: 2, ...options });
      declareSceneTests({
        createBackup,
        inspectState: (page, name) =>
          page.screenshot({ path: `screenshots/${directoryName}/${name}.png` }),
      });
    });
  }
}
