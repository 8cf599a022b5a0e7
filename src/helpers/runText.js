import { DAY_MS } from "../domain/time";
import { formatDuration, getBalanceSign } from "./durationFormat";

// The no-break space keeps the count on the line of its sign.
export const formatLineTitle = (line) => `${line.jobNameSnapshot} ×\u00A0${line.rounds}`;

export function formatRunTitle(lines, t) {
  if (lines.length === 0) return t("runs.untitled");
  const first = formatLineTitle(lines[0]);
  return lines.length === 1 ? first : t("runs.titleWithMore", { first, more: lines.length - 1 });
}

export function formatRunBalance(balanceMs, t) {
  const sign = getBalanceSign(balanceMs);
  if (sign === 0) return t("runs.onTarget");
  const duration = formatDuration(balanceMs);
  return sign > 0 ? t("runs.ahead", { duration }) : t("runs.behind", { duration });
}

/** A clock time would be ambiguous a day or more ahead, so that is given as a duration. */
export const formatEstimatedFinish = ({ remainingMs, now }, t, formatTime) =>
  remainingMs < DAY_MS
    ? formatTime(now + remainingMs)
    : t("timer.finishIn", { duration: formatDuration(remainingMs) });

export const formatSegmentRange = ({ start, end }, t, formatTime) =>
  `${formatTime(start)} – ${end === null ? t("segments.now") : formatTime(end)}`;
