import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createFakeLiveActivity } from "../fakes/liveActivity";
import { SWEDISH_LOCALE } from "../fakes/services";
import { buildQueuedRun, buildRun, buildRunningRun, parseTime } from "../support/builders";
import { renderApp, runTimers, settleApp } from "../support/renderApp";
import { openSetting, openTab, tapButton, tapControl } from "../support/user";

/** Returns the method names of the recorded calls, and clears the record. */
const drainCalledMethods = (app) => app.liveActivity.calls.splice(0).map(({ method }) => method);

const getLastState = (app) => app.liveActivity.calls.at(-1).state;

async function renderRunningApp() {
  const app = await renderApp({ now: "10:12", runs: [buildRunningRun(), buildQueuedRun()] });
  expect(drainCalledMethods(app)).toEqual(["start"]);
  return app;
}

test("a launch without an active run ends any activity left behind", async () => {
  expect(drainCalledMethods(await renderApp())).toEqual(["end"]);
});

test("Start sends worked time, estimated finish and period balance at once", async () => {
  const app = await renderApp({ now: "11:00", runs: [buildRun(), buildQueuedRun()] });
  await tapButton("Start Bracket × 1");
  expect(app.liveActivity.calls.at(-1)).toMatchObject({
    method: "start",
    state: {
      isRunning: true,
      timerStartsAt: parseTime("11:00"),
      text: { workedTime: "0:00:00", finish: "11:30", balance: "+1:00" },
    },
  });
});

test("a paused run shows a still time and its finish as time after resume", async () => {
  const app = await renderRunningApp();
  await tapButton("Pause");
  await runTimers(60_000);
  expect(getLastState(app)).toMatchObject({
    isRunning: false,
    text: { workedTime: "3:12:00", finish: "0:48 after resume" },
  });
});

test("a run past its target says so", async () => {
  const app = await renderApp({ now: "11:30", runs: [buildRunningRun()] });
  expect(getLastState(app)).toMatchObject({ isOverTarget: true, text: { finish: "Over target" } });
});

test("changes within a minute become one update with the latest state", async () => {
  const app = await renderRunningApp();
  await tapButton("Pause");
  await tapButton("Resume");
  await runTimers(55_000);
  expect(app.liveActivity.calls).toEqual([]);
  await runTimers(5000);
  expect(app.liveActivity.calls).toMatchObject([{ method: "update", state: { isRunning: true } }]);
});

test("elapsed time alone sends nothing", async () => {
  const app = await renderRunningApp();
  await runTimers(180_000);
  expect(drainCalledMethods(app)).toEqual([]);
});

test("a change more than a minute after the last call is sent at once", async () => {
  const app = await renderRunningApp();
  await runTimers(61_000);
  await tapButton("Pause");
  expect(drainCalledMethods(app)).toEqual(["update"]);
});

test("a pending update is sent when the app leaves the foreground", async () => {
  const app = await renderRunningApp();
  await tapButton("Pause");
  await app.setForeground(false);
  expect(drainCalledMethods(app)).toEqual(["update"]);
});

test.each([[["Finish"]], [["Park"]], [["Cancel", "Cancel run"]], [["Pause", "Finish"]]])(
  "%j five seconds after the start ends it at once, and nothing follows",
  async (buttonNames) => {
    const app = await renderRunningApp();
    await runTimers(5000);
    for (const name of buttonNames) await tapButton(name);
    expect(drainCalledMethods(app)).toEqual(["end"]);
    await runTimers(60_000);
    expect(drainCalledMethods(app)).toEqual([]);
  },
);

test("switching to another run replaces the activity at once", async () => {
  const app = await renderRunningApp();
  await tapButton("Start Bracket × 1");
  await tapButton(/^Park it/);
  expect(drainCalledMethods(app)).toEqual(["end", "start"]);
});

test("returning after the 8-hour expiry starts it again", async () => {
  const app = await renderRunningApp();
  await app.returnAt("18:30");
  expect(drainCalledMethods(app)).toEqual(["start"]);
});

test("the switch in Settings ends and starts it", async () => {
  const app = await renderRunningApp();
  await openTab("Settings");
  await tapControl("switch", "Live activity");
  await tapControl("switch", "Live activity");
  expect(drainCalledMethods(app)).toEqual(["end", "start"]);
});

describe("when the system has disabled it", () => {
  async function renderDisabled() {
    const liveActivity = Object.assign(createFakeLiveActivity(), { startOutcome: "disabled" });
    const app = await renderApp({ runs: [buildRunningRun()], services: { liveActivity } });
    await openTab("Settings");
    return app;
  }

  test("Settings explains this", async () => {
    await renderDisabled();
    expect(screen.getByText(/don't allow Piecewise on the lock screen/)).toBeOnTheScreen();
  });

  test("Settings links to the system settings", async () => {
    const app = await renderDisabled();
    await tapButton("Open phone settings");
    expect(app.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test("the notice goes away once it is allowed", async () => {
    const app = await renderDisabled();
    app.liveActivity.startOutcome = "started";
    await app.returnAt("12:01");
    expect(screen.queryByText(/don't allow Piecewise/)).toBeNull();
  });
});

test("a failing service does not affect the timer", async () => {
  const rejectCall = () => Promise.reject(new Error("ActivityKit failure"));
  const app = await renderApp({
    runs: [buildQueuedRun()],
    services: { liveActivity: { start: rejectCall, update: rejectCall, end: rejectCall } },
  });
  await tapButton("Start Bracket × 1");
  await tapButton("Finish");
  expect((await app.readData()).runs).toMatchObject([{ state: "finished" }]);
});

test("its text is in the device's language", async () => {
  const app = await renderApp({
    runs: [buildRun({ state: "paused" })],
    services: { getLocale: () => SWEDISH_LOCALE },
  });
  expect(getLastState(app).text).toMatchObject({ status: "Pausad", finish: "1:00 efter pausen" });
});

test("its link opens Today", async () => {
  await renderRunningApp();
  await openSetting("Backup and restore");
  const urlListeners = Linking.addEventListener.mock.calls
    .slice(-2)
    .map(([, listener]) => listener);
  await act(async () => urlListeners.forEach((listener) => listener({ url: "piecewise://today" })));
  await settleApp();
  expect(screen.getByRole("timer")).toBeOnTheScreen();
});
