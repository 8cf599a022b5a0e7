import { getPeriodOfInstant, getSnapshotPeriod, listPeriods } from "../../src/domain/calendar";
import { findEarliestDate } from "../../src/domain/closing";
import { sumBy } from "../../src/domain/collections";
import { addDays } from "../../src/domain/dates";
import { calculateLoggedMs, isFinished, isRunning } from "../../src/domain/runs";
import { createSnapshot } from "../../src/domain/snapshots";
import { containsInstant } from "../../src/domain/time";
import { selectIsJobUsed } from "../../src/redux/selectors/jobs";
import {
  selectCalendar,
  selectElapsedSnapshot,
  selectPeriodSummary,
} from "../../src/redux/selectors/periods";
import { saveDisruption } from "../../src/redux/thunks/disruptions";
import { loadRunsNear } from "../../src/redux/thunks/history";
import { refreshCalendar } from "../../src/redux/thunks/lifecycle";
import { restoreData } from "../../src/redux/thunks/restore";
import { createFakeServices } from "../fakes/services";
import { assertForActionSequences } from "../support/actionSequences";
import { buildDisruption } from "../support/builders";
import { exportAndParse, launchStore, readStoredData } from "../support/store";

/** The periods from before the first record until well after any that a clock set back has left. */
function listAllPeriods(state, data) {
  const calendar = selectCalendar(state);
  const todayDate = state.session.today.date;
  const [firstDate] = [findEarliestDate(data, calendar) ?? todayDate, todayDate].sort();
  return listPeriods(addDays(firstDate, -14), addDays(todayDate, 120), calendar);
}

/** Asserts `check({ store, state, data })` after each sequence, with `data` read from storage. */
const assertAfterSequences = (seed, check) =>
  assertForActionSequences({
    seed,
    afterSequence: async (store) =>
      check({ store, state: store.getState(), data: await readStoredData(store.services.storage) }),
  });

test("at most one run is running, and only it has an open segment", () =>
  assertForActionSequences({
    seed: 1,
    afterAction({ getState }) {
      const { runs } = getState();
      const openRuns = runs.flatMap((run) =>
        run.segments.filter(({ end }) => end === null).map(() => run),
      );
      expect(openRuns).toEqual(runs.filter(isRunning));
      expect(openRuns.length).toBeLessThanOrEqual(1);
    },
  }));

test("no duration is negative: a run's edges are in order, and end by its finish", () =>
  assertAfterSequences(2, ({ data }) => {
    for (const run of data.runs) {
      const edges = run.segments.flatMap(({ start, end }) => [start, end ?? Infinity]);
      if (isFinished(run)) edges.push(run.finishedAt);
      expect(edges).toEqual([...edges].sort((left, right) => left - right));
      expect(calculateLoggedMs(run, Date.now())).toBeGreaterThanOrEqual(0);
    }
  }));

test("the days' logged time sums to the segments' time", () =>
  assertAfterSequences(3, async ({ store, state, data }) => {
    const days = [];
    for (const period of listAllPeriods(state, data)) {
      await store.runCommand(loadRunsNear(period));
      days.push(...selectPeriodSummary(store.getState(), period.start, Date.now()).days);
    }
    expect(sumBy(days, (day) => day.loggedMs)).toBe(
      sumBy(data.runs, (run) => calculateLoggedMs(run, Date.now())),
    );
  }));

test("every instant is in exactly one period", () =>
  assertAfterSequences(4, ({ state, data }) => {
    const periods = listAllPeriods(state, data);
    const boundaryInstants = periods
      .slice(1, -1)
      .flatMap(({ startsAt, endsAt }) => [startsAt - 1, startsAt, endsAt]);
    for (const instant of boundaryInstants) {
      expect(periods.filter((period) => containsInstant(period, instant))).toEqual([
        getPeriodOfInstant(instant, selectCalendar(state)),
      ]);
    }
  }));

test("a period shows the same figures before and after closing", () =>
  assertAfterSequences(5, async ({ store }) => {
    // A period closes only once there is a record in it or before it.
    const disruption = buildDisruption({ date: store.getState().session.today.date });
    await store.runCommand(saveDisruption({ disruption }));
    const state = store.getState();
    const { start, endsAt } = getPeriodOfInstant(Date.now(), selectCalendar(state));
    const liveSummary = selectPeriodSummary(state, start, endsAt);
    jest.setSystemTime(endsAt);
    await store.runCommand(refreshCalendar());
    expect(selectElapsedSnapshot(store.getState(), start)).not.toBeNull();
    expect(liveSummary).toMatchObject(selectPeriodSummary(store.getState(), start, endsAt));
  }));

test("every stored snapshot equals one computed from all records", () =>
  assertAfterSequences(6, ({ data }) => {
    for (const snapshot of data.closedPeriods) {
      const period = getSnapshotPeriod(snapshot, data.settings.dayStartHour);
      expect(snapshot).toEqual(createSnapshot(period, data, snapshot));
    }
  }));

test("a job counts as used exactly when a stored run has a line of it", () =>
  assertAfterSequences(7, ({ state, data }) => {
    const usedJobIds = new Set(data.runs.flatMap((run) => run.lines.map((line) => line.jobId)));
    for (const job of data.jobs) {
      expect(selectIsJobUsed(state, job.id)).toBe(usedJobIds.has(job.id));
    }
  }));

test("any reachable state backs up and restores on a new phone to the same records", () =>
  assertAfterSequences(8, async ({ store, data }) => {
    const newPhone = await launchStore(createFakeServices());
    await newPhone.runCommand(restoreData(await exportAndParse(store)));
    expect(await readStoredData(newPhone.services.storage)).toEqual(data);
  }));
