import { sortBy } from "../collections";
import { isCancelled, isFinished, isRunning } from "../runs";
import BackupError from "./BackupError";

const formatInstant = (instant) => new Date(instant).toISOString();

function validateRunState(run, runIndex) {
  const openCount = run.segments.filter((segment) => segment.end === null).length;
  if (openCount !== (isRunning(run) ? 1 : 0)) {
    const message = `runs[${runIndex}] is ${run.state} with ${openCount} open segments`;
    throw new BackupError("damaged", message);
  }
  if (isFinished(run) && (run.finishedAt === null || run.totalValue === null)) {
    const message = `runs[${runIndex}] is finished without finishedAt or totalValue`;
    throw new BackupError("damaged", message);
  }
}

const toRunLine = ({ id, jobId, jobNameSnapshot, valuePerRoundSnapshot, rounds }) => ({
  id,
  jobId,
  jobNameSnapshot,
  valuePerRoundSnapshot,
  rounds,
});

function normalizeRun(run) {
  const lines = sortBy(run.lines, (line) => line.order).map(toRunLine);
  return {
    ...run,
    finishedAt: isFinished(run) ? run.finishedAt : null,
    totalValue: isFinished(run) ? run.totalValue : null,
    lines: isCancelled(run) ? [] : lines,
    segments: isCancelled(run) ? [] : sortBy(run.segments, (segment) => segment.start),
  };
}

/** Nests a backup's lines and segments in their runs. Throws a BackupError if they do not fit. */
export function assembleRuns({ runs, runLines, segments }) {
  const runsById = new Map(runs.map((run) => [run.id, { ...run, lines: [], segments: [] }]));
  const getRun = (runId, collectionName, index) => {
    if (runsById.has(runId)) return runsById.get(runId);
    throw new BackupError("damaged", `${collectionName}[${index}].runId (${runId}) matches no run`);
  };

  runLines.forEach((line, index) => getRun(line.runId, "runLines", index).lines.push(line));
  segments.forEach(({ id, runId, start, end }, index) => {
    if (end !== null && end < start) {
      const message = `segments[${index}].end (${formatInstant(end)}) precedes start (${formatInstant(start)})`;
      throw new BackupError("damaged", message);
    }
    getRun(runId, "segments", index).segments.push({ id, start, end });
  });

  const assembledRuns = [...runsById.values()].map(normalizeRun);
  assembledRuns.forEach(validateRunState);
  const runningCount = assembledRuns.filter(isRunning).length;
  if (runningCount > 1) throw new BackupError("damaged", `${runningCount} runs are running`);
  return assembledRuns;
}
