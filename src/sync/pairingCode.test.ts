import { nodeCryptography } from "../../dev/node/nodeCryptography";
import { createPairingCode, openPairingCode, parsePairingCode } from "./pairingCode";

const SECRETS = {
  transferKey: new Uint8Array(32).fill(1),
  pairingToken: new Uint8Array(32).fill(2),
  deviceId: "3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b",
};
/** Computed with Python's cryptography package. */
const CODE =
  "KEYDUE1-000G40R40M30E209185GR38E1W0GE1R70W3GE1R70W3GE1YMKX24X10PA0QC1RHEH9V6JZ2ZQNA7FS6WJTZGBZV7SZJG2EQK7M24CTH12JB92RSY0S6B7K1BTFRRP26F15NJCHV08GSJ2WYG66S9XJ9TY71JPPPNY3JF4E9HTWZKXVHZP6VFHYADQJRR3G6RY2MWSPPE4M12A6PHAX0EV51VM863YNR2N85500E9";

test.each(["ABCDE-01234", "abcde ol234"])(
  "the passcode %s opens a code in the documented format",
  async (passcode) => {
    expect(await openPairingCode(nodeCryptography, { code: CODE, passcode })).toEqual(SECRETS);
  },
);

test("another passcode does not open the code", async () => {
  expect(await openPairingCode(nodeCryptography, { code: CODE, passcode: "ABCDE-01235" })).toBeNull();
});

test("a new code opens with its own passcode", async () => {
  const input = await createPairingCode(nodeCryptography, SECRETS);

  expect(input.passcode).toMatch(/^[0-9A-Z]{5}-[0-9A-Z]{5}$/);
  expect(await openPairingCode(nodeCryptography, input)).toEqual(SECRETS);
});

test("a code that a messenger wrapped into lines is accepted", () => {
  expect(parsePairingCode(CODE.replace(/.{60}/g, "$&\r\n"))).toHaveLength(145);
});

test.each([
  ["a truncated code", CODE.slice(0, -1)],
  ["another format version", CODE.replace("KEYDUE1", "KEYDUE2")],
  ["a URL", "https://example.com"],
])("%s is not a pairing code", (_description, text) => {
  expect(parsePairingCode(text)).toBeNull();
});
