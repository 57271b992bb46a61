import fc from "fast-check";

import { LANGUAGES } from "../settings";
import { formatAmountInput, formatMoney, parseAmount } from "./amount";

const localeArbitrary = fc.constantFrom(...LANGUAGES, "de-CH", "en-IN", "es-MX");
const amountArbitrary = fc.integer({ min: 0, max: 99_999_999_999 }).map((cents) => (cents / 100).toFixed(2));

test.each([
  ["9,99", "de", "9.99"],
  ["1.299,00", "de", "1299.00"],
  ["1.299", "de", "1299"],
  ["9.99", "de", "9.99"],
  ["0.500", "de", "0.500"],
  ["９８０", "ja", "980"],
  ["１，９８０", "ja", "1980"],
  ["1,299", "en", "1299"],
  ["9,99", "en", "9.99"],
  ["1.299,50", "en", "1299.50"],
  [" .5 ", "en", "0.5"],
  ["5.", "en", "5"],
  ["007", "en", "7"],
  ["0", "en", "0"],
  ["1 299,5", "fr", "1299.5"],
  ["1’299.90", "de-CH", "1299.90"],
  ["1,23,456.50", "hi", "123456.50"],
  ["१४९", "hi", "149"],
])("%s in %s is %s", (text, locale, expectedAmount) => {
  expect(parseAmount(text, locale)).toBe(expectedAmount);
});

test.each(["", ".", "-5", "1e5", "$5", "ten", "1.2.3", "9 99", "1,2,3", "1,299,5", "1234567890123"])(
  "%j is not an amount",
  (text) => {
    expect(parseAmount(text, "en")).toBeNull();
  },
);

test("an amount survives editing in every locale", () => {
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      expect(parseAmount(formatAmountInput(amount, locale), locale)).toBe(amount);
    }),
    { seed: 1 },
  );
});

test("a number as Intl prints it is read in every locale", () => {
  fc.assert(
    fc.property(amountArbitrary, localeArbitrary, (amount, locale) => {
      const text = Number(amount).toLocaleString(locale, { minimumFractionDigits: 2 });

      expect(parseAmount(text, locale)).toBe(amount);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a whole number with group separators is read in every locale", () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), localeArbitrary, (wholeNumber, locale) => {
      expect(parseAmount(wholeNumber.toLocaleString(locale), locale)).toBe(String(wholeNumber));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["980.4", "JPY", "en", "¥980"],
  ["13500", "KRW", "ko", "₩13,500"],
  ["54990.4", "IDR", "id", "Rp\u00A054.990"],
  ["1299", "EUR", "de", "1.299,00\u00A0€"],
  ["1.005", "USD", "en", "$1.01"],
])("%s %s is shown in %s as %s", (amount, currency, locale, expectedText) => {
  expect(formatMoney(amount, currency, locale)).toBe(expectedText);
});
