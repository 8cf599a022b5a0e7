import { createLiveActivity as createActivityFactory } from "expo-widgets";

import { liveActivityColors } from "../../theme/colors";
import { createLiveActivity } from ".";
import { overTargetState, pausedState, runningState } from "./__fixtures__/states";

jest.mock("expo-widgets", () => ({ createLiveActivity: jest.fn() }));

const buildError = (code) => Object.assign(new Error(code), { code });

// The activities on the lock screen. As in ActivityKit, an expired one stays until it is ended.
let visibleActivities;
let factory;

function createFakeFactory() {
  let activityCount = 0;
  return {
    getInstances: () => visibleActivities.filter((activity) => !activity.isExpired),
    start: jest.fn((props, url, staleDate) => {
      const id = `activity-${++activityCount}`;
      const activity = { id, props, url, staleDate, getId: () => id };
      activity.update = async (nextProps, nextStaleDate) => {
        Object.assign(activity, { props: nextProps, staleDate: nextStaleDate });
      };
      activity.end = async (dismissalPolicy) => {
        if (!visibleActivities.includes(activity)) throw buildError("ERR_LIVE_ACTIVITY_NOT_FOUND");
        if (dismissalPolicy !== "immediate") return;
        visibleActivities = visibleActivities.filter((other) => other !== activity);
      };
      visibleActivities.push(activity);
      return activity;
    }),
  };
}

function failNextStart(code) {
  factory.start.mockImplementationOnce(() => {
    throw buildError(code);
  });
}

beforeEach(() => {
  visibleActivities = [];
  factory = createFakeFactory();
  createActivityFactory.mockReturnValue(factory);
});

describe("start", () => {
  test("shows one activity that links to Today", async () => {
    await expect(createLiveActivity().start(runningState)).resolves.toBe("started");

    expect(visibleActivities).toMatchObject([
      { props: { ...runningState, colors: liveActivityColors }, url: "piecewise://today" },
    ]);
  });

  test("sets the stale date to the estimated finish", async () => {
    await createLiveActivity().start(runningState);

    expect(visibleActivities[0].staleDate).toEqual(new Date("2027-01-13T11:30:00+01:00"));
  });

  test.each([
    ["is paused", pausedState],
    ["is over target", overTargetState],
    ["has no target", { ...runningState, targetMs: 0 }],
  ])("sets no stale date when the run %s", async (_, state) => {
    await createLiveActivity().start(state);

    expect(visibleActivities[0].staleDate).toBeUndefined();
  });

  test("reuses the activity that survived a force-quit", async () => {
    await createLiveActivity().start(runningState);

    await createLiveActivity().start(pausedState);

    expect(visibleActivities).toMatchObject([{ id: "activity-1", props: pausedState }]);
  });

  test("ends duplicates", async () => {
    factory.start(pausedState);
    factory.start(pausedState);
    factory.start(pausedState);

    await createLiveActivity().start(runningState);

    expect(visibleActivities).toMatchObject([{ props: runningState }]);
  });

  test("replaces an expired activity", async () => {
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);
    visibleActivities[0].isExpired = true;

    await liveActivity.start(overTargetState);

    expect(visibleActivities).toMatchObject([{ id: "activity-2", props: overTargetState }]);
  });

  test("replaces an activity that the user dismissed", async () => {
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);
    visibleActivities = [];

    await liveActivity.start(runningState);

    expect(visibleActivities).toMatchObject([{ id: "activity-2" }]);
  });

  test("resolves disabled when the system disables live activities", async () => {
    failNextStart("ERR_LIVE_ACTIVITIES_NOT_SUPPORTED");

    await expect(createLiveActivity().start(runningState)).resolves.toBe("disabled");
  });

  test("rejects on any other error", async () => {
    failNextStart("ERR_START_LIVE_ACTIVITY");

    await expect(createLiveActivity().start(runningState)).rejects.toThrow("ERR_START");
  });
});

describe("update", () => {
  test("replaces the props and the stale date", async () => {
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);

    await liveActivity.update(pausedState);

    expect(visibleActivities).toMatchObject([{ props: pausedState, staleDate: undefined }]);
  });

  test("does not create an activity", async () => {
    await createLiveActivity().update(runningState);

    expect(visibleActivities).toEqual([]);
  });
});

describe("end", () => {
  test("removes every activity of an earlier launch", async () => {
    factory.start(runningState);
    factory.start(runningState);

    await createLiveActivity().end();

    expect(visibleActivities).toEqual([]);
  });

  test("removes an expired activity", async () => {
    const liveActivity = createLiveActivity();
    await liveActivity.start(runningState);
    visibleActivities[0].isExpired = true;

    await liveActivity.end();

    expect(visibleActivities).toEqual([]);
  });

  test("resolves when there is no activity", async () => {
    await expect(createLiveActivity().end()).resolves.toBeUndefined();
  });
});
