import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import App from "../../src/App";
import { parseTime } from "./builders";
import { prepareDevice, readStoredData } from "./store";

// Longer than a sheet's animation and the double-tap interval.
const SETTLE_MS = 350;

/** Lets `durationMs` pass with the app in the foreground, firing every timer. */
export const runTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Finishes pending work and short timers without moving the clock. */
export async function settleApp() {
  const now = Date.now();
  await runTimers(SETTLE_MS);
  jest.setSystemTime(now);
}

async function mountApp(services) {
  render(
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await runTimers(0);
  await settleApp();
}

/** Renders the app on a device from `prepareDevice(options)`, and resolves its services and controls. */
export async function renderApp(options) {
  const services = await prepareDevice(options);
  await mountApp(services);

  async function setForeground(isActive) {
    await act(async () => services.appState.setActive(isActive));
    await settleApp();
  }

  return {
    ...services,
    setForeground,
    readData: () => readStoredData(services.storage),

    /** Leaves the app, and returns to it at `time`. */
    async returnAt(time) {
      await setForeground(false);
      jest.setSystemTime(parseTime(time));
      await setForeground(true);
    },

    /** Force-quits the app, and launches it again, at `time` if given. */
    async relaunch(time) {
      screen.unmount();
      if (time) jest.setSystemTime(parseTime(time));
      await mountApp(services);
    },
  };
}
