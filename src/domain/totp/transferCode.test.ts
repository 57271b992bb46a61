import { buildTransferCode } from "@tests/support/transferCodes";
import fc from "fast-check";

import { addTransferPart, listMissingPartNumbers, type TransferPart } from "./transferCode";

function scanCodes(...texts) {
  return texts.reduce<TransferPart[]>((parts, text) => {
    const result = addTransferPart(parts, text);
    return result.status === "added" ? result.parts : parts;
  }, []);
}

function scanAccount(values) {
  return scanCodes(buildTransferCode([values]))[0]?.accounts[0];
}

function buildPart(partIndex, transferId = 7) {
  return buildTransferCode([{ label: `user${partIndex}` }], { partIndex, partCount: 3, transferId });
}

test("a payload from another encoder gives its account", () => {
  const parts = scanCodes(
    "otpauth-migration://offline?data=CjEKCkhlbGxvId6tvu8SGEV4YW1wbGU6YWxpY2VAZ29vZ2xlLmNvbRoHRXhhbXBsZTAC",
  );

  expect(parts[0]?.accounts).toEqual([
    {
      issuer: "Example",
      accountName: "alice@google.com",
      totp: {
        status: "valid",
        parameters: {
          totpSecret: "JBSWY3DPEHPK3PXP",
          totpAlgorithm: "SHA1",
          totpDigits: 6,
          totpPeriod: 30,
          totpEncoder: "decimal",
        },
      },
    },
  ]);
});

test("the algorithm and digit count are kept", () => {
  expect(scanAccount({ algorithm: 3, digits: 2 })?.totp).toMatchObject({
    parameters: { totpAlgorithm: "SHA512", totpDigits: 8 },
  });
});

test("without an issuer field the label names the issuer", () => {
  expect(scanAccount({ label: "Café 東京: alex" })).toMatchObject({
    issuer: "Café 東京",
    accountName: "alex",
  });
});

test("base64 that is not percent-encoded keeps its plus signs", () => {
  const text = decodeURIComponent(buildTransferCode([{ secret: ">>>>>>>>>>" }]));

  expect(text).toContain("+");
  expect(scanCodes(text)[0]?.accounts[0]?.totp).toMatchObject({
    parameters: { totpSecret: "HY7D4PR6HY7D4PR6" },
  });
});

test.each([
  [{ type: 1 }, "counterBased"],
  [{ type: 3 }, "unsupportedAlgorithm"],
  [{ algorithm: 4 }, "unsupportedAlgorithm"],
  [{ digits: 9 }, "unsupportedDigits"],
  [{ secret: "" }, "missingSecret"],
])("an account with %j is invalid as %s", (values, cause) => {
  expect(scanAccount(values)?.totp).toEqual({ status: "invalid", cause });
});

test("parts scanned in any order end in the order of the export", () => {
  const parts = scanCodes(buildPart(2), buildPart(0), buildPart(1));

  expect(parts.map((part) => part.accounts[0]?.accountName)).toEqual(["user0", "user1", "user2"]);
});

test("the missing parts are listed by number", () => {
  expect(listMissingPartNumbers(scanCodes(buildPart(1)))).toEqual([1, 3]);
});

test("a part that is scanned again is not added", () => {
  expect(addTransferPart(scanCodes(buildPart(1)), buildPart(1))).toEqual({ status: "repeated" });
});

test("a part of another export is rejected", () => {
  expect(addTransferPart(scanCodes(buildPart(0)), buildPart(1, 8))).toEqual({
    status: "rejected",
    cause: "otherTransfer",
  });
});

test.each([
  ["a website", "https://example.com/?data=AA", "notTransferCode"],
  ["an empty payload", "otpauth-migration://offline?data=", "damagedCode"],
  ["invalid base64", "otpauth-migration://offline?data=!!!!", "damagedCode"],
  [
    "a payload that ends inside its secret",
    "otpauth-migration://offline?data=CgwKCkhlbGxvId6t",
    "damagedCode",
  ],
  ["a part index beyond the part count", buildPart(3), "damagedCode"],
])("%s is rejected", (_description, text, cause) => {
  expect(addTransferPart([], text)).toEqual({ status: "rejected", cause });
});

test("no payload makes the decoder throw", () => {
  fc.assert(
    fc.property(fc.base64String({ maxLength: 200, size: "max" }), (data) => {
      expect(() => addTransferPart([], `otpauth-migration://offline?data=${data}`)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
