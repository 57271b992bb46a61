import { buildEntry } from "@tests/support/builders";
import fc from "fast-check";

import { applyEntryForm, createEntryForm } from "./entryForm";
import { entryFormSchema } from "./entryFormSchema";

const NOW = 1_800_000_000_000;

const IMPORTED_VALUES = {
  type: "card",
  title: " Visa ",
  password: " pw ",
  urls: [" not a URL ", "android://QUJDRA==@com.example.shop/"],
  notes: "n".repeat(150_000),
  fields: { expiry: "Dec 2029", birthDate: "spring 1990", fieldOfNewerRelease: "x" },
  customFields: [{ name: "", value: "v".repeat(6_000), isHidden: true }],
  totpSecret: "JBSWY3DPEHPK3PXP",
  totpDigits: 10,
};

function applyChanges(entry, changes) {
  return applyEntryForm(entry, { ...createEntryForm(entry), ...changes }, NOW);
}

function listErrors(entry, changes) {
  return entryFormSchema.validate({ ...createEntryForm(entry), ...changes }, { abortEarly: false }).then(
    () => [],
    (error) => error.inner.map(({ path, message }) => `${path}: ${message}`),
  );
}

describe("applyEntryForm", () => {
  test("a password is stored exactly as typed", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (text) => {
        const password = ` ${text}\t`;
        expect(applyChanges(buildEntry(), { password }).password).toBe(password);
      }),
      { seed: 1 },
    );
  });

  test("the title, username and URLs are trimmed", () => {
    const changes = { title: " Mail ", username: "alex ", urls: [{ value: " example.com" }] };

    expect(applyChanges(buildEntry(), changes)).toMatchObject({
      title: "Mail",
      username: "alex",
      urls: ["example.com"],
    });
  });

  test("blank URLs and blank custom fields are dropped", () => {
    const changes = { urls: [{ value: " " }], customFields: [{ name: "", value: "", isHidden: true }] };

    expect(applyChanges(buildEntry(), changes)).toMatchObject({ urls: [], customFields: [] });
  });

  test("changing one field leaves every imported value as it was", () => {
    const entry = buildEntry(IMPORTED_VALUES);

    expect(applyChanges(entry, { favorite: true })).toEqual({ ...entry, favorite: true });
  });

  test("a template field that changed after the form opened survives a change to another", () => {
    const openedEntry = buildEntry({ type: "card", fields: { expiry: "03/2029", cardPin: "1111" } });
    const syncedEntry = { ...openedEntry, fields: { expiry: "03/2033", cardPin: "1111" } };

    const savedEntry = applyEntryForm(syncedEntry, { ...createEntryForm(openedEntry), cardPin: "2222" }, NOW);

    expect(savedEntry.fields).toEqual({ expiry: "03/2033", cardPin: "2222" });
  });

  test.each([
    [{ password: "new" }, NOW],
    [{ username: "new" }, 1],
  ])("after %j passwordChangedAt is %d", (changes, expectedTime) => {
    expect(applyChanges(buildEntry({ passwordChangedAt: 1 }), changes).passwordChangedAt).toBe(expectedTime);
  });

  test("clearing the setup key removes the two-factor code", () => {
    expect(applyChanges(buildEntry({ totpSecret: "JBSWY3DPEHPK3PXP" }), { totp: "" }).totpSecret).toBeNull();
  });
});

describe("entryFormSchema", () => {
  test.each([
    ["title: titleRequired", { title: "" }],
    ["title: titleRequired", { title: "  " }],
    ["title: nameLength", { title: "t".repeat(201) }],
    ["password: valueLength", { password: "p".repeat(5_001) }],
    ["urls[1].value: valueLength", { urls: [{ value: "" }, { value: "u".repeat(5_001) }] }],
    ["customFields[0].name: nameLength", { customFields: [{ name: "n".repeat(201), value: "" }] }],
    ["notes: notesLength", { notes: "n".repeat(20_001) }],
    ["expiry: invalidExpiry", { expiry: "13/29" }],
    ["totp: invalidSecret", { totp: "0189" }],
  ])("reports %s", async (expectedError, changes) => {
    expect(await listErrors(buildEntry(), changes)).toEqual([expectedError]);
  });

  test("fields within their own limits can exceed the entry's limit together", async () => {
    const value = "鍵".repeat(5_000);
    const customFields = Array.from({ length: 50 }, () => ({ name: "Key", value }));
    const urls = Array.from({ length: 20 }, () => ({ value }));

    expect(await listErrors(buildEntry(), { customFields, urls })).toEqual(["notes: entryTooLarge"]);
  });

  test("unchanged imported values are valid", async () => {
    expect(await listErrors(buildEntry(IMPORTED_VALUES), { title: "A longer title" })).toEqual([]);
  });

  test("notes that were imported above the limit can be extended", async () => {
    const notes = `${IMPORTED_VALUES.notes} and one more line`;

    expect(await listErrors(buildEntry(IMPORTED_VALUES), { notes })).toEqual([]);
  });
});
