import * as v from "valibot";

import { sumBy } from "../collections";
import { assembleRuns } from "./assembleRuns";
import { assembleSnapshots } from "./assembleSnapshots";
import BackupError from "./BackupError";
import {
  BACKUP_FORMAT_VERSION,
  BACKUP_RECORD_SCHEMAS,
  BackupHeader,
  MAX_BACKUP_BYTES,
} from "./format";

const PROGRESS_INTERVAL_RECORDS = 2000;
const COLLECTION_NAMES = Object.keys(BACKUP_RECORD_SCHEMAS);

// Tells a truncated backup from another kind of file, in whatever order its keys were written.
const BACKUP_KEY_PATTERN = /"(formatVersion|periodAnchor|closedPeriods|runLines|runId)"/;

function parseDocument(text) {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new BackupError(BACKUP_KEY_PATTERN.test(text) ? "damaged" : "notBackup", error.message);
  }
}

function parseRecord(schema, input, path) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const issuePath = [...path, v.getDotPath(issue)].filter((key) => key !== null).join(".");
  throw new BackupError("damaged", `${issuePath}: ${issue.message}`);
}

function validateEnvelope(document) {
  const formatVersion = document?.formatVersion;
  if (formatVersion === undefined) throw new BackupError("notBackup", "formatVersion is missing");
  if (typeof formatVersion === "number" && formatVersion > BACKUP_FORMAT_VERSION) {
    const message = `formatVersion (${formatVersion}) exceeds ${BACKUP_FORMAT_VERSION}`;
    throw new BackupError("newerVersion", message);
  }
  const missingName = COLLECTION_NAMES.find((name) => !Array.isArray(document[name]));
  if (missingName) throw new BackupError("damaged", `${missingName} is not an array`);
}

async function parseCollections(document, reportProgress) {
  const totalCount = sumBy(COLLECTION_NAMES, (name) => document[name].length);
  const collections = {};
  let parsedCount = 0;

  for (const name of COLLECTION_NAMES) {
    const recordsById = new Map();
    for (const input of document[name]) {
      const index = recordsById.size;
      const record = parseRecord(BACKUP_RECORD_SCHEMAS[name], input, [name, index]);
      if (recordsById.has(record.id)) {
        throw new BackupError("damaged", `${name}[${index}].id (${record.id}) is a duplicate`);
      }
      recordsById.set(record.id, record);
      parsedCount += 1;
      if (parsedCount % PROGRESS_INTERVAL_RECORDS === 0) {
        await reportProgress?.(parsedCount / totalCount);
      }
    }
    collections[name] = [...recordsById.values()];
  }
  return collections;
}

/** Throws a BackupError for a file that is too large to read. */
export function validateBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw new BackupError("tooLarge", `byteCount (${byteCount}) exceeds ${MAX_BACKUP_BYTES}`);
  }
}

/**
 * Validates the `text` of a backup file and resolves `{ exportedAt, data }`, or rejects with a
 * BackupError. It awaits `reportProgress(fraction)` between batches, so the caller can render.
 */
export async function parseBackup(text, reportProgress) {
  const document = parseDocument(text);
  validateEnvelope(document);
  const { exportedAt, settings } = parseRecord(BackupHeader, document, []);
  const collections = await parseCollections(document, reportProgress);
  const { jobs, payComponents, disruptions } = collections;
  const runs = assembleRuns(collections);
  const closedPeriods = assembleSnapshots({ ...collections, settings });
  return { exportedAt, data: { settings, jobs, runs, payComponents, disruptions, closedPeriods } };
}
