import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { datePicker } from "../../src/services/datePicker";
import { buildRunningRun, parseTime } from "../support/builders";
import { renderApp, settleApp } from "../support/renderApp";
import { getButton, tapButton, typeText } from "../support/user";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await settleApp();
}

describe("the back button", () => {
  test("closes the top sheet and nothing else", async () => {
    await renderApp({ runs: [buildRunningRun()] });
    await tapButton(/^Open run: Housing × 2/);
    await tapButton(/07:00 – now/);
    await pressBackButton();
    expect(screen.queryByTestId("sheet")).toBeNull();
    expect(getButton("Delete run")).toBeOnTheScreen();
  });

  test("asks before it discards typed text", async () => {
    await renderApp();
    await tapButton("Create a job");
    await typeText("Name", "Valve");
    await pressBackButton();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("skips the tour", async () => {
    await renderApp({ isFreshInstall: true });
    await tapButton("Next");
    await pressBackButton();
    expect(screen.getByText("No active job")).toBeOnTheScreen();
  });
});

describe("the system's date dialog", () => {
  async function answerDialog(answer) {
    DateTimePickerAndroid.open.mockImplementation(answer);
    await renderApp({ services: { datePicker } });
    await tapButton("Add disruption");
    await tapButton(/^Date/);
  }

  test("sets the picked date", async () => {
    await answerDialog(({ onValueChange }) =>
      onValueChange({}, new Date(parseTime("2027-01-04 12:00"))),
    );
    expect(getButton("Date, Monday, Jan 4")).toBeOnTheScreen();
  });

  test("leaves the date when it is dismissed", async () => {
    await answerDialog(({ onDismiss }) => onDismiss());
    expect(getButton("Date, Today, Jan 5")).toBeOnTheScreen();
  });
});
