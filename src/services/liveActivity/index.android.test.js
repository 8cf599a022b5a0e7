import { Platform } from "react-native";

import { OngoingNotification } from "../../../modules/ongoing-notification";
import { createLiveActivity } from ".";
import { overTargetState, pausedState, runningState } from "./__fixtures__/states";

jest.mock("../../../modules/ongoing-notification", () => ({ OngoingNotification: {} }));

function installFakeDevice({ apiLevel = 36, dialogResult = "granted", isChannelOn = true } = {}) {
  const device = { permission: "undetermined", dialogCount: 0, notification: null };
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  Object.assign(OngoingNotification, {
    getPermission: async () => ({ status: device.permission }),
    requestPermission: async () => {
      device.dialogCount += 1;
      device.permission = dialogResult;
      return { status: dialogResult };
    },
    createChannel: async (name) => {
      device.channelName = name;
    },
    isEnabled: async () => isChannelOn && (apiLevel < 33 || device.permission === "granted"),
    isVisible: async () => device.notification !== null,
    show: async (content) => {
      device.notification = content;
    },
    cancel: async () => {
      device.notification = null;
    },
  });
  return device;
}

describe("notification content", () => {
  test("a running run has a chronometer, the finish time and the balance", async () => {
    const device = installFakeDevice();

    await createLiveActivity().start(runningState);

    expect(device.notification).toEqual({
      title: "Gear housing A12 × 4, +1 more",
      text: "Finish 11:30 · Period +4:45",
      chronometerStartsAt: runningState.timerStartsAt,
      subText: null,
      chipText: null,
      color: expect.stringMatching(/^#[0-9A-F]{6}$/i),
      url: "piecewise://today",
    });
  });

  test("a paused run has static text instead of the chronometer", async () => {
    const device = installFakeDevice();

    await createLiveActivity().start(pausedState);

    expect(device.notification).toMatchObject({
      text: "Finish 0:30 after resume · Period +4:45",
      chronometerStartsAt: null,
      subText: "Paused · 1:30:00",
      chipText: "Paused",
    });
  });

  test("a run over target has no finish label", async () => {
    const device = installFakeDevice();

    await createLiveActivity().start(overTargetState);

    expect(device.notification.text).toBe("Over target · Period +4:45");
  });
});

describe("start", () => {
  test("resolves started once the user grants the permission", async () => {
    const device = installFakeDevice();

    await expect(createLiveActivity().start(runningState)).resolves.toBe("started");
    expect(device.dialogCount).toBe(1);
  });

  test("creates the channel with the translated name", async () => {
    const device = installFakeDevice();

    await createLiveActivity().start(runningState);

    expect(device.channelName).toBe("Active run");
  });

  test.each([
    ["the user refuses the permission", { dialogResult: "denied" }],
    ["the channel is off", { isChannelOn: false }],
  ])("resolves disabled when %s", async (_, options) => {
    const device = installFakeDevice(options);

    await expect(createLiveActivity().start(runningState)).resolves.toBe("disabled");
    expect(device.notification).toBeNull();
  });

  test("does not request a refused permission again", async () => {
    const device = installFakeDevice({ dialogResult: "denied" });

    await createLiveActivity().start(runningState);
    await createLiveActivity().start(runningState);

    expect(device.dialogCount).toBe(1);
  });

  test("resolves started after the user grants the permission in system settings", async () => {
    const device = installFakeDevice({ dialogResult: "denied" });
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);
    device.permission = "granted";

    await expect(liveActivity.start(runningState)).resolves.toBe("started");
  });

  test("requests no permission before Android 13", async () => {
    const device = installFakeDevice({ apiLevel: 32 });

    await expect(createLiveActivity().start(runningState)).resolves.toBe("started");
    expect(device.dialogCount).toBe(0);
  });
});

describe("update", () => {
  test("replaces the content of the notification", async () => {
    const device = installFakeDevice();
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);

    await liveActivity.update(pausedState);

    expect(device.notification.subText).toBe("Paused · 1:30:00");
  });

  test("does not post a notification that the user dismissed", async () => {
    const device = installFakeDevice();
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);
    device.notification = null;

    await liveActivity.update(pausedState);

    expect(device.notification).toBeNull();
  });
});

test("end removes the notification of an earlier launch", async () => {
  const device = installFakeDevice();
  await createLiveActivity().start(runningState);

  await createLiveActivity().end();

  expect(device.notification).toBeNull();
});
