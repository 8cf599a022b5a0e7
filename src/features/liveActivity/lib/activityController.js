import { shallowEqual } from "react-redux";

import { MINUTE_MS } from "../../../domain/time";
import { createSerialQueue } from "../../../helpers/serialQueue";

const UPDATE_INTERVAL_MS = MINUTE_MS;

/**
 * Keeps the `liveActivity` service in step with a source: the input of `createState`, or
 * null when nothing should show. `start` and `end` are sent at once, `update` once a minute at most.
 */
export function createActivityController({ liveActivity, createState, onStartSettled }) {
  const enqueue = createSerialQueue();
  let source = null;
  let isStartNeeded = true;
  let isUpdatePending = false;
  let throttleTimer = null;

  // A failure must not reach the timer. The next change or foreground starts the activity anew.
  const callService = (call) =>
    enqueue(call).catch(() => {
      isStartNeeded = true;
    });

  function resetThrottle() {
    clearTimeout(throttleTimer);
    throttleTimer = null;
    isUpdatePending = false;
  }

  function sendState(send) {
    const state = createState(source);
    resetThrottle();
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      sendPendingUpdate();
    }, UPDATE_INTERVAL_MS);
    callService(() => send(state));
  }

  function sendPendingUpdate() {
    if (isUpdatePending) sendState((state) => liveActivity.update(state));
  }

  function startActivity() {
    isStartNeeded = false;
    sendState(async (state) => onStartSettled(await liveActivity.start(state)));
  }

  function endActivity() {
    isStartNeeded = true;
    resetThrottle();
    callService(() => liveActivity.end());
  }

  return {
    /** For launch and foreground, when the system may hold a stale activity or have dropped ours. */
    reconcile(nextSource) {
      source = nextSource;
      if (source) startActivity();
      else endActivity();
    },

    handleChange(nextSource) {
      if (shallowEqual(source, nextSource)) return;
      if (source && source.run.id !== nextSource?.run.id) endActivity();
      source = nextSource;
      if (!source) return;
      isUpdatePending = true;
      if (isStartNeeded) startActivity();
      else if (throttleTimer === null) sendPendingUpdate();
    },

    sendPendingUpdate,
    dispose: resetThrottle,
  };
}
