// Fails or interrupts each storage call of an action in turn, then relaunches.
import { parseBackup } from "../../src/domain/backup/parseBackup";
import { loadRunsNear } from "../../src/redux/thunks/history";
import { readSafetyCopy, restoreData } from "../../src/redux/thunks/restore";
import { saveSegment } from "../../src/redux/thunks/runEdits";
import { finishRun } from "../../src/redux/thunks/timer";
import { createFakeServices } from "../fakes/services";
import { createFakeStorage } from "../fakes/storage";
import { buildData, buildRun, parseTime } from "../support/builders";
import { readFixture } from "../support/fixtures";
import { launchStore, readStoredData, setUpStore } from "../support/store";

const STORAGE_METHODS = ["getAllKeys", "getMany", "setMany", "removeMany"];

const FAULTS = [
  { name: "fails", isApplied: false, isFatal: false },
  { name: "takes effect but reports failure", isApplied: true, isFatal: false },
  { name: "is interrupted before it takes effect", isApplied: false, isFatal: true },
  { name: "is interrupted after it takes effect", isApplied: true, isFatal: true },
];

const closedRun = buildRun();
const runningRun = buildRun({
  state: "running",
  times: [["2027-01-15 07:00", "2027-01-15 08:00"], ["2027-01-20 07:00"]],
});

const ACTIONS = {
  Finish: ({ dispatch }) => dispatch(finishRun(runningRun.id)),
  async "a closed-period edit"({ dispatch }) {
    await dispatch(loadRunsNear({ startsAt: closedRun.createdAt, endsAt: closedRun.finishedAt }));
    const segment = {
      ...closedRun.segments[0],
      start: parseTime("2027-01-12 07:00"),
      end: parseTime("2027-01-12 09:00"),
    };
    await dispatch(saveSegment({ runId: closedRun.id, segment }));
  },
  "a restore": async ({ dispatch }) =>
    dispatch(restoreData(await parseBackup(readFixture("backup-v1-minimal.json")))),
  "Undo restore": async ({ dispatch }) => dispatch(restoreData(await dispatch(readSafetyCopy()))),
};

/** Makes call number `faultIndex` misbehave, and every later one fail if the fault is fatal. */
function injectFault(storages, { faultIndex, isApplied, isFatal }) {
  const counter = { callCount: 0 };
  for (const storage of storages) {
    for (const methodName of STORAGE_METHODS) {
      const callOriginal = storage[methodName];
      storage[methodName] = async (argument) => {
        const callIndex = counter.callCount;
        counter.callCount += 1;
        if (callIndex === faultIndex && isApplied) await callOriginal(argument);
        if (callIndex === faultIndex || (isFatal && callIndex > faultIndex)) {
          throw new Error(`Injected fault in call ${callIndex} (${methodName})`);
        }
        return callOriginal(argument);
      };
    }
  }
  return counter;
}

/** Relaunches on a copy of both databases, and resolves all that the app can read there. */
async function readAfterRelaunch({ storage, safetyStorage }) {
  const services = createFakeServices({
    storage: createFakeStorage(storage.getTexts()),
    safetyStorage: createFakeStorage(safetyStorage.getTexts()),
  });
  const { getState, runCommand } = await launchStore(services);
  const { jobUsage, longRuns } = getState();
  return {
    data: await readStoredData(services.storage),
    jobUsage,
    longRuns,
    safetyCopy: await runCommand(readSafetyCopy()),
  };
}

async function performWithFault(performAction, fault) {
  const store = await setUpStore({ now: "2027-01-20 12:00" });
  await store.runCommand(
    restoreData({ data: buildData({ runs: [closedRun, runningRun] }), exportedAt: 0 }),
  );
  const { services } = store;
  const before = await readAfterRelaunch(services);
  const counter = injectFault([services.storage, services.safetyStorage], fault);
  await Promise.allSettled([performAction(store)]);
  await jest.runAllTimersAsync();
  return { before, after: await readAfterRelaunch(services), ...counter };
}

describe.each(Object.entries(ACTIONS))("%s", (actionName, performAction) => {
  test.each(FAULTS)("is all or nothing when any one storage call $name", async (fault) => {
    const { before, after, callCount } = await performWithFault(performAction, {
      faultIndex: Infinity,
    });
    expect(after).not.toEqual(before);

    for (let faultIndex = 0; faultIndex < callCount; faultIndex += 1) {
      const outcome = await performWithFault(performAction, { ...fault, faultIndex });
      expect([before, after]).toContainEqual(outcome.after);
    }
  });
});
