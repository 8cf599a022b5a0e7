// Record shapes shared by device storage and backups. The two differ in how they write an instant,
// so the factories take the schema of one. Form limits do not apply here.
import * as v from "valibot";

import { isValidDate } from "./dates";
import { MAX_DAY_START_HOUR } from "./limits";
import { PAY_COMPONENT_TYPES } from "./pay";

// The lower bound admits a device whose clock was reset to the epoch.
export const MIN_DATE = "1969-01-01";
export const MAX_DATE = "2199-12-31";

// These bounds keep every product and quotient of stored numbers finite.
const MAX_MAGNITUDE = 1e18;
const MIN_WAGE = 1e-6;

const Id = v.pipe(v.string(), v.nonEmpty());
const Note = v.nullish(v.string(), null);
const Decimal = v.custom(
  (value) => typeof value === "number" && Math.abs(value) <= MAX_MAGNITUDE,
  `Expected a number within ±${MAX_MAGNITUDE}`,
);
const Wage = v.nullable(v.pipe(Decimal, v.minValue(MIN_WAGE)));

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const CalendarDate = v.pipe(
  v.string(),
  v.check(
    (date) => date >= MIN_DATE && date <= MAX_DATE && isValidDate(date),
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

export const SnapshotDay = v.object({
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

export const runLineFields = {
  id: Id,
  jobId: Id,
  jobNameSnapshot: v.string(),
  valuePerRoundSnapshot: Decimal,
  rounds: Count,
};

export const createSegmentFields = (Instant) => ({
  id: Id,
  start: Instant,
  end: v.nullish(Instant, null),
});

export const createRunFields = (Instant) => ({
  id: Id,
  state: v.picklist(["queued", "running", "paused", "parked", "finished", "cancelled"]),
  createdAt: Instant,
  finishedAt: v.nullish(Instant, null),
  totalValue: v.nullish(Decimal, null),
  keptAt: v.optional(Instant),
});

export const createJobFields = (Instant) => ({
  id: Id,
  name: v.string(),
  valuePerRound: Decimal,
  note: Note,
  archived: v.boolean(),
  createdAt: Instant,
});

export const createSnapshotFields = (Instant) => ({
  id: Id,
  start: CalendarDate,
  end: CalendarDate,
  startsAt: Instant,
  endsAt: Instant,
  earned: Decimal,
  loggedMinutes: Count,
  targetWage: Wage,
  balanceMinutes: Decimal,
  dailyJson: v.string(),
  payComponents: v.array(PayComponent),
  paidAmount: v.optional(Decimal),
});
