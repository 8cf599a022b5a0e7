// The fixtures are what released versions wrote. They never change, and every version opens them.
import { parseBackup } from "../../src/domain/backup/parseBackup";
import { HOUR_MS } from "../../src/domain/time";
import { selectIsJobUsed } from "../../src/redux/selectors/jobs";
import { selectPeriodSummary } from "../../src/redux/selectors/periods";
import { exportBackup } from "../../src/redux/thunks/backup";
import { restoreData } from "../../src/redux/thunks/restore";
import { createFakeStorage } from "../fakes/storage";
import { readFixture } from "../support/fixtures";
import { setUpStore } from "../support/store";

const BACKUP = readFixture("backup-v1.json");
const device = { now: "2027-01-20 12:00", isFreshInstall: true };

async function restoreBackupFixture() {
  const store = await setUpStore(device);
  await store.runCommand(restoreData(await parseBackup(BACKUP)));
  return store;
}

function launchStorageFixture() {
  const storage = createFakeStorage(JSON.parse(readFixture("storage-v1.json")));
  return setUpStore({ ...device, services: { storage } });
}

describe.each([
  ["backup format 1", restoreBackupFixture],
  ["storage schema 1", launchStorageFixture],
])("%s", (formatName, openFixture) => {
  test("opens with every record and field", async () => {
    const { runCommand } = await openFixture();
    expect(JSON.parse((await runCommand(exportBackup())).text)).toMatchObject(JSON.parse(BACKUP));
  });

  test.each([
    ["2027-01-04", { earned: 2878.345, loggedMs: 10 * HOUR_MS, targetWage: 250 }],
    ["2027-01-18", { earned: 1610, loggedMs: 16 * HOUR_MS, targetWage: 300 }],
  ])("shows the figures of the period from %s", async (date, expectedFigures) => {
    const { getState } = await openFixture();
    expect(selectPeriodSummary(getState(), date, Date.now())).toMatchObject(expectedFigures);
  });

  test("treats the id __proto__ as ordinary text", async () => {
    const { getState } = await openFixture();
    expect(selectIsJobUsed(getState(), "__proto__")).toBe(true);
    expect(selectIsJobUsed(getState(), "constructor")).toBe(false);
  });
});
