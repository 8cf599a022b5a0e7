import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";

import { datePicker } from "../../src/services/datePicker";
import { parseTime } from "../support/builders";
import { renderApp } from "../support/renderApp";
import { getButton, tapButton } from "../support/user";

test("the system's picker view sets a date from a sheet", async () => {
  await renderApp({ services: { datePicker } });
  await tapButton("Add disruption");
  await tapButton(/^Date/);
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    "valueChange",
    {},
    new Date(parseTime("2027-01-04 12:00")),
  );
  await tapButton("Done");
  expect(getButton("Date, Monday, Jan 4")).toBeOnTheScreen();
});
