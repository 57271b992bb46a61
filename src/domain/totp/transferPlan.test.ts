import { buildEntry } from "@tests/support/builders";
import { buildTransferAccount } from "@tests/support/transferCodes";

import { planTransfer } from "./transferPlan";

const OTHER_SECRET = "GEZDGNBVGY3TQOJQ";

function listOutcomes(accounts, entryValues, remainingCapacity = Infinity) {
  return planTransfer(accounts, entryValues.map(buildEntry), remainingCapacity).map(({ outcome }) => outcome);
}

test.each([
  ["title", "GitHub", { title: "github", username: "ALEX" }],
  ["domain name", "GitHub", { urls: ["https://www.github.com/login"], username: "alex" }],
  ["domain", "github.com", { urls: ["https://gist.github.com"], username: "alex" }],
])("a code attaches to the login with its username and its issuer as %s", (_field, issuer, login) => {
  expect(listOutcomes([buildTransferAccount({ issuer })], [login])).toEqual(["attach"]);
});

test("the username chooses between two logins of one site", () => {
  const entries = [
    buildEntry({ title: "GitHub", username: "sam" }),
    buildEntry({ title: "GitHub", username: "alex" }),
  ];

  expect(planTransfer([buildTransferAccount()], entries, 0)).toMatchObject([
    { outcome: "attach", login: { username: "alex" } },
  ]);
});

test.each([
  ["another username", [{ title: "GitHub", username: "sam" }]],
  ["another site", [{ urls: ["https://github.example.com"], username: "alex" }]],
  ["another template", [{ type: "note", title: "GitHub", username: "alex" }]],
  ["a login that has another code", [{ title: "GitHub", username: "alex", totpSecret: OTHER_SECRET }]],
  [
    "two matching logins",
    [
      { title: "GitHub", username: "alex" },
      { title: "GitHub", username: "alex" },
    ],
  ],
])("with %s the code becomes a new login", (_description, entryValues) => {
  expect(listOutcomes([buildTransferAccount()], entryValues)).toEqual(["create"]);
});

test("neither of two codes that match one login is attached", () => {
  const accounts = [buildTransferAccount(), buildTransferAccount({ totpInput: OTHER_SECRET })];

  expect(listOutcomes(accounts, [{ title: "GitHub", username: "alex" }])).toEqual(["create", "create"]);
});

test("a code that the vault has is a duplicate", () => {
  expect(listOutcomes([buildTransferAccount()], [{ totpSecret: "JBSWY3DPEHPK3PXP" }])).toEqual(["duplicate"]);
});

test("a code that the export repeats is imported once", () => {
  const accounts = [buildTransferAccount(), buildTransferAccount()];

  expect(listOutcomes(accounts, [{ title: "GitHub", username: "alex" }])).toEqual(["attach", "duplicate"]);
});

test("counter-based accounts are reported apart from other unusable ones", () => {
  const accounts = [
    buildTransferAccount({ totpInput: "otpauth://hotp/" }),
    buildTransferAccount({ totpInput: "A" }),
  ];

  expect(listOutcomes(accounts, [])).toEqual(["counterBased", "unsupported"]);
});

test("new logins beyond the remaining capacity are skipped", () => {
  const accounts = [buildTransferAccount(), buildTransferAccount({ totpInput: OTHER_SECRET })];

  expect(listOutcomes(accounts, [], 1)).toEqual(["create", "overLimit"]);
});
