import { formatCardNumber, formatExpiryInput, parseCardExpiry } from "./card";

test.each([
  ["4111111111111111", "4111 1111 1111 1111"],
  ["4111-1111-1111-1111", "4111 1111 1111 1111"],
  ["378282246310005", "3782 822463 10005"],
  ["ends in 1234", "ends in 1234"],
])("the card number %s is shown as %s", (cardNumber, expectedText) => {
  expect(formatCardNumber(cardNumber)).toBe(expectedText);
});

test.each(["03/2029", "3/29", "0329", "032029", " 03 - 2029 ", "０３／２９"])(
  "the expiry %s is March 2029",
  (text) => {
    expect(parseCardExpiry(text)).toBe("03/2029");
  },
);

test.each(["13/29", "00/29", "129", "03/202", "03", "March 2029"])("%s is not an expiry", (text) => {
  expect(parseCardExpiry(text)).toBeNull();
});

test.each([
  ["1", "1"],
  ["3", "03"],
  ["03", "03"],
  ["032", "03/2"],
  ["03/", "03/"],
  ["032029", "03/2029"],
])("typing %s as an expiry shows %s", (text, expectedText) => {
  expect(formatExpiryInput(text)).toBe(expectedText);
});
