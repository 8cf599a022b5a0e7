// Three months of a machinist's day shifts, up to a run that is running now.
import dayjs from "dayjs";

import { addDays, getLocalInstant, getMonday, listDates, toLocalDate } from "../src/domain/dates";
import { calculateDisruptionAmount } from "../src/domain/disruptions";
import { calculateTargetMs } from "../src/domain/money";
import { calculateTotalValue, createLineDraft, createRun } from "../src/domain/runs";
import { toFinished, toParked, toPaused, toRunning } from "../src/domain/runTransitions";
import { HOUR_MS, MINUTE_MS } from "../src/domain/time";
import { createRandom } from "./random";

const TARGET_WAGE = 28;
const DISRUPTION_RATE = 24;
const HISTORY_DAY_COUNT = 91;
const RUNNING_MS = 102 * MINUTE_MS + 18_000;
const PARKED_MS = 25 * MINUTE_MS;

const JOBS = [
  ["Gear housing A12", 12.5, "Fixture 3, deburr both sides"],
  ["Hinge bracket 40", 2.5],
  ["Valve block", 21, "Pressure test every fifth"],
  ["Motor mount", 9.8],
  ["Cable harness 7", 7],
  ["Drive shaft, long", 18.2],
  ["Pump cover", 5.6],
];
const DISRUPTION_NOTES = [
  "Waiting for material",
  "Coolant pump failed",
  "Tool change",
  "Power cut",
];

function createQueuedRun(random, jobRounds, now) {
  const lines = jobRounds.map(([job, rounds]) => ({
    id: random.nextId(),
    ...createLineDraft(job, rounds),
  }));
  return createRun({ id: random.nextId(), lines, now });
}

function createFinishedRun(random, jobs, startsAt, timePercent) {
  const pickedJobs = [...new Set([random.nextItem(jobs), random.nextItem(jobs)])].slice(
    random.nextChance(30) ? 0 : -1,
  );
  const valuePerJob = random.nextInteger(45, 75) / pickedJobs.length;
  const jobRounds = pickedJobs.map((job) => [job, Math.round(valuePerJob / job.valuePerRound)]);
  const queuedRun = createQueuedRun(random, jobRounds, startsAt);
  const targetMs = calculateTargetMs(calculateTotalValue(queuedRun.lines), TARGET_WAGE);
  const halfMs = Math.round((targetMs * (timePercent + random.nextInteger(-12, 12))) / 200);
  const run = toRunning(queuedRun, startsAt, random.nextId());
  if (random.nextChance(60)) return toFinished(run, startsAt + 2 * halfMs);

  const resumedAt = startsAt + halfMs + random.nextInteger(10, 40) * MINUTE_MS;
  return toFinished(
    toRunning(toPaused(run, startsAt + halfMs), resumedAt, random.nextId()),
    resumedAt + halfMs,
  );
}

function createShiftRuns(random, jobs, date, timePercent) {
  const runs = [];
  const shiftStart = getLocalInstant(date, 6);
  let startsAt = shiftStart + random.nextInteger(0, 10) * MINUTE_MS;
  while (startsAt < shiftStart + 7.5 * HOUR_MS) {
    runs.push(createFinishedRun(random, jobs, startsAt, timePercent));
    startsAt = runs.at(-1).finishedAt + random.nextInteger(3, 12) * MINUTE_MS;
  }
  return runs;
}

function createUnfinishedRuns(random, [housing, bracket, valve, mount], parkedFrom, now) {
  const startRun = (jobRounds, startsAt) =>
    toRunning(createQueuedRun(random, jobRounds, startsAt), startsAt, random.nextId());
  return [
    toParked(startRun([[valve, 2]], parkedFrom), parkedFrom + PARKED_MS),
    startRun(
      [
        [housing, 4],
        [bracket, 8],
      ],
      now - RUNNING_MS,
    ),
    createQueuedRun(random, [[mount, 6]], now),
  ];
}

function createDisruption(random, date) {
  const minutes = random.nextItem([15, 30, 45, 60]);
  return {
    id: random.nextId(),
    date,
    minutes,
    amount: calculateDisruptionAmount(DISRUPTION_RATE, minutes),
    hourlyRate: DISRUPTION_RATE,
    note: random.nextItem(DISRUPTION_NOTES),
  };
}

export function createSampleData(now) {
  const random = createRandom(7);
  const todayDate = toLocalDate(now);
  const firstDate = addDays(getMonday(todayDate), -HISTORY_DAY_COUNT);
  const workDates = listDates(firstDate, todayDate).filter((date) => dayjs(date).day() % 6 !== 0);
  const jobs = JOBS.map(([name, valuePerRound, note = null]) => ({
    id: random.nextId(),
    name,
    valuePerRound,
    note,
    archived: false,
    createdAt: getLocalInstant(firstDate, 5),
  }));
  const parkedFrom = now - RUNNING_MS - PARKED_MS;
  // The worker needs 108% of the target time at first, and gets quicker by the week.
  const finishedRuns = workDates
    .flatMap((date, dayIndex) => createShiftRuns(random, jobs, date, 108 - dayIndex / 5))
    .filter((run) => run.finishedAt < parkedFrom);

  return {
    settings: {
      targetHourlyWage: TARGET_WAGE,
      periodAnchor: addDays(getMonday(todayDate), -7),
      currency: "$",
      liveActivityEnabled: true,
      tourDone: true,
      supporter: false,
      dayStartHour: 0,
    },
    jobs,
    runs: [...finishedRuns, ...createUnfinishedRuns(random, jobs, parkedFrom, now)],
    payComponents: [
      {
        id: random.nextId(),
        name: "Shift supplement",
        type: "perHour",
        amount: 0.75,
        active: true,
      },
      { id: random.nextId(), name: "Travel pay", type: "perDay", amount: 4, active: true },
      { id: random.nextId(), name: "Tool allowance", type: "perPeriod", amount: 15, active: false },
    ],
    disruptions: workDates
      .filter(() => random.nextChance(18))
      .map((date) => createDisruption(random, date)),
    closedPeriods: [],
  };
}
