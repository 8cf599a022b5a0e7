// Limits of the forms. Stored and restored records may exceed them.
import { HOUR_MS } from "./time";

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CURRENCY_LENGTH = 5;
export const MAX_AMOUNT_DECIMALS = 4;
export const MAX_JOB_VALUE = 100_000;
export const MAX_TARGET_WAGE = 1_000_000;
export const MAX_PAY_AMOUNT = 10_000_000;
export const MAX_PAID_AMOUNT = 1_000_000_000;
export const MAX_ROUNDS = 99;
export const MAX_DISRUPTION_MINUTES = 1440;
export const MAX_DAY_START_HOUR = 12;
export const MAX_SEGMENT_MS = 16 * HOUR_MS;
