import { createDefaultSettings, pickValidSettings } from "./settings";

test.each([
  ["JPY", "JPY"],
  ["NZD", "USD"],
  [null, "USD"],
])("a phone with currency %s starts with home currency %s", (deviceCurrencyCode, expectedCurrency) => {
  expect(createDefaultSettings(deviceCurrencyCode).homeCurrency).toBe(expectedCurrency);
});

test("invalid and unknown settings are dropped", () => {
  expect(pickValidSettings({ theme: "dark", textScale: 9, analyticsConsent: "true", future: 1 })).toEqual({
    theme: "dark",
  });
});
