import { randomUUID } from "node:crypto";

import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import { parseBytes } from "@tests/support/importFiles";
import fc from "fast-check";
import Papa from "papaparse";

import { ENTRY_TYPES, TEMPLATE_FIELD_NAMES } from "../entries/entry";
import { createImportItems } from "../import/importItems";
import { CURRENCY_CODES } from "../subscriptions/currency";
import { BILLING_CYCLES } from "../subscriptions/subscription";
import { countFormulaCredentials, exportEntriesCsv } from "./entryCsv";
import { exportSubscriptionsCsv } from "./subscriptionCsv";

/** Reads the export of one entry as another product does. */
function exportRecord(values) {
  const text = new TextDecoder().decode(exportEntriesCsv([buildEntry(values)], []));
  return Papa.parse(text, { header: true }).data[0];
}

test("a login is exported under Chrome's labels", () => {
  const record = exportRecord({
    title: "Alder",
    urls: ["https://a.example", "b.example"],
    username: "mia",
    password: 'p,"w',
    notes: "one\ntwo",
  });

  expect(record).toMatchObject({
    name: "Alder",
    url: "https://a.example",
    username: "mia",
    password: 'p,"w',
    note: "one\ntwo",
  });
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "＝1"])(
  "the note %j stays text in a spreadsheet",
  (notes) => {
    expect(exportRecord({ notes }).note).toBe(`'${notes}`);
  },
);

test("a username and a password that look like formulas stay exact", () => {
  expect(exportRecord({ username: "+15550100", password: "=1+1" })).toMatchObject({
    username: "+15550100",
    password: "=1+1",
  });
});

test("only credentials count toward the formula warning", () => {
  const entries = [
    buildEntry({ password: "=1" }),
    buildEntry({ username: "@mia" }),
    buildEntry({ title: "=1", password: "a=1" }),
  ];

  expect(countFormulaCredentials(entries)).toBe(2);
});

describe("export then import", () => {
  const specialCharacter = fc.constantFrom(
    ",",
    ";",
    '"',
    "'",
    "=",
    "-",
    "@",
    " ",
    "\t",
    "\r",
    "\n",
    "\\",
    "\ufeff",
    "NoteType:",
  );
  const unit = fc.oneof(specialCharacter, fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }));
  const text = fc.string({ unit });
  const filledText = fc.string({ unit, minLength: 1 });
  const timestamp = fc.integer({ min: 1e12, max: 2e12 });
  const isoDate = timestamp.map((time) => new Date(time).toISOString().slice(0, 10));
  const amount = fc.nat(9_999_999).map((thousandths) => String(thousandths / 1000));

  function omitIdentity(item) {
    return { ...item, id: null, updatedAt: null };
  }

  async function importExport(bytes, vault) {
    const { rows } = await parseBytes(bytes);
    return createImportItems(rows, vault, randomUUID, 0).map(omitIdentity);
  }

  test("gives back every field of an entry", () => {
    const category = buildCategory({ name: "=Work \\ Home" });
    const totpParameters = fc.oneof(
      fc.constantFrom({}, { totpSecret: "GEZDGNBVGY3TQOJQ", totpDigits: 5, totpEncoder: "steam" }),
      fc.record({
        totpSecret: fc.stringMatching(/^[A-Z2-7]{16}$/),
        totpAlgorithm: fc.constantFrom("SHA1", "SHA256", "SHA512"),
        totpDigits: fc.constantFrom(6, 8),
        totpPeriod: fc.constantFrom(30, 60),
      }),
    );
    const values = fc.record({
      type: fc.constantFrom(...ENTRY_TYPES),
      title: filledText,
      username: text,
      password: text,
      urls: fc.array(filledText, { maxLength: 3 }),
      notes: text,
      fields: fc.dictionary(fc.constantFrom(...Object.values(TEMPLATE_FIELD_NAMES).flat()), filledText),
      customFields: fc.array(fc.record({ name: text, value: text, isHidden: fc.boolean() }), {
        maxLength: 3,
      }),
      categoryId: fc.constantFrom(null, category.id),
      favorite: fc.boolean(),
      createdAt: timestamp,
      passwordChangedAt: timestamp,
    });
    const entry = fc
      .tuple(values, totpParameters)
      .map(([entryValues, totp]) => buildEntry({ ...entryValues, ...totp }));

    return fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1 }), async (entries) => {
        const items = await importExport(exportEntriesCsv(entries, [category]), {
          entries: [],
          categories: [category],
        });

        expect(items).toEqual(entries.map(omitIdentity));
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  test("gives back every field of a subscription", () => {
    const category = buildCategory({ name: "+Video", itemKind: "subscription" });
    const login = buildEntry({ title: "=Alder", username: "@mia" });
    const card = buildEntry({ type: "card", title: "Travel" });
    const entries = [login, buildEntry({ title: "=Alder", username: "noah" }), card];
    const values = fc.record({
      name: filledText.map((name) => name.trim()).filter(Boolean),
      amount,
      currency: fc.constantFrom(...CURRENCY_CODES),
      cycle: fc.constantFrom(...BILLING_CYCLES),
      startDate: isoDate,
      nextRenewal: isoDate,
      remindDaysBefore: fc.nat(30),
      categoryId: fc.constantFrom(null, category.id),
      linkedEntryId: fc.constantFrom(null, login.id),
      paymentCardId: fc.constantFrom(null, card.id),
      active: fc.boolean(),
      notes: text,
      trialEndDate: fc.option(isoDate),
      endDate: fc.option(isoDate),
      cancellationDate: fc.option(isoDate),
      priceChanges: fc.array(fc.record({ effectiveDate: isoDate, amount }), { maxLength: 1 }),
      createdAt: timestamp,
    });

    const subscription = values.map((fields) =>
      buildSubscription(fields.active ? { ...fields, cancellationDate: null } : fields),
    );

    return fc.assert(
      fc.asyncProperty(fc.array(subscription, { minLength: 1 }), async (subscriptions) => {
        const bytes = exportSubscriptionsCsv(subscriptions, [category], entries);

        expect(await importExport(bytes, { entries, categories: [category] })).toEqual(
          subscriptions.map(omitIdentity),
        );
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
