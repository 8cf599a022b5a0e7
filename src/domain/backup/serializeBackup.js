import { BACKUP_FORMAT_VERSION } from "./format";

const toIsoText = (instant) =>
  typeof instant === "number" ? new Date(instant).toISOString() : instant;

const toBackupRun = ({ id, state, createdAt, finishedAt, totalValue, keptAt }) => ({
  id,
  state,
  createdAt: toIsoText(createdAt),
  finishedAt: toIsoText(finishedAt),
  totalValue,
  keptAt: toIsoText(keptAt),
});

const toBackupLines = (run) => run.lines.map((line, order) => ({ ...line, runId: run.id, order }));

const toBackupSegments = (run) =>
  run.segments.map(({ id, start, end }) => ({
    id,
    runId: run.id,
    start: toIsoText(start),
    end: toIsoText(end),
  }));

const toBackupPeriod = (snapshot) => ({
  ...snapshot,
  startsAt: toIsoText(snapshot.startsAt),
  endsAt: toIsoText(snapshot.endsAt),
});

/** Returns the text of a backup file. `data.runs` holds every run, ended or not. */
export const serializeBackup = (data, exportedAt) =>
  JSON.stringify({
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: toIsoText(exportedAt),
    settings: data.settings,
    jobs: data.jobs.map((job) => ({ ...job, createdAt: toIsoText(job.createdAt) })),
    runs: data.runs.map(toBackupRun),
    runLines: data.runs.flatMap(toBackupLines),
    segments: data.runs.flatMap(toBackupSegments),
    payComponents: data.payComponents,
    disruptions: data.disruptions,
    closedPeriods: data.closedPeriods.map(toBackupPeriod),
  });
