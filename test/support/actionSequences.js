// Random sequences of what a user, the clock and travel can do to the real store.
import * as fc from "fast-check";

import { addDays } from "../../src/domain/dates";
import { resolveFinishTime } from "../../src/domain/runEdits";
import { createLineDraft } from "../../src/domain/runs";
import { resolveSegmentEdit } from "../../src/domain/segmentEdits";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/domain/time";
import { selectActiveRun, selectLoadedRecords } from "../../src/redux/selectors/runs";
import { savePaidAmount } from "../../src/redux/thunks/closedPeriods";
import { deleteDisruption, saveDisruption } from "../../src/redux/thunks/disruptions";
import { loadRunsNear } from "../../src/redux/thunks/history";
import { deleteJob, saveJob } from "../../src/redux/thunks/jobs";
import { refreshCalendar } from "../../src/redux/thunks/lifecycle";
import { savePayComponent } from "../../src/redux/thunks/payComponents";
import * as edits from "../../src/redux/thunks/runEdits";
import { changeDayStartHour, changeSettings } from "../../src/redux/thunks/settings";
import * as timer from "../../src/redux/thunks/timer";
import { buildComponent, buildDisruption, HOUSING } from "./builders";
import { launchStore, setUpStore } from "./store";

const TIME_ZONES = ["Europe/Stockholm", "America/Santiago", "Asia/Kathmandu", "Pacific/Auckland"];

/** The arguments of an action, all derived from the random `size` (1 to 1000) and the state. */
function createActionInput({ getState, services }, size) {
  const state = getState();
  const pickItem = (items) => items[size % items.length];
  const job = pickItem(state.jobs) ?? HOUSING;
  const start = Date.now() - size * HOUR_MS;
  return {
    state,
    size,
    pickItem,
    job,
    activeRunId: selectActiveRun(state)?.id,
    run: pickItem(selectLoadedRecords(state).runs.filter((run) => run.state !== "cancelled")),
    lines: [{ id: services.createId(), ...createLineDraft(job, 1 + (size % 9)) }],
    segment: { id: services.createId(), start, end: start + Math.ceil(size / 2) * MINUTE_MS },
    snapshot: pickItem(state.closedPeriods),
    pastDate: addDays(state.session.today.date, -(size % 40)),
  };
}

function createSegmentEdit(run, draft) {
  const { segment, error } = resolveSegmentEdit({ draft, run, nearbyRuns: [], now: Date.now() });
  return !error && edits.saveSegment({ runId: run.id, segment });
}

function createFinishEdit(run, pickedAt) {
  const { finishedAt, errorCode } = resolveFinishTime(run, pickedAt, Date.now());
  return !errorCode && edits.saveFinishTime({ runId: run.id, finishedAt });
}

function shiftClock(offsetMs) {
  jest.setSystemTime(Date.now() + offsetMs);
  return refreshCalendar();
}

