import { getSnapshotPeriod } from "../../domain/calendar";
import { listPeriodsToClose } from "../../domain/closing";
import { sortBy } from "../../domain/collections";
import { createSnapshot } from "../../domain/snapshots";
import { listStorageDates } from "../persistence/runIndex";
import { selectCalendar, selectCurrentTerms } from "../selectors/periods";

async function readPeriodRuns(slices, period, readUnloadedRuns) {
  const dates = listStorageDates(period, slices.longRuns);
  const unloadedRuns = await readUnloadedRuns(dates.filter((date) => !slices.endedRuns[date]));
  const endedRuns = dates.flatMap((date) => slices.endedRuns[date] ?? unloadedRuns[date] ?? []);
  return [...endedRuns, ...slices.runs];
}

/**
 * Resolves `slices.closedPeriods` with `staleSnapshots` recomputed, and with every elapsed period
 * from that of `earliestDate` closed. The result is the same array when nothing changed.
 */
export async function updateSnapshots(slices, options) {
  const { todayDate, earliestDate, staleSnapshots, readUnloadedRuns, reportProgress } = options;
  const calendar = selectCalendar(slices);
  const currentTerms = selectCurrentTerms(slices);
  const tasks = [
    ...staleSnapshots.map((snapshot) => ({
      period: getSnapshotPeriod(snapshot, calendar.dayStartHour),
      terms: snapshot,
    })),
    ...listPeriodsToClose({ calendar, earliestDate, todayDate, currentTerms }),
  ];

  const changedByStart = new Map();
  for (const [taskIndex, { period, terms }] of tasks.entries()) {
    const runs = await readPeriodRuns(slices, period, readUnloadedRuns);
    const snapshot = createSnapshot(period, { runs, disruptions: slices.disruptions }, terms);
    const isChanged = JSON.stringify(snapshot) !== JSON.stringify(period.snapshot);
    if (isChanged) changedByStart.set(snapshot.start, snapshot);
    await reportProgress?.((taskIndex + 1) / tasks.length);
  }
  if (changedByStart.size === 0) return slices.closedPeriods;

  const unchanged = slices.closedPeriods.filter(({ start }) => !changedByStart.has(start));
  return sortBy([...unchanged, ...changedByStart.values()], ({ start }) => start);
}
