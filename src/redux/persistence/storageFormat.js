// Storage schema 1: the keys, and the shape of the JSON value under each.
import * as v from "valibot";

import { isEnded } from "../../domain/runs";
import { Settings } from "../../domain/schemas";
import { getStorageDate, updateJobUsage, updateLongRuns } from "./runIndex";

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = "schemaVersion";

const RUN_DAY_KEY_PATTERN = /^runs\/(\d{4}-\d\d-\d\d)$/;

/**
 * An array of records with the `typeof` in `fieldTypes`. Records were validated on their way in, and
 * a full schema pass at launch would cost more than parsing them.
 */
function createListSchema(fieldTypes) {
  const fields = Object.entries(fieldTypes);
  const isValidList = (list) =>
    Array.isArray(list) &&
    fields.every(([name, type]) => list.every((record) => typeof record?.[name] === type));
  return v.custom(isValidList, `Expected an array of ${JSON.stringify(fieldTypes)}`);
}

export const StoredRuns = createListSchema({
  id: "string",
  state: "string",
  createdAt: "number",
  lines: "object",
  segments: "object",
});

/** Each collection is stored under the name of its Redux slice. */
export const COLLECTION_SCHEMAS = {
  settings: Settings,
  jobs: createListSchema({ id: "string", name: "string", valuePerRound: "number" }),
  runs: StoredRuns,
  payComponents: createListSchema({ id: "string", type: "string", amount: "number" }),
  disruptions: createListSchema({
    id: "string",
    date: "string",
    minutes: "number",
    amount: "number",
  }),
  closedPeriods: createListSchema({
    start: "string",
    end: "string",
    startsAt: "number",
    endsAt: "number",
    dailyJson: "string",
  }),
  jobUsage: createListSchema(["string", "number"]),
  longRuns: createListSchema({ date: "string", startsAt: "number", endsAt: "number" }),
  backupStatus: v.object({
    lastBackupAt: v.nullable(v.number()),
    oldestUnbackedDate: v.nullable(v.string()),
    safetyCopy: v.nullable(v.object({ id: v.string(), createdAt: v.number() })),
  }),
};

export const COLLECTION_KEYS = Object.keys(COLLECTION_SCHEMAS);

export const toRunDayKey = (date) => `runs/${date}`;

/** Returns the date of a key of ended runs, or null for any other key. */
export const parseRunDayKey = (key) => RUN_DAY_KEY_PATTERN.exec(key)?.[1] ?? null;

/** Converts `data`, whose `runs` holds every run, to the shape of the data slices. */
export function toDataSlices(data, backupStatus) {
  const endedRuns = {};
  for (const run of data.runs.filter(isEnded)) (endedRuns[getStorageDate(run)] ??= []).push(run);
  const runChanges = data.runs.map((run) => ({ before: null, after: run }));
  return {
    ...data,
    runs: data.runs.filter((run) => !isEnded(run)),
    endedRuns,
    jobUsage: updateJobUsage([], runChanges),
    longRuns: updateLongRuns([], runChanges),
    backupStatus,
  };
}

/** Lists a `[key, value]` pair for everything in `slices`. */
export const listAllEntries = (slices) => [
  [SCHEMA_VERSION_KEY, SCHEMA_VERSION],
  ...COLLECTION_KEYS.map((key) => [key, slices[key]]),
  ...Object.entries(slices.endedRuns).map(([date, runs]) => [toRunDayKey(date), runs]),
];
