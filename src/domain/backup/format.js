// Backup format 1: a header and flat arrays of records.
import * as v from "valibot";

import {
  ClosedPeriod,
  Disruption,
  Instant,
  Job,
  PayComponent,
  Run,
  RunLine,
  Segment,
  Settings,
} from "../schemas";

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 100_000_000;

export const BackupHeader = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION),
  exportedAt: Instant,
  settings: Settings,
});

/** The schema of one record in each of the backup's arrays. */
export const BACKUP_RECORD_SCHEMAS = {
  jobs: Job,
  runs: Run,
  runLines: RunLine,
  segments: Segment,
  payComponents: PayComponent,
  disruptions: Disruption,
  closedPeriods: ClosedPeriod,
};
