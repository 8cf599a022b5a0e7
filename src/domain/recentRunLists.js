import { sortBy } from "./collections";
import { createLineDraft, isFinished } from "./runs";

export const RECENT_RUN_LIST_COUNT = 3;

const getRunListKey = (lines) =>
  JSON.stringify(sortBy(lines, (line) => line.jobId).map((line) => [line.jobId, line.rounds]));

/**
 * Lists `{ key, lines }` for the latest distinct run lists in `runsByDate`, at the jobs' current
 * names and values. A list with an archived or missing job is left out.
 */
export function listRecentRunLists(runsByDate, jobs) {
  const activeJobs = new Map(jobs.filter((job) => !job.archived).map((job) => [job.id, job]));
  const isRepeatable = (run) =>
    isFinished(run) &&
    run.lines.length > 0 &&
    run.lines.every((line) => activeJobs.has(line.jobId));

  const runLists = [];
  for (const date of Object.keys(runsByDate).sort().reverse()) {
    const dayRuns = sortBy(runsByDate[date].filter(isRepeatable), (run) => run.finishedAt);
    for (const run of dayRuns.reverse()) {
      const key = getRunListKey(run.lines);
      if (runLists.some((runList) => runList.key === key)) continue;
      const lines = run.lines.map(({ jobId, rounds }) =>
        createLineDraft(activeJobs.get(jobId), rounds),
      );
      runLists.push({ key, lines });
      if (runLists.length === RECENT_RUN_LIST_COUNT) return runLists;
    }
  }
  return runLists;
}
