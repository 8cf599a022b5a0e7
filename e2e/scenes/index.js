// A scene walks through part of the app and calls `capture(name)` at each screen, sheet and state.
import { test } from "../support/test";
import * as freshInstallScenes from "./freshInstall";
import * as periodScenes from "./periods";
import * as settingsScenes from "./settings";
import * as workScenes from "./work";

const ANIMATION_SETTLE_MS = 450;
const SCENES = { ...freshInstallScenes, ...workScenes, ...periodScenes, ...settingsScenes };

/** Declares a test per scene. `inspectState(page, name)` runs once each state has settled. */
export function declareSceneTests({ createBackup, inspectState }) {
  for (const [sceneName, playScene] of Object.entries(SCENES)) {
    test(sceneName, async ({ app, page }) => {
      async function capture(name) {
        await page.getByRole("heading").first().waitFor();
        await app.waitInPage(ANIMATION_SETTLE_MS);
        await inspectState(page, name);
      }

      const backupText = createBackup();
      if (!(sceneName in freshInstallScenes)) await app.startFromBackup(backupText);
      await playScene({ app, t: app.t, capture, backupText });
    });
  }
}
