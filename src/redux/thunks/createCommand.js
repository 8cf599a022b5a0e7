import { containsInstant } from "../../domain/time";
import { selectLaunchStatus, selectToday } from "../selectors/state";
import { commitCalendar } from "./commit";

/**
 * Turns `execute(context, ...args)` into a thunk. Commands run one at a time, so the state cannot
 * change while one awaits storage, and each starts with the elapsed periods closed. A command that
 * rejects has changed nothing. `context.now` is the time of dispatch.
 */
export const createCommand =
  (execute) =>
  (...args) =>
  (dispatch, getState, { services, writeQueue, enqueueCommand }) => {
    const context = { dispatch, getState, services, writeQueue, now: services.clock.getNow() };
    return enqueueCommand(async () => {
      const isReady = selectLaunchStatus(getState()) === "ready";
      if (isReady && !containsInstant(selectToday(getState()), context.now)) {
        await commitCalendar(context);
      }
      return execute(context, ...args);
    });
  };
