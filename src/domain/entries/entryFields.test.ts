import { buildEntry } from "@tests/support/builders";

import { listChangedEntryFields, listTextFieldNames } from "./entryFields";

test("a filled field of another template follows the template's own fields", () => {
  const entry = buildEntry({ type: "wifi", username: "admin" });

  expect(listTextFieldNames(entry)).toEqual(["ssid", "password", "securityType", "username"]);
});

test("changed fields are named individually", () => {
  const previous = buildEntry({ type: "card", fields: { expiry: "03/2029", cardPin: "1234" } });
  const current = {
    ...previous,
    fields: { expiry: "03/2033", cardPin: "1234" },
    totpDigits: 8,
    updatedAt: 1,
  };

  expect(listChangedEntryFields(previous, current)).toEqual(["expiry", "totp"]);
});
