import Constants from "expo-constants";
import { AppState, Platform } from "react-native";

import { StoreBilling } from "../../../modules/store-billing";
import { createRecoveryFlag } from "./recoveryFlag";

// The store keeps an unfinished transaction, so the next launch or foreground retries it.
function logRetryableError(error) {
  console.warn("Store transaction recovery failed; retrying on the next foreground", error);
}

/** The support purchase: one consumable in the App Store and in Google Play. */
export function createPurchaseService() {
  const productId = Constants.expoConfig.extra.supportProductId;
  const recoveryFlag = createRecoveryFlag();
  const listeners = new Set();
  const deliveredTransactionIds = new Set();
  // The `resolve` functions of the `purchaseSupport` calls that have no outcome yet.
  const unresolvedCalls = new Set();
  let activeRequest = null;
  let hasRequestedPurchase = false;

  function processTransaction(transaction, { shouldNotify }) {
    const { id, status } = transaction;
    if (transaction.productId !== productId) return;

    // The store can report one transaction as a result, as an event and in a query.
    if (status === "purchased" && !deliveredTransactionIds.has(id)) {
      deliveredTransactionIds.add(id);
      unresolvedCalls.forEach((resolve) => resolve("purchased"));
      unresolvedCalls.clear();
      if (shouldNotify) listeners.forEach((listener) => listener());
    }
    // Not awaited: the payment is complete, so finishing cannot change or delay the outcome.
    if (status === "purchased" || status === "revoked") {
      StoreBilling.finishTransaction(id).catch(logRetryableError);
    }
  }

  async function getUnfinishedTransactions() {
    const transactions = await StoreBilling.getUnfinishedTransactions();
    return transactions.filter((transaction) => transaction.productId === productId);
  }

  async function recoverTransactions() {
    // Google's billing client bundles a diagnostics uploader, so it stays disconnected until the
    // user starts a purchase.
    if (Platform.OS === "android" && !(await recoveryFlag.isSet())) return;

    const transactions = await getUnfinishedTransactions();
    transactions.forEach((transaction) => processTransaction(transaction, { shouldNotify: true }));
    // A query can miss a purchase in progress, so only a later launch clears the flag.
    if (transactions.length === 0 && !hasRequestedPurchase) await recoveryFlag.clear();
  }

  /** Resolves "purchased", "cancelled", "pending" or "failed". */
  async function requestPurchase() {
    try {
      hasRequestedPurchase = true;
      await recoveryFlag.set();
      let result = await StoreBilling.requestPurchase(productId);
      if (result.status === "alreadyOwned") {
        result = (await getUnfinishedTransactions())[0] ?? result;
      }
      processTransaction(result, { shouldNotify: false });
      return ["purchased", "cancelled", "pending"].includes(result.status)
        ? result.status
        : "failed";
    } catch (error) {
      console.warn(`Purchase of productId ${productId} failed`, error);
      return "failed";
    }
  }

  return {
    /**
     * Resolves "purchased", "cancelled" or "failed", and never rejects. A pending purchase leaves
     * it unresolved until `subscribe` observes the completed transaction.
     */
    purchaseSupport() {
      // The store shows one purchase sheet at a time, so concurrent calls share a request.
      activeRequest ??= requestPurchase().finally(() => {
        activeRequest = null;
      });
      return new Promise((resolve) => {
        unresolvedCalls.add(resolve);
        activeRequest.then((status) => {
          if (status === "pending") return;
          unresolvedCalls.delete(resolve);
          resolve(status);
        });
      });
    },

    /** Calls `listener` for each successful purchase that is not the direct result of a request. */
    subscribe(listener) {
      listeners.add(listener);
      const subscriptions = [
        StoreBilling.addListener("onTransaction", (transaction) =>
          processTransaction(transaction, { shouldNotify: true }),
        ),
        AppState.addEventListener("change", (appState) => {
          if (appState === "active") recoverTransactions().catch(logRetryableError);
        }),
      ];
      recoverTransactions().catch(logRetryableError);

      return () => {
        listeners.delete(listener);
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
