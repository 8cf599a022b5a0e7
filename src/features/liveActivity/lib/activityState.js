import { calculateRunFigures, isRunning } from "../../../domain/runs";
import { DAY_MS } from "../../../domain/time";
import {
  formatBalance,
  formatDuration,
  formatTimer,
  getBalanceSign,
} from "../../../helpers/durationFormat";
import { NO_VALUE } from "../../../helpers/numberFormat";
import { formatEstimatedFinish, formatRunTitle } from "../../../helpers/runText";

// The largest value at the smallest wage would end beyond the range of a date.
const MAX_TARGET_MS = 365 * DAY_MS;

/** Builds the JSON state that the `liveActivity` service displays. */
export function createActivityState({ run, targetWage, periodBalanceMs, t, formatTime }, now) {
  const { loggedMs, targetMs, balanceMs } = calculateRunFigures(run, targetWage, now);
  const isOverTarget = balanceMs !== null && balanceMs < 0;

  function getFinishText() {
    if (balanceMs === null) return NO_VALUE;
    if (isOverTarget) return t("liveActivity.overTarget");
    // A clock time would go stale while the run is paused.
    return isRunning(run)
      ? formatEstimatedFinish({ remainingMs: balanceMs, now }, t, formatTime)
      : t("liveActivity.afterResume", { duration: formatDuration(balanceMs) });
  }

  return {
    isRunning: isRunning(run),
    isOverTarget,
    isBalanceNegative: getBalanceSign(periodBalanceMs) < 0,
    timerStartsAt: now - loggedMs,
    workedMs: loggedMs,
    targetMs: Math.min(Math.round(targetMs ?? 0), MAX_TARGET_MS),
    text: {
      title: formatRunTitle(run.lines, t),
      status: t(`runs.state.${run.state}`),
      workedTime: formatTimer(loggedMs),
      finishLabel: t("liveActivity.finish"),
      finish: getFinishText(),
      overTarget: t("liveActivity.overTarget"),
      balanceLabel: t("tabs.period"),
      balance: formatBalance(periodBalanceMs),
      channelName: t("liveActivity.channel"),
    },
  };
}
