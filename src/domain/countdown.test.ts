import { formatCountdown } from "./countdown";

test.each([
  [5, "0:05"],
  [60, "1:00"],
  [3599, "59:59"],
  [3840, "1:04:00"],
])("%i seconds are shown as %s", (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
