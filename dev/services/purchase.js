import { getDevState } from "../devState";
import { waitForDelay } from "./waitForDelay";

export const purchase = {
  async purchaseSupport() {
    const { purchaseOutcome, purchaseDelayMs } = getDevState();
    await waitForDelay(purchaseDelayMs);
    return purchaseOutcome;
  },
  // This store answers every purchase through its call.
  subscribe: () => () => {},
};
