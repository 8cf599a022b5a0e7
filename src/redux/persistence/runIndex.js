// Ended runs are stored by date. Two small indexes answer questions about the dates not loaded.
import { removeById } from "../../domain/collections";
import { listDates, toUtcDate } from "../../domain/dates";
import { getLastSegmentEnd, isFinished } from "../../domain/runs";
import { DAY_MS, isOverlapping } from "../../domain/time";

// Part of the storage format: a run with time further than this before its finish is in `longRuns`.
const SHORT_RUN_SPAN_MS = 3 * DAY_MS;

export const getStorageDate = (run) => toUtcDate(run.finishedAt ?? run.createdAt);

/** Lists the storage dates of all ended runs that can have time or their finish in `range`. */
export function listStorageDates(range, longRuns) {
  const lastDate = toUtcDate(range.endsAt + SHORT_RUN_SPAN_MS);
  const nearDates = listDates(toUtcDate(range.startsAt), lastDate);
  const farDates = longRuns.filter((entry) => isOverlapping(entry, range)).map(({ date }) => date);
  return [...new Set([...nearDates, ...farDates])];
}

function toLongRunEntry(run) {
  if (!run || !isFinished(run) || run.segments.length === 0) return null;
  const startsAt = run.segments[0].start;
  const endsAt = getLastSegmentEnd(run);
  const isShort = startsAt >= run.finishedAt - SHORT_RUN_SPAN_MS && endsAt <= run.finishedAt;
  return isShort ? null : { id: run.id, date: getStorageDate(run), startsAt, endsAt };
}

export const updateLongRuns = (longRuns, runChanges) =>
  runChanges.reduce((entries, { before, after }) => {
    const otherEntries = toLongRunEntry(before) ? removeById(entries, before.id) : entries;
    const entry = toLongRunEntry(after);
    return entry ? [...otherEntries, entry] : otherEntries;
  }, longRuns);

const listJobDeltas = (run, delta) =>
  run && isFinished(run) ? run.lines.map((line) => [line.jobId, delta]) : [];

/** `jobUsage` holds a `[jobId, lineCount]` pair for each job with lines in finished runs. */
export function updateJobUsage(jobUsage, runChanges) {
  const deltas = runChanges.flatMap(({ before, after }) => [
    ...listJobDeltas(before, -1),
    ...listJobDeltas(after, 1),
  ]);
  if (deltas.length === 0) return jobUsage;

  const lineCounts = new Map(jobUsage);
  for (const [jobId, delta] of deltas) lineCounts.set(jobId, (lineCounts.get(jobId) ?? 0) + delta);
  return [...lineCounts].filter(([, lineCount]) => lineCount > 0);
}
