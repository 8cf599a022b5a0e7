import { createLiveActivity as createActivityFactory } from "expo-widgets";

import { TODAY_URL } from "../../deepLinks";
import { liveActivityColors } from "../../theme/colors";
import { RunActivityLayout } from "./RunActivityLayout";

const ACTIVITY_NAME = "RunActivity";
const DISABLED_ERROR_CODE = "ERR_LIVE_ACTIVITIES_NOT_SUPPORTED";
const NOT_FOUND_ERROR_CODE = "ERR_LIVE_ACTIVITY_NOT_FOUND";

const buildProps = (state) => ({ ...state, colors: liveActivityColors });

// iOS renders the layout again at the stale date, so "over target" appears without an update.
function getStaleDate({ isRunning, isOverTarget, timerStartsAt, targetMs }) {
  const hasUpcomingFinish = isRunning && !isOverTarget && targetMs > 0;
  return hasUpcomingFinish ? new Date(timerStartsAt + targetMs) : undefined;
}

async function endActivity(activity) {
  try {
    await activity.end("immediate");
  } catch (error) {
    // The user or the system can dismiss an activity at any time.
    if (error.code !== NOT_FOUND_ERROR_CODE) throw error;
  }
}

/** The live activity on iOS: lock screen, Dynamic Island and Apple Watch. */
export function createLiveActivity() {
  const factory = createActivityFactory(ACTIVITY_NAME, RunActivityLayout);
  // `getInstances` omits an expired activity, although it stays on the lock screen for up to
  // 4 hours. Only a reference obtained before the expiry can remove it.
  const knownActivities = new Map();

  function trackActivity(activity) {
    knownActivities.set(activity.getId(), activity);
  }

  function syncActiveActivities() {
    const activities = factory.getInstances();
    activities.forEach(trackActivity);
    return activities;
  }

  async function endKnownActivities({ exceptId } = {}) {
    for (const [id, activity] of knownActivities) {
      if (id === exceptId) continue;
      await endActivity(activity);
      knownActivities.delete(id);
    }
  }

  return {
    async start(state) {
      try {
        const [activity] = syncActiveActivities();
        await endKnownActivities({ exceptId: activity?.getId() });
        if (activity) await activity.update(buildProps(state), getStaleDate(state));
        else trackActivity(factory.start(buildProps(state), TODAY_URL, getStaleDate(state)));
        return "started";
      } catch (error) {
        if (error.code === DISABLED_ERROR_CODE) return "disabled";
        throw error;
      }
    },

    async update(state) {
      const [activity] = syncActiveActivities();
      await activity?.update(buildProps(state), getStaleDate(state));
    },

    async end() {
      syncActiveActivities();
      await endKnownActivities();
    },
  };
}
