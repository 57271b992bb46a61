import { toBase32 } from "@exodus/bytes/base32.js";

import { DEFAULT_TOTP_PARAMETERS } from "../entries/entry";
import { generateTotpCode, groupTotpCode } from "./totpCode";

const RFC_SECRET_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 };

test.each([
  [59, "SHA1", "94287082"],
  [59, "SHA256", "46119246"],
  [59, "SHA512", "90693936"],
  [1111111109, "SHA1", "07081804"],
  [1111111109, "SHA256", "68084774"],
  [1111111109, "SHA512", "25091201"],
  [1111111111, "SHA1", "14050471"],
  [1111111111, "SHA256", "67062674"],
  [1111111111, "SHA512", "99943326"],
  [1234567890, "SHA1", "89005924"],
  [1234567890, "SHA256", "91819424"],
  [1234567890, "SHA512", "93441116"],
  [2000000000, "SHA1", "69279037"],
  [2000000000, "SHA256", "90698825"],
  [2000000000, "SHA512", "38618901"],
  [20000000000, "SHA1", "65353130"],
  [20000000000, "SHA256", "77737706"],
  [20000000000, "SHA512", "47863826"],
] as const)("RFC 6238 appendix B: at %i seconds, %s gives %s", (unixTime, totpAlgorithm, expectedCode) => {
  const secret = Buffer.from("".padEnd(RFC_SECRET_LENGTHS[totpAlgorithm], "1234567890"));
  const totpSecret = toBase32(Uint8Array.from(secret), { padding: false });

  const code = generateTotpCode(
    { ...DEFAULT_TOTP_PARAMETERS, totpSecret, totpAlgorithm, totpDigits: 8 },
    unixTime * 1000,
  );

  expect(code).toBe(expectedCode);
});

// The expected codes come from Steam's app and are published in KeePassXC's tests.
test.each([
  [1511200518, "FR8RV"],
  [1511200714, "9P3VP"],
])("the Steam code at %i seconds is %s", (unixTime, expectedCode) => {
  const parameters = {
    ...DEFAULT_TOTP_PARAMETERS,
    totpSecret: "63BEDWCQZKTQWPESARIERL5DTTQFCJTK",
    totpDigits: 5,
    totpEncoder: "steam" as const,
  };

  expect(generateTotpCode(parameters, unixTime * 1000)).toBe(expectedCode);
});

test.each<object>([
  { totpSecret: null },
  { totpSecret: "A" },
  { totpAlgorithm: "SHA384" },
  { totpEncoder: "yandex" },
  { totpDigits: 9 },
  { totpPeriod: 0 },
])("stored parameters with %j give no code", (changes) => {
  const parameters = { ...DEFAULT_TOTP_PARAMETERS, totpSecret: "JBSWY3DPEHPK3PXP", ...changes };

  expect(generateTotpCode(parameters, 59_000)).toBeNull();
});

test.each([
  ["287082", "287 082"],
  ["4287082", "428 7082"],
  ["94287082", "9428 7082"],
  ["FR8RV", "FR8RV"],
])("%s is shown as %s", (code, expectedText) => {
  expect(groupTotpCode(code)).toBe(expectedText);
});
