import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const haptics = {
  playImpact() {
    // A phone without a vibrator rejects, and the action itself has succeeded.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
  },
};
