import { clearAllMockStorages } from "@react-native-async-storage/async-storage/jest";
import { AppState, Platform } from "react-native";

import appConfig from "../../../app.config";
import { StoreBilling } from "../../../modules/store-billing";
import { createPurchaseService } from ".";

jest.mock("../../../modules/store-billing", () => ({ StoreBilling: {} }));
jest.mock("expo-constants", () => ({ expoConfig: require("../../../app.config") }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);

const productId = appConfig.extra.supportProductId;
const buildTransaction = (status) => ({ id: "transaction-1", productId, status });
const flushPromises = () => new Promise(setImmediate);
const getOutcome = (call) => Promise.race([call, flushPromises().then(() => "unresolved")]);

let handlers;
let listener;

function addHandler(eventName, handler) {
  handlers.set(eventName, handler);
  return { remove: () => handlers.delete(eventName) };
}

async function emitEvent(eventName, payload) {
  handlers.get(eventName)?.(payload);
  await flushPromises();
}

async function launchService() {
  const service = createPurchaseService();
  const unsubscribe = service.subscribe(listener);
  await flushPromises();
  return { ...service, unsubscribe };
}

beforeEach(() => {
  handlers = new Map();
  listener = jest.fn();
  clearAllMockStorages();
  jest.spyOn(AppState, "addEventListener").mockImplementation(addHandler);
  jest.spyOn(console, "warn").mockImplementation(() => {});
  Object.assign(StoreBilling, {
    addListener: addHandler,
    requestPurchase: jest.fn().mockResolvedValue(buildTransaction("purchased")),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(),
  });
});

afterEach(() => jest.restoreAllMocks());

describe("purchaseSupport", () => {
  test("requests the product of app.config.js", async () => {
    await createPurchaseService().purchaseSupport();

    expect(StoreBilling.requestPurchase).toHaveBeenCalledWith(productId);
  });

  test.each([
    [buildTransaction("purchased"), "purchased"],
    [buildTransaction("pending"), "unresolved"],
    [buildTransaction("unverified"), "failed"],
    [{ status: "pending" }, "unresolved"],
    [{ status: "cancelled" }, "cancelled"],
  ])("store result %j is %s", async (result, expectedOutcome) => {
    StoreBilling.requestPurchase.mockResolvedValue(result);

    expect(await getOutcome(createPurchaseService().purchaseSupport())).toBe(expectedOutcome);
  });

  test.each([
    [[buildTransaction("purchased")], "purchased"],
    [[buildTransaction("pending")], "unresolved"],
    [[], "failed"],
  ])("an already owned product with transactions %j is %s", async (owned, expectedOutcome) => {
    StoreBilling.requestPurchase.mockResolvedValue({ status: "alreadyOwned" });
    StoreBilling.getUnfinishedTransactions.mockResolvedValue(owned);

    expect(await getOutcome(createPurchaseService().purchaseSupport())).toBe(expectedOutcome);
  });

  test("a store error fails only the current call", async () => {
    const { purchaseSupport } = createPurchaseService();
    StoreBilling.requestPurchase.mockRejectedValueOnce(new Error("offline"));

    await expect(purchaseSupport()).resolves.toBe("failed");
    await expect(purchaseSupport()).resolves.toBe("purchased");
  });

  test("finishes the purchased transaction", async () => {
    await createPurchaseService().purchaseSupport();

    expect(StoreBilling.finishTransaction).toHaveBeenCalledWith("transaction-1");
  });

  test("resolves purchased when finishing the transaction fails", async () => {
    StoreBilling.finishTransaction.mockRejectedValue(new Error("offline"));

    await expect(createPurchaseService().purchaseSupport()).resolves.toBe("purchased");
  });

  test("concurrent calls share one store request", async () => {
    const { purchaseSupport } = createPurchaseService();

    const outcomes = await Promise.all([purchaseSupport(), purchaseSupport()]);

    expect(outcomes).toEqual(["purchased", "purchased"]);
    expect(StoreBilling.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test("a pending call resolves on completion, even after a later call is cancelled", async () => {
    const { purchaseSupport } = await launchService();
    StoreBilling.requestPurchase.mockResolvedValueOnce({ status: "pending" });
    StoreBilling.requestPurchase.mockResolvedValueOnce({ status: "cancelled" });
    const pendingCall = purchaseSupport();
    await flushPromises();
    await expect(purchaseSupport()).resolves.toBe("cancelled");

    await emitEvent("onTransaction", buildTransaction("purchased"));

    expect(await getOutcome(pendingCall)).toBe("purchased");
  });
});

describe("subscribe", () => {
  test.each([
    [buildTransaction("purchased"), { listenerCount: 1, finishCount: 1 }],
    [buildTransaction("revoked"), { listenerCount: 0, finishCount: 1 }],
    [buildTransaction("pending"), { listenerCount: 0, finishCount: 0 }],
    [buildTransaction("unverified"), { listenerCount: 0, finishCount: 0 }],
    [
      { ...buildTransaction("purchased"), productId: "other" },
      { listenerCount: 0, finishCount: 0 },
    ],
  ])("event %j causes the calls %j", async (transaction, { listenerCount, finishCount }) => {
    await launchService();

    await emitEvent("onTransaction", transaction);

    expect(listener).toHaveBeenCalledTimes(listenerCount);
    expect(StoreBilling.finishTransaction).toHaveBeenCalledTimes(finishCount);
  });

  test("does not report a purchase that a call has already returned", async () => {
    await (await launchService()).purchaseSupport();

    await emitEvent("onTransaction", buildTransaction("purchased"));

    expect(listener).not.toHaveBeenCalled();
  });

  test("reports a purchase that completed before launch", async () => {
    StoreBilling.getUnfinishedTransactions.mockResolvedValue([buildTransaction("purchased")]);

    await launchService();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("retries a failed query on the next foreground", async () => {
    StoreBilling.getUnfinishedTransactions.mockRejectedValueOnce(new Error("offline"));
    StoreBilling.getUnfinishedTransactions.mockResolvedValue([buildTransaction("purchased")]);
    await launchService();

    await emitEvent("change", "active");

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("retries a failed finish on the next foreground", async () => {
    StoreBilling.finishTransaction.mockRejectedValueOnce(new Error("offline"));
    await (await launchService()).purchaseSupport();
    StoreBilling.getUnfinishedTransactions.mockResolvedValue([buildTransaction("purchased")]);

    await emitEvent("change", "active");

    expect(StoreBilling.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test("unsubscribing removes every event handler", async () => {
    (await launchService()).unsubscribe();

    expect(handlers.size).toBe(0);
  });
});

describe("on Android", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("Google Play is not queried before the user starts a purchase", async () => {
    await launchService();
    await emitEvent("change", "active");

    expect(StoreBilling.getUnfinishedTransactions).not.toHaveBeenCalled();
  });

  test("a pending purchase is recovered on a later launch, even after an empty query", async () => {
    StoreBilling.requestPurchase.mockResolvedValue(buildTransaction("pending"));
    await getOutcome((await launchService()).purchaseSupport());
    await emitEvent("change", "active");
    StoreBilling.getUnfinishedTransactions.mockResolvedValue([buildTransaction("purchased")]);

    await launchService();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("queries stop after a launch finds no unfinished transaction", async () => {
    await (await launchService()).purchaseSupport();

    await launchService();
    await launchService();

    expect(StoreBilling.getUnfinishedTransactions).toHaveBeenCalledTimes(1);
  });
});
