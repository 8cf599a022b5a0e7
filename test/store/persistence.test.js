import { saveDisruption } from "../../src/redux/thunks/disruptions";
import { loadRunsNear } from "../../src/redux/thunks/history";
import { savePayComponent } from "../../src/redux/thunks/payComponents";
import { readSafetyCopy, restoreData } from "../../src/redux/thunks/restore";
import { changeSettings } from "../../src/redux/thunks/settings";
import { finishRun, pauseRun, startRun } from "../../src/redux/thunks/timer";
import {
  buildComponent,
  buildData,
  buildDisruption,
  buildJob,
  buildLine,
  buildRun,
  buildRunningRun,
  parseTime,
} from "../support/builders";
import { launchStore, readStoredData, setUpStore } from "../support/store";

const yearLongRun = buildRun({
  state: "running",
  times: [["07:00", "08:00"], ["2028-01-05 07:00"]],
});
const yearLater = { now: "2028-01-05 09:00", runs: [yearLongRun] };
const emptySource = { data: buildData(), exportedAt: 0 };

async function listWrittenKeys({ services, runCommand }, command) {
  const previousCount = services.storage.writes.length;
  await runCommand(command);
  return services.storage.writes.slice(previousCount).map(Object.keys);
}

test("Pause writes only the unfinished runs and the backup status", async () => {
  const store = await setUpStore(yearLater);
  expect(await listWrittenKeys(store, pauseRun(yearLongRun.id))).toEqual([
    ["runs", "backupStatus"],
  ]);
});

test("Finish writes the run and the snapshot that it touches in one transaction", async () => {
  const store = await setUpStore(yearLater);
  expect(await listWrittenKeys(store, finishRun(yearLongRun.id))).toEqual([
    expect.arrayContaining(["runs", "runs/2028-01-05", "closedPeriods"]),
  ]);
});

test("an invalid transition writes nothing", async () => {
  const store = await setUpStore({ runs: [buildRunningRun()] });
  expect(await listWrittenKeys(store, startRun({ lines: [buildLine()] }))).toEqual([]);
});

test("a launch with nothing to close writes nothing", async () => {
  const { services } = await setUpStore(yearLater);
  const writeCount = services.storage.writes.length;
  await launchStore(services);
  expect(services.storage.writes).toHaveLength(writeCount);
});

test("a launch loads no run of a closed period", async () => {
  const { services } = await setUpStore({ now: "2027-03-01 12:00", runs: [buildRun()] });
  const { getState } = await launchStore(services);
  expect(Object.values(getState().endedRuns).flat()).toEqual([]);
});

test("an old day finds a run that was finished a year later", async () => {
  const store = await setUpStore(yearLater);
  await store.runCommand(finishRun(yearLongRun.id));
  const { runCommand } = await launchStore(store.services);
  const runs = await runCommand(
    loadRunsNear({ startsAt: parseTime("00:00"), endsAt: parseTime("23:59") }),
  );
  expect(runs).toMatchObject([{ id: yearLongRun.id }]);
});

test("a collection above 1 MB survives a relaunch", async () => {
  const jobs = Array.from({ length: 2000 }, () => buildJob({ note: "å".repeat(500) }));
  const { getState } = await setUpStore({ jobs });
  expect(getState().jobs).toEqual(jobs);
});

test.each([
  ["wage", changeSettings({ targetHourlyWage: 500 })],
  ["anchor", changeSettings({ periodAnchor: "2027-01-11" })],
  ["components", savePayComponent({ component: buildComponent() })],
])("an elapsed period closes before a change of %s", async (description, command) => {
  const { runCommand, getState } = await setUpStore({ runs: [buildRun()] });
  jest.setSystemTime(parseTime("2027-01-18 00:01"));
  await runCommand(command);
  expect(getState().closedPeriods).toMatchObject([
    { end: "2027-01-17", targetWage: 250, earned: 1000 },
  ]);
});

test("a record before the first closed period closes with that period's wage", async () => {
  const { runCommand, getState } = await setUpStore({
    now: "2027-01-20 12:00",
    runs: [buildRun()],
  });
  await runCommand(changeSettings({ targetHourlyWage: 500 }));
  await runCommand(saveDisruption({ disruption: buildDisruption({ date: "2027-01-01" }) }));
  expect(getState().closedPeriods[0]).toMatchObject({ start: "2026-12-21", targetWage: 250 });
});

test("a restore removes the keys of the replaced runs", async () => {
  const { runCommand, services } = await setUpStore({ runs: [buildRun()] });
  await runCommand(restoreData(emptySource));
  expect(await services.storage.getAllKeys()).not.toContain("runs/2027-01-05");
});

test("a second restore removes the first safety copy", async () => {
  const { runCommand, services } = await setUpStore();
  await runCommand(restoreData(emptySource));
  await runCommand(restoreData(emptySource));
  const keys = await services.safetyStorage.getAllKeys();
  expect(keys.filter((key) => key.endsWith(":settings"))).toHaveLength(1);
});

test("a change that was never written goes to the safety copy, not into the restored data", async () => {
  const run = buildRunningRun();
  const { dispatch, runCommand, services } = await setUpStore({ runs: [run] });
  const failure = new Error("disk full");
  jest
    .spyOn(services.storage, "setMany")
    .mockRejectedValueOnce(failure)
    .mockRejectedValueOnce(failure);
  await dispatch(finishRun(run.id));
  await runCommand(restoreData(emptySource));
  expect((await readStoredData(services.storage)).runs).toEqual([]);
  expect((await runCommand(readSafetyCopy())).data.runs).toMatchObject([{ state: "finished" }]);
});
