import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../../components";
import { MINUTE_MS } from "../../../domain/time";
import { changeSettings } from "../../../redux/thunks/settings";

const PURCHASE_TIMEOUT_MS = MINUTE_MS;

/** `status` is "idle", "waiting", "timedOut", or the outcome of the last purchase. */
export default function useSupportPurchase() {
  const dispatch = useDispatch();
  const { purchase } = useServices();
  const [status, setStatus] = useState("idle");

  // The timeout only changes the message. The purchase goes on, and a late success still counts.
  useEffect(() => {
    if (status !== "waiting") return undefined;
    const timer = setTimeout(() => setStatus("timedOut"), PURCHASE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function startPurchase() {
    setStatus("waiting");
    purchase.purchaseSupport().then(async (outcome) => {
      if (outcome === "purchased") await dispatch(changeSettings({ supporter: true }));
      setStatus(outcome);
    });
  }

  return { status, startPurchase };
}
