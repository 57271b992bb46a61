import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./DatePicker";

const mockOpenDialog = jest.fn();

jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Pacific/Kiritimati" }] }));
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: (options) => mockOpenDialog(options), dismiss: async () => true },
}));

function createPicker(onSelect = jest.fn()) {
  return <DatePicker label="Start date" value="2027-01-31" onSelect={onSelect} onClose={jest.fn()} />;
}

describe("on Android", () => {
  beforeEach(() => {
    mockOpenDialog.mockClear();
    jest.replaceProperty(Platform, "OS", "android");
  });

  test("a re-render does not reopen the dialog", () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(mockOpenDialog).toHaveBeenCalledTimes(1);
  });

  test("the dialog opens on the date in the phone's time zone", () => {
    render(createPicker());

    expect(mockOpenDialog.mock.lastCall[0].value).toEqual(new Date("2027-01-31T12:00+14:00"));
  });

  test("the picked instant is read in the phone's time zone", () => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));

    mockOpenDialog.mock.lastCall[0].onValueChange({}, new Date("2027-03-01T12:00+14:00"));

    expect(onSelect).toHaveBeenCalledWith("2027-03-01");
  });
});
