import { sumBy } from "./collections";
import { calculateHourlyWage, multiplyAmount, sumAmounts } from "./money";
import { calculateLoggedMs, isFinished } from "./runs";
import { containsInstant, DAY_MS } from "./time";

const STATS_DAY_COUNT = 12 * 7;

export const getJobStatsRange = (today) => ({
  startsAt: today.endsAt - STATS_DAY_COUNT * DAY_MS,
  endsAt: today.endsAt,
});

/** Shares the run's logged time among its lines in proportion to their value. */
function addRunShares(totalsByJobId, run) {
  const msPerValue =
    run.totalValue > 0 ? calculateLoggedMs(run, run.finishedAt) / run.totalValue : 0;
  for (const { jobId, valuePerRoundSnapshot: valuePerRound, rounds } of run.lines) {
    const totals = totalsByJobId.get(jobId) ?? { loggedMs: 0, roundsByValue: new Map() };
    totals.loggedMs += msPerValue * valuePerRound * rounds;
    // Counting rounds per value leaves one decimal multiplication per job instead of one per line.
    totals.roundsByValue.set(
      valuePerRound,
      (totals.roundsByValue.get(valuePerRound) ?? 0) + rounds,
    );
    totalsByJobId.set(jobId, totals);
  }
}

function summarizeTotals({ loggedMs, roundsByValue }) {
  const entries = [...roundsByValue];
  const roundCount = sumBy(entries, ([, rounds]) => rounds);
  const value = sumAmounts(
    entries.map(([valuePerRound, rounds]) => multiplyAmount(valuePerRound, rounds)),
  );
  return {
    roundCount,
    averageRoundMs: Math.round(loggedMs / Math.max(roundCount, 1)),
    hourlyWage: calculateHourlyWage(value, Math.round(loggedMs)),
  };
}

/**
 * Returns `getJobStats(jobId)`, which gives `{ roundCount, averageRoundMs, hourlyWage }` over the
 * runs finished in `range`, or null for a job without any.
 */
export function collectJobStats(runs, range) {
  const totalsByJobId = new Map();
  for (const run of runs) {
    if (isFinished(run) && containsInstant(range, run.finishedAt)) addRunShares(totalsByJobId, run);
  }
  return (jobId) => (totalsByJobId.has(jobId) ? summarizeTotals(totalsByJobId.get(jobId)) : null);
}
