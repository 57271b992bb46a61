import fc from "fast-check";

import { DEFAULT_TOTP_PARAMETERS } from "../entries/entry";
import { generateTotpCode } from "./totpCode";
import { formatTotpInput, formatTotpUri, parseTotpInput } from "./totpInput";

const SECRET = "GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ";
const GROUPED_SECRET = "gezd gnbv gy3t qojq gezd gnbv gy3t qojq";

function generateCodeAt59Seconds(text) {
  const result = parseTotpInput(text);
  return result.status === "valid" ? generateTotpCode(result.parameters, 59_000) : result.cause;
}

test.each([
  [GROUPED_SECRET, "287082"],
  [`otpauth://totp/u?secret=${encodeURIComponent(GROUPED_SECRET)}`, "287082"],
  [`otpauth://totp/?secret=${SECRET}`, "287082"],
  [`otpauth://totp/u?secret=${SECRET}&digits=8`, "94287082"],
  [`otpauth://totp/u?secret=${SECRET}&algorithm=SHA256`, "247374"],
  [`otpauth://totp/u?secret=${SECRET}&period=60`, "755224"],
  [`otpauth://totp/u?secret=${SECRET}&digits=7`, "4287082"],
  [`otpauth://totp?secret=${SECRET}%3D%3D`, "287082"],
  [`otpauth://totp/Shop #1: 100%?secret=${SECRET}`, "287082"],
  [`otpauth://totp/u?secret=${SECRET}&issuer=Shop #1&digits=8`, "94287082"],
  [`otpauth://totp/u?secret=${SECRET}&amp;digits=8`, "94287082"],
  [` OTPAUTH://TOTP/u?SECRET=${SECRET}&Algorithm=sha-256\n`, "247374"],
  ["GEZD-GNBV-GY3T-QOJQ\nGEZD-GNBV-GY3T-QOJQ", "287082"],
])("%j gives %s at 59 seconds", (text, expectedCode) => {
  expect(generateCodeAt59Seconds(text)).toBe(expectedCode);
});

test.each([
  `steam://${SECRET}`,
  `otpauth://steam/u?secret=${SECRET}`,
  `otpauth://totp/u?secret=${SECRET}&digits=5&encoder=steam`,
  `otpauth://totp/Steam:u?secret=${SECRET}&issuer=Steam`,
])("%s is a Steam key", (text) => {
  expect(parseTotpInput(text)).toMatchObject({
    parameters: { totpSecret: SECRET, totpDigits: 5, totpEncoder: "steam" },
  });
});

test.each([
  ["A", "incompleteSecret"],
  ["0189", "invalidSecret"],
  ["GEZD=GNBVGY3TQOJQ", "invalidSecret"],
  ["gezdgnbvgy3tqoß", "invalidSecret"],
  ["====", "missingSecret"],
  ["otpauth://totp/u?secret=", "missingSecret"],
  ["otpauth://totp/u", "missingSecret"],
  [`otpauth://hotp/u?secret=${SECRET}&counter=1`, "counterBased"],
  [`otpauth://totp/u?secret=${SECRET}&algorithm=MD5`, "unsupportedAlgorithm"],
  [`otpauth://totp/u?secret=${SECRET}&encoder=yandex`, "unsupportedAlgorithm"],
  [`otpauth://totp/u?secret=${SECRET}&digits=5`, "unsupportedDigits"],
  [`otpauth://totp/u?secret=${SECRET}&digits=9`, "unsupportedDigits"],
  [`otpauth://totp/u?secret=${SECRET}&period=0`, "invalidPeriod"],
  [`otpauth://totp/u?secret=${SECRET}&period=1.5`, "invalidPeriod"],
  [`otpauth://yaotp/u?secret=${SECRET}`, "unsupportedUri"],
  [`https://example.com/?secret=${SECRET}`, "unsupportedUri"],
  ["otpauth-migration://offline?data=AA", "transferCode"],
])("%s is rejected as %s", (text, cause) => {
  expect(parseTotpInput(text)).toEqual({ status: "invalid", cause });
});

test("blank input has no secret", () => {
  expect(parseTotpInput(" \n")).toMatchObject({ status: "valid", parameters: { totpSecret: null } });
});

test("default parameters are formatted as the bare secret", () => {
  expect(formatTotpInput({ ...DEFAULT_TOTP_PARAMETERS, totpSecret: SECRET })).toBe(SECRET);
});

test("a URI escapes its label", () => {
  expect(formatTotpUri({ ...DEFAULT_TOTP_PARAMETERS, totpSecret: "JBSWY3DPEHPK3PXP" }, "Q&A?")).toBe(
    "otpauth://totp/Q%26A%3F?secret=JBSWY3DPEHPK3PXP&algorithm=SHA1&digits=6&period=30",
  );
});

test("formatted parameters parse back unchanged", () => {
  const anyParameters = fc
    .record({
      totpSecret: fc.stringMatching(/^[A-Z2-7]{16,64}$/),
      totpAlgorithm: fc.constantFrom("SHA1", "SHA256", "SHA512"),
      totpDigits: fc.integer({ min: 5, max: 8 }),
      totpPeriod: fc.integer({ min: 1, max: 86_400 }),
    })
    .map((values) => ({ ...values, totpEncoder: values.totpDigits === 5 ? "steam" : "decimal" }) as const);

  fc.assert(
    fc.property(anyParameters, (parameters) => {
      expect(parseTotpInput(formatTotpInput(parameters))).toEqual({ status: "valid", parameters });
    }),
    { seed: 1 },
  );
});
