import { PERIOD_DAY_COUNT } from "../calendar";
import { sortBy } from "../collections";
import { addDays, countDaysBetween, getLocalInstant } from "../dates";
import { getPayTerms } from "../pay";
import { DAY_MS } from "../time";
import BackupError from "./BackupError";

// Covers every time zone combined with every start hour of the work day.
const MAX_BOUNDARY_OFFSET_MS = 2 * DAY_MS;

const isAdjacent = (earlier, later) =>
  earlier !== undefined && later !== undefined && addDays(earlier.end, 1) === later.start;

const isNearDate = (instant, date) =>
  Math.abs(instant - Date.parse(date)) <= MAX_BOUNDARY_OFFSET_MS;

function hasValidBounds({ start, end, startsAt, endsAt }) {
  const hasValidLength = end >= start && countDaysBetween(start, end) < PERIOD_DAY_COUNT;
  const hasMatchingInstants = isNearDate(startsAt, start) && isNearDate(endsAt, addDays(end, 1));
  return hasValidLength && hasMatchingInstants && endsAt > startsAt;
}

function validateSnapshot(snapshot, previous) {
  const label = `closed period ${snapshot.start} to ${snapshot.end}`;
  if (!hasValidBounds(snapshot)) throw new BackupError("damaged", `${label} has invalid bounds`);
  if (previous && previous.end >= snapshot.start) {
    throw new BackupError("damaged", `${label} overlaps the period ending ${previous.end}`);
  }
  if (isAdjacent(previous, snapshot) && previous.endsAt !== snapshot.startsAt) {
    throw new BackupError("damaged", `${label}: startsAt differs from the previous endsAt`);
  }
}

/** Orders a backup's closed periods and fills their optional fields. Throws a BackupError. */
export function assembleSnapshots({ closedPeriods, settings, payComponents }) {
  const getDayStart = (date) => getLocalInstant(date, settings.dayStartHour);
  const ordered = sortBy(closedPeriods, (snapshot) => snapshot.start);
  const snapshots = ordered.map((snapshot, index) => {
    const previous = isAdjacent(ordered[index - 1], snapshot) ? ordered[index - 1] : null;
    const next = isAdjacent(snapshot, ordered[index + 1]) ? ordered[index + 1] : null;
    return {
      ...snapshot,
      startsAt: snapshot.startsAt ?? previous?.endsAt ?? getDayStart(snapshot.start),
      endsAt: snapshot.endsAt ?? next?.startsAt ?? getDayStart(addDays(snapshot.end, 1)),
      payComponents: snapshot.payComponents ?? getPayTerms(settings, payComponents).payComponents,
    };
  });
  snapshots.forEach((snapshot, index) => validateSnapshot(snapshot, snapshots[index - 1]));
  return snapshots;
}
