import { runInNewContext } from "node:vm";

import * as components from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";

import { liveActivityColors } from "../../theme/colors";
import { HOUR_MS, overTargetState, pausedState, runningState } from "./__fixtures__/states";
import { RunActivityLayout } from "./RunActivityLayout";

const { Image, ProgressView, Text } = components;
const DETAILED_SLOTS = ["banner", "bannerSmall", "expandedBottom"];
const TIMER_SLOTS = [...DETAILED_SLOTS, "compactTrailing"];

// Like the widget extension: source text in, JSON props, and no access to the app's modules.
function evaluateLayout(state, environment = { isStale: false }) {
  const createElement = (type, props) => ({ type, props });
  const globals = { ...components, ...modifiers, _jsx: createElement, _jsxs: createElement };
  const props = JSON.stringify({ ...state, colors: liveActivityColors });
  const source = `(${RunActivityLayout})(${props}, ${JSON.stringify(environment)})`;
  return runInNewContext(source, globals);
}

function findProps(element, type) {
  if (!element?.props) return [];
  if (element.type === type) return [element.props];
  return [element.props.children].flat().flatMap((child) => findProps(child, type));
}

const getStrings = (slot) => findProps(slot, Text).map((props) => props.children);
const findTimer = (slot) => findProps(slot, Text).find((props) => props.timerInterval);

test("Babel serializes the layout to source text", () => {
  expect(RunActivityLayout).toMatch(/^function\(/);
});

test("the layout fills the lock screen, watch and Dynamic Island slots", () => {
  expect(Object.keys(evaluateLayout(runningState))).toEqual([
    "banner",
    "bannerSmall",
    "compactLeading",
    "compactTrailing",
    "minimal",
    "expandedLeading",
    "expandedTrailing",
    "expandedBottom",
  ]);
});

test("the lock screen shows the title and the status", () => {
  expect(getStrings(evaluateLayout(runningState).banner)).toEqual(
    expect.arrayContaining(["Gear housing A12 × 4, +1 more", "Running"]),
  );
});

test("the minimal slot shows a pause symbol while paused", () => {
  expect(findProps(evaluateLayout(pausedState).minimal, Image)[0].systemName).toBe("pause.fill");
});

test.each([
  [false, liveActivityColors.success],
  [true, liveActivityColors.danger],
])("isBalanceNegative %s colours the balance %s", (isBalanceNegative, expectedColor) => {
  const { banner } = evaluateLayout({ ...runningState, isBalanceNegative });

  const balance = findProps(banner, Text).find((props) => props.children === "+4:45");
  expect(balance.modifiers).toContainEqual(modifiers.foregroundStyle(expectedColor));
});

describe.each(DETAILED_SLOTS)("finish and balance in %s", (slotName) => {
  test("a running run shows the finish time and the balance", () => {
    expect(getStrings(evaluateLayout(runningState)[slotName])).toEqual(
      expect.arrayContaining(["Finish", "11:30", "Period", "+4:45"]),
    );
  });

  test("a stale activity replaces the finish time with over target", () => {
    const strings = getStrings(evaluateLayout(runningState, { isStale: true })[slotName]);

    expect(strings).toContain("Over target");
    expect(strings).not.toContain("11:30");
  });

  test("a paused run shows the remaining time even when the activity is stale", () => {
    const layout = evaluateLayout(pausedState, { isStale: true });

    expect(getStrings(layout[slotName])).toContain("0:30 after resume");
  });
});

describe.each(TIMER_SLOTS)("worked time in %s", (slotName) => {
  test("counts up from timerStartsAt while running", () => {
    const timer = findTimer(evaluateLayout(runningState)[slotName]);

    expect(timer.countsDown).toBe(false);
    expect(timer.timerInterval.lower.getTime()).toBe(runningState.timerStartsAt);
  });

  test("keeps counting for the lifetime of an activity that starts 30 hours into a run", () => {
    const { lower, upper } = findTimer(evaluateLayout(overTargetState)[slotName]).timerInterval;

    expect(upper - lower).toBeGreaterThanOrEqual((30 + 12) * HOUR_MS);
  });

  test("is static while paused", () => {
    const slot = evaluateLayout(pausedState)[slotName];

    expect(findTimer(slot)).toBeUndefined();
    expect(getStrings(slot)).toContain("1:30:00");
  });
});

describe("progress bar", () => {
  const findProgress = (state) => findProps(evaluateLayout(state).banner, ProgressView)[0];

  test("fills until the estimated finish while running", () => {
    const { countsDown, timerInterval } = findProgress(runningState);

    expect(countsDown).toBe(false);
    expect(timerInterval.upper.getTime()).toBe(Date.parse("2027-01-13T11:30:00+01:00"));
  });

  test("shows the worked fraction while paused", () => {
    expect(findProgress(pausedState).value).toBe(0.75);
  });

  test("is full when the run is over target", () => {
    expect(findProgress(overTargetState).value).toBe(1);
  });

  test("is absent when targetMs is 0", () => {
    expect(findProgress({ ...pausedState, targetMs: 0 })).toBeUndefined();
  });
});
