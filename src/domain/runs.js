// A run holds its lines in display order and its segments in order of start. Only a running run
// has an open segment (`end: null`).
import { sortBy, sumBy } from "./collections";
import { calculateTargetMs, multiplyAmount, sumAmounts } from "./money";

export const createRun = ({ id, lines, now }) => ({
  id,
  state: "queued",
  createdAt: now,
  finishedAt: null,
  totalValue: null,
  lines,
  segments: [],
});

/** Returns a run line, without an id, that snapshots the current name and value of `job`. */
export const createLineDraft = (job, rounds) => ({
  jobId: job.id,
  jobNameSnapshot: job.name,
  valuePerRoundSnapshot: job.valuePerRound,
  rounds,
});

export const isRunning = (run) => run.state === "running";

export const isFinished = (run) => run.state === "finished";

export const isCancelled = (run) => run.state === "cancelled";

export const isEnded = (run) => isFinished(run) || isCancelled(run);

export const getOpenSegment = (run) => run.segments.find((segment) => segment.end === null) ?? null;

/** Returns the end of the last closed segment, or null when there is none. */
export function getLastSegmentEnd(run) {
  const ends = run.segments.map((segment) => segment.end).filter((end) => end !== null);
  return ends.length > 0 ? Math.max(...ends) : null;
}

/** Converts a segment to a range. An open segment ends at `now`. */
export const getSegmentRange = (segment, now) => ({
  startsAt: segment.start,
  endsAt: segment.end ?? now,
});

/** Returns the segment's duration inside `range`. It is never negative, whatever `now` is. */
export function calculateSegmentMs(segment, now, range) {
  const start = Math.max(segment.start, range?.startsAt ?? -Infinity);
  const end = Math.min(segment.end ?? now, range?.endsAt ?? Infinity);
  return Math.max(0, end - start);
}

export const calculateLoggedMs = (run, now) =>
  sumBy(run.segments, (segment) => calculateSegmentMs(segment, now));

export const calculateLineValue = (line) => multiplyAmount(line.valuePerRoundSnapshot, line.rounds);

export const calculateTotalValue = (lines) => sumAmounts(lines.map(calculateLineValue));

/** `targetMs` and `balanceMs` are null when `targetWage` is. A positive balance is ahead. */
export function calculateRunFigures(run, targetWage, now) {
  const value = run.totalValue ?? calculateTotalValue(run.lines);
  const loggedMs = calculateLoggedMs(run, now);
  const targetMs = calculateTargetMs(value, targetWage);
  return { value, loggedMs, targetMs, balanceMs: targetMs === null ? null : targetMs - loggedMs };
}

/** Returns the running run, else the paused run that stopped last, else null. */
export function findActiveRun(runs) {
  const pausedRuns = runs.filter((run) => run.state === "paused");
  const lastPausedRun = sortBy(pausedRuns, (run) => getLastSegmentEnd(run) ?? run.createdAt).at(-1);
  return runs.find(isRunning) ?? lastPausedRun ?? null;
}

/** Returns the instant at which the timer would have read zero without pauses, or null if stopped. */
export function getTimerOrigin(run) {
  const segment = getOpenSegment(run);
  return segment && segment.start - calculateLoggedMs(run, segment.start);
}
