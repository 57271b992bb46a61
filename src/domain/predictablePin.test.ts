import { isPredictablePin } from "./predictablePin";

test.each(["000000", "1111111", "121212", "123123", "123456", "654321", "1234567890", "789012345678"])(
  "%s is predictable",
  (pin) => {
    expect(isPredictablePin(pin)).toBe(true);
  },
);

test.each(["750264", "123457", "73920184"])("%s is not predictable", (pin) => {
  expect(isPredictablePin(pin)).toBe(false);
});
