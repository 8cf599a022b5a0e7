import { sumBy } from "./collections";
import { sumAmounts } from "./money";
import { calculateLoggedMs, calculateSegmentMs, isFinished } from "./runs";
import { containsInstant } from "./time";

export const EMPTY_DAY_TOTALS = {
  loggedMs: 0,
  unfinishedLoggedMs: 0,
  finishedValue: 0,
  finishedLoggedMs: 0,
  disruptionAmount: 0,
  disruptionMinutes: 0,
};

function addSegmentTime(days, segment, { now, isUnfinished }) {
  const end = segment.end ?? now;
  const firstIndex = days.findIndex((day) => day.endsAt > segment.start);
  for (let dayIndex = firstIndex; days[dayIndex]?.startsAt < end; dayIndex += 1) {
    const day = days[dayIndex];
    const shareMs = calculateSegmentMs(segment, now, day);
    day.loggedMs += shareMs;
    if (isUnfinished) day.unfinishedLoggedMs += shareMs;
  }
}

/**
 * Adds `runs` to a copy of `dayTotals`. A segment's time goes to the days that it covers. A
 * finished run's value and whole time go to the day of its `finishedAt`.
 */
export function addRunsToDayTotals(dayTotals, runs, now) {
  const days = dayTotals.map((day) => ({ ...day }));
  const valuesByDay = days.map((day) => [day.finishedValue]);

  for (const run of runs) {
    const isUnfinished = !isFinished(run);
    for (const segment of run.segments) addSegmentTime(days, segment, { now, isUnfinished });
    if (isUnfinished) continue;
    const dayIndex = days.findIndex((day) => containsInstant(day, run.finishedAt));
    if (dayIndex === -1) continue;
    days[dayIndex].finishedLoggedMs += calculateLoggedMs(run, now);
    valuesByDay[dayIndex].push(run.totalValue);
  }

  return days.map((day, index) => ({ ...day, finishedValue: sumAmounts(valuesByDay[index]) }));
}

export function calculateDayTotals(days, { runs, disruptions }, now) {
  const firstDate = days[0].date;
  const lastDate = days.at(-1).date;
  const periodDisruptions = disruptions.filter(({ date }) => date >= firstDate && date <= lastDate);
  const disruptionTotals = days.map((day) => {
    const dayDisruptions = periodDisruptions.filter(({ date }) => date === day.date);
    return {
      ...day,
      ...EMPTY_DAY_TOTALS,
      disruptionAmount: sumAmounts(dayDisruptions.map(({ amount }) => amount)),
      disruptionMinutes: sumBy(dayDisruptions, ({ minutes }) => minutes),
    };
  });
  return addRunsToDayTotals(disruptionTotals, runs, now);
}
