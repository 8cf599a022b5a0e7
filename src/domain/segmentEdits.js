import { clamp } from "./clamp";
import { removeById } from "./collections";
import { addDays, getLocalInstant, mergePickedInstant, toLocalDate } from "./dates";
import { MAX_SEGMENT_MS } from "./limits";
import { getSegmentRange } from "./runs";
import { containsInstant, floorToMinute, isOverlapping, MINUTE_MS } from "./time";

const DEFAULT_SHIFT_START_HOUR = 7;

const listEdgesInMinute = (edges, instant) =>
  edges.filter((edge) => edge !== null && floorToMinute(edge) === floorToMinute(instant));

/** Drops the seconds of both ends, except that an end snaps to a neighbour's edge in its minute. */
function snapSegment(draft, neighbours) {
  const precedingEnds = listEdgesInMinute(
    neighbours.map((segment) => segment.end),
    draft.start,
  );
  const start = Math.max(floorToMinute(draft.start), ...precedingEnds);
  if (draft.end === null) return { ...draft, start };

  const followingStarts = listEdgesInMinute(
    neighbours.map((segment) => segment.start),
    draft.end,
  );
  const end = followingStarts.length > 0 ? Math.min(...followingStarts) : floorToMinute(draft.end);
  return { ...draft, start, end };
}

/** Returns the first of `segments`, other than `segment` itself, that overlaps it. */
export function findOverlappingSegment(segment, segments) {
  const range = getSegmentRange(segment, Infinity);
  return segments.find(
    (other) => other.id !== segment.id && isOverlapping(range, getSegmentRange(other, Infinity)),
  );
}

function validateSegment(segment, run, now) {
  const { start, end } = segment;
  const lastField = end === null ? "start" : "end";
  if (start > now) return { code: "inFuture", field: "start" };
  if (end !== null && end <= start) return { code: "endBeforeStart", field: "end" };
  if ((end ?? now) - start > MAX_SEGMENT_MS) return { code: "tooLong", field: lastField };
  if (end !== null && end > now) return { code: "inFuture", field: "end" };

  const conflict = findOverlappingSegment(segment, run.segments);
  if (!conflict) return null;
  return { code: "overlap", field: conflict.start <= start ? "start" : lastField, conflict };
}

/**
 * Resolves the picked `draft` of a segment of `run`. Returns the `segment` to store, the `error`
 * that blocks saving it, and the `overlappingRun` among `nearbyRuns` that needs confirmation.
 */
export function resolveSegmentEdit({ draft, run, nearbyRuns, now }) {
  const otherRuns = removeById(nearbyRuns, run.id);
  const allSegments = [run, ...otherRuns].flatMap(({ segments }) => segments);
  const segment = snapSegment(draft, removeById(allSegments, draft.id));
  return {
    segment,
    error: validateSegment(segment, run, now),
    overlappingRun:
      otherRuns.find(({ segments }) => findOverlappingSegment(segment, segments)) ?? null,
  };
}

/** Returns `draft` with its end on the following day if only that makes it valid, else null. */
export function proposeOvernightDraft({ draft, run, now }) {
  if (draft.end === null || draft.end > draft.start) return null;
  const nextNoon = getLocalInstant(addDays(toLocalDate(draft.end), 1), 12);
  const overnightDraft = { ...draft, end: mergePickedInstant(draft.end, nextNoon, "date") };
  const { error } = resolveSegmentEdit({ draft: overnightDraft, run, nearbyRuns: [], now });
  return error ? null : overnightDraft;
}

/** Proposes `{ start, end }` for untimed work on `day`: after the day's last segment, before `now`. */
export function proposeSegment({ day, runs, durationMs, now }) {
  const ends = runs
    .flatMap((run) => run.segments.map((segment) => segment.end))
    .filter((end) => end !== null && containsInstant(day, end));
  const shiftStart = Math.max(day.startsAt, getLocalInstant(day.date, DEFAULT_SHIFT_START_HOUR));
  const preferredStart = floorToMinute(ends.length > 0 ? Math.max(...ends) : shiftStart);
  const lengthMs = floorToMinute(clamp(durationMs, MINUTE_MS, MAX_SEGMENT_MS));
  const end = Math.min(preferredStart + lengthMs, floorToMinute(Math.min(now, day.endsAt - 1)));
  return { start: preferredStart < end ? preferredStart : end - lengthMs, end };
}
