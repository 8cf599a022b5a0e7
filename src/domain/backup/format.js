// Backup format 1: flat arrays, with instants as ISO 8601 text.
import * as v from "valibot";

import { isValidDate } from "../dates";
import {
  Count,
  createJobFields,
  createRunFields,
  createSegmentFields,
  createSnapshotFields,
  Disruption,
  MAX_DATE,
  MIN_DATE,
  PayComponent,
  runLineFields,
  Settings,
  SnapshotDay,
} from "../schemas";

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** Returns NaN unless `text` is a real instant. `Date.parse` alone would accept February 30. */
function parseInstant(text) {
  const date = text.slice(0, 10);
  const isReal =
    ISO_INSTANT_PATTERN.test(text) && date >= MIN_DATE && date <= MAX_DATE && isValidDate(date);
  return isReal ? Date.parse(text) : NaN;
}

const Instant = v.pipe(
  v.string(),
  v.transform(parseInstant),
  v.number("Expected a real ISO 8601 instant with a time zone"),
);

const SnapshotDays = v.pipe(v.string(), v.parseJson(), v.array(SnapshotDay));

export const BackupHeader = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  exportedAt: Instant,
  settings: Settings,
});

/** The schema of one record in each of the backup's arrays. */
export const BACKUP_RECORD_SCHEMAS = {
  jobs: v.object(createJobFields(Instant)),
  runs: v.object(createRunFields(Instant)),
  runLines: v.object({ ...runLineFields, runId: v.string(), order: Count }),
  segments: v.object({ ...createSegmentFields(Instant), runId: v.string() }),
  payComponents: PayComponent,
  disruptions: Disruption,
  closedPeriods: v.object({
    ...createSnapshotFields(v.optional(Instant)),
    dailyJson: v.custom((text) => v.is(SnapshotDays, text), "Expected a JSON array of day totals"),
    payComponents: v.optional(v.array(PayComponent)),
  }),
};
