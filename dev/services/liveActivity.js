import { getDevState, updateDevState } from "../devState";

export const liveActivity = {
  async start(state) {
    const { isLiveActivityDisabled } = getDevState();
    updateDevState({ liveActivity: isLiveActivityDisabled ? null : state });
    return isLiveActivityDisabled ? "disabled" : "started";
  },
  async update(state) {
    if (getDevState().liveActivity) updateDevState({ liveActivity: state });
  },
  end: async () => updateDevState({ liveActivity: null }),
};
