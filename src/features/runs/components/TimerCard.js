import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import {
  GradientCard,
  Pill,
  SpreadRow,
  Text,
  useCurrentTime,
  useFormatters,
} from "../../../components";
import { calculateRunFigures, getTimerOrigin, isRunning } from "../../../domain/runs";
import { formatDuration, getBalanceSign } from "../../../helpers/durationFormat";
import { formatEstimatedFinish, formatRunBalance } from "../../../helpers/runText";
import { selectTargetWage } from "../../../redux/selectors/state";
import { TOTALS_INTERVAL_MS } from "../hooks/useTotalsTime";
import LiveTimer from "./LiveTimer";
import TimerLines from "./TimerLines";

function BalancePill({ balanceMs }) {
  const { t } = useTranslation();
  const sign = getBalanceSign(balanceMs);
  if (sign > 0) {
    const text = t("timer.aheadIfDone", { duration: formatDuration(balanceMs) });
    return <Pill tone="successOnGradient" icon="caret-up" text={text} />;
  }
  const text = formatRunBalance(balanceMs, t);
  return sign < 0 ? (
    <Pill tone="dangerOnGradient" icon="caret-down" text={text} />
  ) : (
    <Pill tone="successOnGradient" icon="checkmark" text={text} />
  );
}

function LabelledValue({ label, value }) {
  return (
    <Text color="onPrimary">
      {label}{" "}
      <Text variant="button" color="onPrimary">
        {value}
      </Text>
    </Text>
  );
}

function FinishEstimate({ balanceMs, now }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (getBalanceSign(balanceMs) < 0) {
    return (
      <Text variant="bodyStrong" color="onPrimary">
        {t("timer.overTargetBy", { duration: formatDuration(balanceMs) })}
      </Text>
    );
  }
  const value = formatEstimatedFinish({ remainingMs: balanceMs, now }, t, formatTime);
  return <LabelledValue label={t("timer.estimatedFinish")} value={value} />;
}

export default function TimerCard({ run }) {
  const { t } = useTranslation();
  const targetWage = useSelector(selectTargetWage);
  // A paused run ticks too, since its estimated finish moves with the clock.
  const now = useCurrentTime(TOTALS_INTERVAL_MS, getTimerOrigin(run) ?? 0);
  const { targetMs, balanceMs } = calculateRunFigures(run, targetWage, now);
  const runningGradient = getBalanceSign(balanceMs) < 0 ? "overTarget" : "running";

  return (
    <GradientCard gradient={isRunning(run) ? runningGradient : "paused"}>
      <SpreadRow>
        <Pill
          tone="onGradient"
          icon={isRunning(run) ? "ellipse" : "pause"}
          text={t(`runs.state.${run.state}`)}
        />
        {balanceMs !== null && <BalancePill balanceMs={balanceMs} />}
      </SpreadRow>
      <LiveTimer run={run} targetMs={targetMs} />
      <SpreadRow>
        <LabelledValue label={t("figures.target")} value={formatDuration(targetMs)} />
        {balanceMs !== null && <FinishEstimate balanceMs={balanceMs} now={now} />}
      </SpreadRow>
      <TimerLines run={run} />
    </GradientCard>
  );
}
