// The records as a backup holds them. Parsing turns each instant into epoch milliseconds. Form
// limits do not apply here.
import * as v from "valibot";

import { isValidDate } from "./dates";
import { MAX_DAY_START_HOUR } from "./limits";
import { PAY_COMPONENT_TYPES } from "./pay";

// The lower bound admits a device whose clock was reset to the epoch.
const MIN_DATE = "1969-01-01";
const MAX_DATE = "2199-12-31";

// These bounds keep every product and quotient of stored numbers finite.
const MAX_MAGNITUDE = 1e18;
const MIN_WAGE = 1e-6;

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

const isSupportedDate = (date) => date >= MIN_DATE && date <= MAX_DATE && isValidDate(date);

/** Returns NaN unless `text` is a real instant. `Date.parse` alone would accept February 30. */
const parseInstant = (text) =>
  ISO_INSTANT_PATTERN.test(text) && isSupportedDate(text.slice(0, 10)) ? Date.parse(text) : NaN;

const Id = v.string();
const Note = v.nullish(v.string(), null);
const Decimal = v.custom(
  (value) => typeof value === "number" && Math.abs(value) <= MAX_MAGNITUDE,
  `Expected a number within ±${MAX_MAGNITUDE}`,
);
const Wage = v.nullable(v.pipe(Decimal, v.minValue(MIN_WAGE)));

const Count = v.custom(
  (value) => Number.isSafeInteger(value) && value >= 0,
  "Expected a whole number from 0",
);

export const Instant = v.pipe(
  v.string(),
  v.transform(parseInstant),
  v.number("Expected a real ISO 8601 instant with a time zone"),
);

const CalendarDate = v.pipe(
  v.string(),
  v.check(
    isSupportedDate,
    (issue) => `Expected a real date from ${MIN_DATE} to ${MAX_DATE}, received ${issue.received}`,
  ),
);

export const Settings = v.object({
  targetHourlyWage: Wage,
  periodAnchor: CalendarDate,
  currency: v.string(),
  liveActivityEnabled: v.boolean(),
  tourDone: v.boolean(),
  supporter: v.boolean(),
  dayStartHour: v.optional(v.pipe(Count, v.maxValue(MAX_DAY_START_HOUR)), 0),
});

export const PayComponent = v.object({
  id: Id,
  name: v.string(),
  type: v.picklist(PAY_COMPONENT_TYPES),
  amount: Decimal,
  active: v.boolean(),
});

export const Disruption = v.object({
  id: Id,
  date: CalendarDate,
  minutes: Count,
  amount: Decimal,
  note: Note,
  hourlyRate: v.optional(Decimal),
});

const SnapshotDay = v.object({
  date: v.string(),
  startsAt: v.optional(Decimal),
  earned: Decimal,
  loggedMs: Count,
  unfinishedLoggedMs: v.optional(Count),
  finishedValue: Decimal,
  finishedLoggedMs: Count,
  disruptionAmount: Decimal,
  disruptionMinutes: Count,
});

const SnapshotDays = v.pipe(v.string(), v.parseJson(), v.array(SnapshotDay));

export const ClosedPeriod = v.object({
  id: Id,
  start: CalendarDate,
  end: CalendarDate,
  startsAt: v.optional(Instant),
  endsAt: v.optional(Instant),
  earned: Decimal,
  loggedMinutes: Count,
  targetWage: Wage,
  balanceMinutes: Decimal,
  dailyJson: v.custom((text) => v.is(SnapshotDays, text), "Expected a JSON array of day totals"),
  payComponents: v.optional(v.array(PayComponent)),
  paidAmount: v.optional(Decimal),
});

export const Job = v.object({
  id: Id,
  name: v.string(),
  valuePerRound: Decimal,
  note: Note,
  archived: v.boolean(),
  createdAt: Instant,
});

export const Run = v.object({
  id: Id,
  state: v.picklist(["queued", "running", "paused", "parked", "finished", "cancelled"]),
  createdAt: Instant,
  finishedAt: v.nullish(Instant, null),
  totalValue: v.nullish(Decimal, null),
  keptAt: v.optional(Instant),
});

export const RunLine = v.object({
  id: Id,
  runId: Id,
  jobId: Id,
  jobNameSnapshot: v.string(),
  valuePerRoundSnapshot: Decimal,
  rounds: Count,
  order: Count,
});

export const Segment = v.object({
  id: Id,
  runId: Id,
  start: Instant,
  end: v.nullish(Instant, null),
});
