// Unless a test says otherwise: target wage 250, periods from 2027-01-04, one job worth 500.
import { calculateTotalValue, createLineDraft } from "../../src/domain/runs";

const DEFAULT_DATE = "2027-01-05";

let idCount = 0;

function createId(prefix) {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Parses a local "YYYY-MM-DD HH:mm[:ss]", or a time alone on 2027-01-05. */
export const parseTime = (text) =>
  Date.parse(text.includes(" ") ? text.replace(" ", "T") : `${DEFAULT_DATE}T${text}`);

export const buildJob = (fields) => ({
  id: createId("job"),
  name: "Housing",
  valuePerRound: 500,
  note: null,
  archived: false,
  createdAt: Date.parse("2026-01-01"),
  ...fields,
});

export const HOUSING = buildJob();
export const BRACKET = buildJob({ name: "Bracket", valuePerRound: 125 });

export const buildLine = (job = HOUSING, rounds = 2) => ({
  id: createId("line"),
  ...createLineDraft(job, rounds),
});

export const buildSegment = (start, end) => ({
  id: createId("segment"),
  start: parseTime(start),
  end: end ? parseTime(end) : null,
});

/** `times` holds a `[start, end]` pair per segment. The default is 1,000 earned in 3 hours. */
export function buildRun({
  state = "finished",
  lines = [buildLine()],
  times = [["07:00", "10:00"]],
  ...fields
} = {}) {
  const segments = times.map(([start, end]) => buildSegment(start, end));
  const isFinished = state === "finished";
  return {
    id: createId("run"),
    state,
    createdAt: segments[0]?.start ?? parseTime("07:00"),
    finishedAt: isFinished ? segments.at(-1)?.end : null,
    totalValue: isFinished ? calculateTotalValue(lines) : null,
    lines,
    segments,
    ...fields,
  };
}

export const buildRunningRun = (start = "07:00", fields = {}) =>
  buildRun({ state: "running", times: [[start]], ...fields });

export const buildQueuedRun = (lines = [buildLine(BRACKET, 1)]) =>
  buildRun({ state: "queued", times: [], lines });

export const buildComponent = (fields) => ({
  id: createId("component"),
  name: "Shift supplement",
  type: "perHour",
  amount: 20,
  active: true,
  ...fields,
});

export const buildDisruption = (fields) => ({
  id: createId("disruption"),
  date: DEFAULT_DATE,
  minutes: 60,
  amount: 200,
  note: "Power cut",
  ...fields,
});

export const buildData = ({ settings, ...collections } = {}) => ({
  settings: {
    targetHourlyWage: 250,
    periodAnchor: "2027-01-04",
    currency: "$",
    liveActivityEnabled: true,
    tourDone: true,
    supporter: false,
    dayStartHour: 0,
    ...settings,
  },
  jobs: [HOUSING, BRACKET],
  runs: [],
  payComponents: [],
  disruptions: [],
  closedPeriods: [],
  ...collections,
});
