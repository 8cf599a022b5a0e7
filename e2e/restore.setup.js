import { restoreOnFreshInstall } from "./support/backupActions";
import { DATA_SETS } from "./support/dataSets";
import { test } from "./support/test";

for (const [name, { createBackupText, storageState }] of Object.entries(DATA_SETS)) {
  test(`the ${name} backup restores`, async ({ app, context }) => {
    await restoreOnFreshInstall(app, createBackupText());
    await context.storageState({ path: storageState, indexedDB: true });
  });
}
