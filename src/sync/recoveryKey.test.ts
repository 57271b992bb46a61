import { formatRecoveryKey, parseRecoveryKey } from "./recoveryKey";

const KEY = Uint8Array.from({ length: 20 }, (_, index) => index);
const KEY_TEXT = "000G-40R4-0M30-E209-185G-R38E-1W81-24GK-WYQB";

test("a key is shown as eight groups and a checksum", () => {
  expect(formatRecoveryKey(KEY)).toBe(KEY_TEXT);
});

test.each([
  ["in lowercase", KEY_TEXT.toLowerCase()],
  ["without dashes", KEY_TEXT.replaceAll("-", "")],
  ["on several lines", KEY_TEXT.replaceAll("-", " \n")],
  ["with typographic dashes", KEY_TEXT.replaceAll("-", "–")],
  ["with O for 0 and l for 1", KEY_TEXT.replaceAll("0", "O").replaceAll("1", "l")],
])("a key typed %s is accepted", (_description, text) => {
  expect(parseRecoveryKey(text)).toEqual(KEY);
});

test.each([
  ["is empty", ""],
  ["lacks a group", KEY_TEXT.slice(5)],
  ["has one wrong character", KEY_TEXT.replace("G", "H")],
  ["has a character outside the alphabet", KEY_TEXT.replace("G", "U")],
])("a key that %s is rejected", (_description, text) => {
  expect(parseRecoveryKey(text)).toBeNull();
});
