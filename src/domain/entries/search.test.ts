import { buildEntry } from "@tests/support/builders";

import { searchEntries } from "./search";

function searchTitles(entryValues, query) {
  return searchEntries(entryValues.map(buildEntry), query).map((entry) => entry.title);
}

test.each([
  ["cafe", "Café"],
  ["CAFÉ", "cafe"],
  ["strasse", "Straße"],
  ["lodz", "Łódź"],
  ["ｂａｎｋ", "Bank"],
  ["銀行", "みずほ銀行"],
  ["c++ (", "C++ (forum)"],
])("the query %s finds the title %s", (query, title) => {
  expect(searchTitles([{ title }, { title: "Other" }], query)).toEqual([title]);
});

test.each([
  { username: "needle@example.com" },
  { urls: ["example.com", "https://needle.example"] },
  { notes: "first line\nneedle" },
  { type: "wifi", fields: { ssid: "Needle-5G" } },
  { customFields: [{ name: "Member", value: "needle", isHidden: false }] },
  { customFields: [{ name: "Needle key", value: "4821", isHidden: true }] },
])("a query finds %j", (values) => {
  expect(searchTitles([values], "needle")).toEqual(["Example"]);
});

test.each([
  { password: "needle" },
  { totpSecret: "NEEDLE" },
  { type: "wifi", password: "needle" },
  { type: "identity", fields: { documentNumber: "needle" } },
  { customFields: [{ name: "PIN", value: "needle", isHidden: true }] },
])("a query never finds the secret in %j", (values) => {
  expect(searchTitles([values], "needle")).toEqual([]);
});

test("every word must match, in any order and any field", () => {
  const entryValues = [
    { title: "Mail one", username: "work@example.com" },
    { title: "Mail two", username: "home@example.com" },
  ];

  expect(searchTitles(entryValues, " work  mail ")).toEqual(["Mail one"]);
});

test("a word does not match across two fields", () => {
  expect(searchTitles([{ title: "ab", username: "cd" }], "bc")).toEqual([]);
});

test("matches rank by title start, word start, title, details and notes", () => {
  const entryValues = [
    { title: "In notes", notes: "bank" },
    { title: "In URL", urls: ["bank.example"] },
    { title: "Databank" },
    { title: "Riverbank Bank" },
    { title: "Bankside" },
  ];

  expect(searchTitles(entryValues, "bank")).toEqual([
    "Bankside",
    "Riverbank Bank",
    "Databank",
    "In URL",
    "In notes",
  ]);
});

test("entries of equal rank keep their order", () => {
  expect(searchTitles([{ title: "Bank B" }, { title: "Bank A" }], "bank")).toEqual(["Bank B", "Bank A"]);
});

test("a blank query returns the same list", () => {
  const entries = [buildEntry()];

  expect(searchEntries(entries, "  ")).toBe(entries);
});

test("an edited entry is no longer found by its old title", () => {
  const entry = buildEntry({ title: "Before" });
  searchEntries([entry], "before");

  expect(searchEntries([{ ...entry, title: "After" }], "before")).toEqual([]);
});
