import { Platform } from "react-native";

import { OngoingNotification } from "../../../modules/ongoing-notification";
import { TODAY_URL } from "../../deepLinks";
import { liveActivityColors } from "../../theme/colors";

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function buildContent({ isRunning, isOverTarget, timerStartsAt, text }) {
  const finishText = isOverTarget ? text.finish : `${text.finishLabel} ${text.finish}`;
  return {
    title: text.title,
    text: `${finishText} · ${text.balanceLabel} ${text.balance}`,
    // A notification's chronometer cannot pause, so a paused run shows its time as text.
    chronometerStartsAt: isRunning ? timerStartsAt : null,
    subText: isRunning ? null : `${text.status} · ${text.workedTime}`,
    chipText: isRunning ? null : text.status,
    color: liveActivityColors.logo,
    url: TODAY_URL,
  };
}

// Closing the dialog foregrounds the app, which calls `start` again. Requesting after a refusal
// would therefore loop.
async function requestPermissionOnce() {
  if (Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) return;
  const { status } = await OngoingNotification.getPermission();
  if (status === "undetermined") await OngoingNotification.requestPermission();
}

/** The live activity on Android: one ongoing notification. */
export function createLiveActivity() {
  return {
    async start(state) {
      await requestPermissionOnce();
      await OngoingNotification.createChannel(state.text.channelName);
      if (!(await OngoingNotification.isEnabled())) return "disabled";
      await OngoingNotification.show(buildContent(state));
      return "started";
    },

    async update(state) {
      if (!(await OngoingNotification.isVisible())) return;
      await OngoingNotification.show(buildContent(state));
    },

    async end() {
      await OngoingNotification.cancel();
    },
  };
}
