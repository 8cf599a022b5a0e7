import { formatTimer } from "../src/helpers/durationFormat";

/** Shows what the app last sent to the live activity. The time ticks here, as it does natively. */
export default function LiveActivityView({ activity, now }) {
  if (!activity) return <p className="hint">No live activity</p>;
  const { text, isRunning, timerStartsAt } = activity;
  const workedTime = isRunning ? formatTimer(Math.max(0, now - timerStartsAt)) : text.workedTime;
  return (
    <div className="live-activity" data-testid="live-activity">
      <div>
        {text.title} · {text.status}
      </div>
      <strong>{workedTime}</strong>
      <div>
        {text.finishLabel} {text.finish} · {text.balanceLabel} {text.balance}
      </div>
    </div>
  );
}
