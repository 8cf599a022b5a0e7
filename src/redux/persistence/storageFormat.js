// Storage schema 1: the keys, and the shape of the JSON value under each.
import * as v from "valibot";

import { getStorageDate, updateJobUsage, updateLongRuns } from "./runIndex";
import { isEnded } from "../../domain/runs";
import {
  CalendarDate,
  Count,
  createJobFields,
  createRunFields,
  createSegmentFields,
  createSnapshotFields,
  Disruption,
  PayComponent,
  runLineFields,
  Settings,
} from "../../domain/schemas";

export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = "schemaVersion";

const RUN_DAY_KEY_PATTERN = /^runs\/(\d{4}-\d\d-\d\d)$/;

const Instant = v.number();

export const StoredRuns = v.array(
  v.object({
    ...createRunFields(Instant),
    lines: v.array(v.object(runLineFields)),
    segments: v.array(v.object(createSegmentFields(Instant))),
  }),
);

/** Each collection is stored under the name of its Redux slice. */
export const COLLECTION_SCHEMAS = {
  settings: Settings,
  jobs: v.array(v.object(createJobFields(Instant))),
  runs: StoredRuns,
  payComponents: v.array(PayComponent),
  disruptions: v.array(Disruption),
  closedPeriods: v.array(v.object(createSnapshotFields(Instant))),
  jobUsage: v.array(v.tuple([v.string(), Count])),
  longRuns: v.array(
    v.object({ id: v.string(), date: CalendarDate, startsAt: Instant, endsAt: Instant }),
  ),
  backupStatus: v.object({
    lastBackupAt: v.nullable(Instant),
    oldestUnbackedDate: v.nullable(CalendarDate),
    safetyCopy: v.nullable(v.object({ id: v.string(), createdAt: Instant })),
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