// Each returns a command, or nothing when the screens would not offer the action.
const ACTIONS = {
  start: ({ lines, pickItem }) =>
    timer.startRun({ lines, handover: pickItem(["pause", "park", null]) }),
  resume: ({ run }) => timer.startRun({ runId: run?.id, handover: "pause" }),
  queue: ({ lines }) => timer.queueRun(lines),
  pause: ({ activeRunId }) => timer.pauseRun(activeRunId),
  park: ({ activeRunId }) => timer.parkRun(activeRunId),
  finish: ({ activeRunId, run }) => timer.finishRun(activeRunId ?? run?.id),
  cancel: ({ run }) => timer.cancelRun(run?.id),
  keep: ({ activeRunId }) => timer.keepRunning(activeRunId),
  trim: ({ activeRunId: runId, size }) =>
    timer.trimRun({ runId, stoppedAt: Date.now() - size * MINUTE_MS, isDone: size % 2 === 0 }),
  reopen: ({ run }) => timer.reopenRun(run?.id),
  deleteRun: ({ run }) => edits.deleteRun(run?.id),
  addRun: ({ lines, segment }) => edits.addFinishedRun({ lines, segment }),
  editLines: ({ run, lines }) => edits.saveRunLines({ runId: run?.id, lines }),
  editFinish: ({ run, size }) => run && createFinishEdit(run, Date.now() - size * MINUTE_MS),
  addSegment: ({ run, segment }) => run && createSegmentEdit(run, segment),
  editSegment: ({ run, size }) => {
    const segment = run?.segments.at(-1);
    return (
      segment && createSegmentEdit(run, { ...segment, start: segment.start - size * MINUTE_MS })
    );
  },
  deleteSegment: ({ run }) =>
    edits.deleteSegment({ runId: run?.id, segmentId: run?.segments[0]?.id }),
  addDisruption: ({ pastDate: date, size }) =>
    saveDisruption({
      disruption: buildDisruption({ date, amount: size / 3, hourlyRate: size }),
      wasTimerRunning: true,
    }),
  deleteDisruption: ({ state, pickItem }) => deleteDisruption(pickItem(state.disruptions)?.id),
  saveJob: ({ size }) =>
    saveJob({ id: `job-${size % 3}`, name: "__proto__", valuePerRound: size / 8 }),
  deleteJob: ({ job }) => deleteJob(job.id),
  addComponent: ({ size, pickItem, snapshot }) =>
    savePayComponent({
      component: buildComponent({
        type: pickItem(["perHour", "perDay", "perPeriod"]),
        amount: size / 10,
      }),
      periodStart: size % 4 === 0 ? snapshot?.start : undefined,
    }),
  enterPayslip: ({ snapshot, size }) =>
    snapshot && savePaidAmount({ periodStart: snapshot.start, paidAmount: size }),
  changeWage: ({ size }) => changeSettings({ targetHourlyWage: size }),
  changeAnchor: ({ pastDate }) => changeSettings({ periodAnchor: pastDate }),
  changeDayStart: ({ size }) => changeDayStartHour(size % 13),
  openHistory: ({ snapshot }) => snapshot && loadRunsNear(snapshot),
  waitHours: ({ size }) => shiftClock(size * MINUTE_MS),
  waitDays: ({ size }) => shiftClock((size % 25) * DAY_MS),
  setClockBack: ({ size }) => shiftClock(-size * size * 2000),
};

// `runSequence` itself performs undo and travel. A repeated name is drawn more often.
const ACTION_NAMES = [...Object.keys(ACTIONS), "undo", "travel", "start", "finish", "waitDays"];

const actionSequence = fc.array(
  fc.tuple(fc.constantFrom(...ACTION_NAMES), fc.integer({ min: 1, max: 1000 })),
  { minLength: 1, maxLength: 50, size: "max" },
);

async function runSequence(actions, afterAction) {
  setTimeZone();
  let store = await setUpStore();
  let lastChange = null;
  for (const [name, size] of actions) {
    jest.setSystemTime(Date.now() + size * 1237);
    if (name === "travel") {
      setTimeZone(TIME_ZONES[size % TIME_ZONES.length]);
      store = await launchStore(store.services);
    }
    const command =
      name === "undo"
        ? lastChange && edits.undoRunChange(lastChange)
        : ACTIONS[name]?.(createActionInput(store, size));
    const result = await store.runCommand(command || refreshCalendar());
    if (["finish", "deleteRun", "reopen", "undo", "travel"].includes(name)) lastChange = result;
    afterAction?.(store);
  }
  return store;
}

/** Runs `afterAction(store)` after each action, and `afterSequence(store)` after each sequence. */
export const assertForActionSequences = ({ seed, afterAction, afterSequence }) =>
  fc.assert(
    fc.asyncProperty(actionSequence, async (actions) => {
      const store = await runSequence(actions, afterAction);
      await afterSequence?.(store);
    }),
    { seed, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 15) },
  );
