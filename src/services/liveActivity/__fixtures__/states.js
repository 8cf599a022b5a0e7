export const HOUR_MS = 60 * 60 * 1000;

export const runningState = {
  isRunning: true,
  isOverTarget: false,
  isBalanceNegative: false,
  timerStartsAt: Date.parse("2027-01-13T09:30:00+01:00"),
  workedMs: 1.5 * HOUR_MS,
  targetMs: 2 * HOUR_MS,
  text: {
    title: "Gear housing A12 × 4, +1 more",
    status: "Running",
    workedTime: "1:30:00",
    finishLabel: "Finish",
    finish: "11:30",
    overTarget: "Over target",
    balanceLabel: "Period",
    balance: "+4:45",
    channelName: "Active run",
  },
};

export const pausedState = {
  ...runningState,
  isRunning: false,
  text: { ...runningState.text, status: "Paused", finish: "0:30 after resume" },
};

export const overTargetState = {
  ...runningState,
  isOverTarget: true,
  workedMs: 30 * HOUR_MS,
  text: { ...runningState.text, workedTime: "30:00:00", finish: "Over target" },
};
