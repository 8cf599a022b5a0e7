// Validated reads, and the write that replaces everything.
import * as v from "valibot";

import { forEachBatch } from "./batches";
import {
  COLLECTION_KEYS,
  COLLECTION_SCHEMAS,
  listAllEntries,
  parseRunDayKey,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
  StoredRuns,
  toRunDayKey,
} from "./storageFormat";
import StoredDataError from "./StoredDataError";
import { readTexts, serializeEntries } from "./valueParts";

function parseValue(key, text, schema) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (result.success) return result.output;
  throw new StoredDataError("unreadable", `${key}: ${v.summarize(result.issues)}`);
}

/** Resolves every collection, or null when the storage is empty. Rejects with a StoredDataError. */
export async function readCollections(storage) {
  const texts = await readTexts(storage, [SCHEMA_VERSION_KEY, ...COLLECTION_KEYS]);
  if (texts[SCHEMA_VERSION_KEY] === null && (await storage.getAllKeys()).length === 0) return null;

  const version = parseValue(SCHEMA_VERSION_KEY, texts[SCHEMA_VERSION_KEY], v.number());
  if (version > SCHEMA_VERSION) {
    const message = `schemaVersion (${version}) exceeds ${SCHEMA_VERSION}`;
    throw new StoredDataError("newerVersion", message);
  }
  return Object.fromEntries(
    COLLECTION_KEYS.map((key) => [key, parseValue(key, texts[key], COLLECTION_SCHEMAS[key])]),
  );
}

/** Resolves the ended runs of each of `dates`, with an empty array for a date that has none. */
export async function readEndedRuns(storage, dates) {
  if (dates.length === 0) return {};
  const texts = await readTexts(storage, dates.map(toRunDayKey));
  const parseRuns = (key) => (texts[key] === null ? [] : parseValue(key, texts[key], StoredRuns));
  return Object.fromEntries(dates.map((date) => [date, parseRuns(toRunDayKey(date))]));
}

export async function listStoredRunDates(storage) {
  return (await storage.getAllKeys()).map(parseRunDayKey).filter(Boolean).sort();
}

/** Resolves the data of `slices` with every run. Loaded dates take precedence over `storage`. */
export async function readAllData(storage, slices, reportProgress) {
  const runsByDate = { ...slices.endedRuns };
  const unloadedDates = (await listStoredRunDates(storage)).filter((date) => !runsByDate[date]);
  const readBatch = async (dates) => Object.assign(runsByDate, await readEndedRuns(storage, dates));
  await forEachBatch(unloadedDates, readBatch, reportProgress);

  const dates = Object.keys(runsByDate).sort();
  const runs = [...dates.flatMap((date) => runsByDate[date]), ...slices.runs];
  const { settings, jobs, payComponents, disruptions, closedPeriods } = slices;
  return { settings, jobs, runs, payComponents, disruptions, closedPeriods };
}

/** Replaces all stored data in one transaction. Resolves the obsolete keys, which it has emptied. */
export async function replaceAllData(storage, slices, reportProgress) {
  const texts = {};
  const serializeBatch = (entries) => Object.assign(texts, serializeEntries(entries));
  await forEachBatch(listAllEntries(slices), serializeBatch, reportProgress);

  const obsoleteKeys = (await storage.getAllKeys()).filter((key) => texts[key] === undefined);
  for (const key of obsoleteKeys) texts[key] = "[]";
  await storage.setMany(texts);
  return obsoleteKeys;
}
