import { getDayOfInstant } from "../calendar";
import { findEarliestDate } from "../closing";
import { isCancelled } from "../runs";

function findLatestDate({ runs, disruptions }, calendar) {
  const latestInstant = runs.reduce(
    (latest, run) => Math.max(latest, run.finishedAt ?? run.segments.at(-1)?.start ?? -Infinity),
    -Infinity,
  );
  const dates = disruptions.map(({ date }) => date);
  if (latestInstant !== -Infinity) dates.push(getDayOfInstant(latestInstant, calendar).date);
  return dates.sort().at(-1) ?? null;
}

/** Returns the record counts of `data`, and the first and last date with work (null without any). */
export function summarizeData(data) {
  const calendar = { ...data.settings, closedPeriods: data.closedPeriods };
  return {
    firstDate: findEarliestDate(data, calendar),
    lastDate: findLatestDate(data, calendar),
    jobCount: data.jobs.length,
    runCount: data.runs.filter((run) => !isCancelled(run)).length,
    disruptionCount: data.disruptions.length,
    closedPeriodCount: data.closedPeriods.length,
  };
}
