import { sumBy } from "./collections";
import { calculateHourlyWage, sumAmounts } from "./money";
import { calculateLineValue, calculateLoggedMs, isFinished } from "./runs";
import { containsInstant, DAY_MS } from "./time";

const STATS_DAY_COUNT = 12 * 7;

export const getJobStatsRange = (today) => ({
  startsAt: today.endsAt - STATS_DAY_COUNT * DAY_MS,
  endsAt: today.endsAt,
});

/** Shares the run's logged time among its lines in proportion to their value. */
function listLineShares(run) {
  const loggedMs = calculateLoggedMs(run, run.finishedAt);
  return run.lines.map((line) => {
    const value = calculateLineValue(line);
    const shareMs = run.totalValue > 0 ? (loggedMs * value) / run.totalValue : 0;
    return { jobId: line.jobId, rounds: line.rounds, value, shareMs };
  });
}

function summarizeShares(shares) {
  const roundCount = sumBy(shares, (share) => share.rounds);
  const loggedMs = Math.round(sumBy(shares, (share) => share.shareMs));
  return {
    roundCount,
    averageRoundMs: loggedMs / Math.max(roundCount, 1),
    hourlyWage: calculateHourlyWage(sumAmounts(shares.map((share) => share.value)), loggedMs),
  };
}

/** Maps each job id to `{ roundCount, averageRoundMs, hourlyWage }` over the runs finished in `range`. */
export function calculateJobStats(runs, range) {
  const sharesByJobId = new Map();
  const finishedRuns = runs.filter(
    (run) => isFinished(run) && containsInstant(range, run.finishedAt),
  );
  for (const share of finishedRuns.flatMap(listLineShares)) {
    if (!sharesByJobId.has(share.jobId)) sharesByJobId.set(share.jobId, []);
    sharesByJobId.get(share.jobId).push(share);
  }
  return new Map([...sharesByJobId].map(([jobId, shares]) => [jobId, summarizeShares(shares)]));
}
