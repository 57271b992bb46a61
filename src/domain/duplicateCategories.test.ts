import { buildCategory, buildEntry } from "@tests/support/builders";

import { mergeDuplicateCategories } from "./duplicateCategories";

const NOW = 5000;
const older = { ...buildCategory({ name: "Café" }), createdAt: 1000 };
const newer = { ...buildCategory({ name: "cafe" }), createdAt: 2000 };
const entry = buildEntry({ categoryId: newer.id });

test("the newer category is trashed and its entries move to the older one", () => {
  expect(mergeDuplicateCategories([newer, older, entry], NOW)).toEqual([
    { ...newer, deletedAt: 5000 },
    { ...entry, categoryId: older.id },
  ]);
});

test("the id decides between categories of the same age, in any order", () => {
  const [first, second] = [
    { ...older, id: "a" },
    { ...older, id: "b" },
  ];

  expect(mergeDuplicateCategories([first, second], NOW)).toMatchObject([{ id: "b" }]);
  expect(mergeDuplicateCategories([second, first], NOW)).toMatchObject([{ id: "b" }]);
});

test("an entry of a duplicate that is already trashed is moved", () => {
  expect(mergeDuplicateCategories([older, { ...newer, deletedAt: 3000 }, entry], NOW)).toEqual([
    { ...entry, categoryId: older.id },
  ]);
});

test("a trashed category is never the one that is kept", () => {
  expect(mergeDuplicateCategories([{ ...older, deletedAt: 3000 }, newer, entry], NOW)).toEqual([]);
});

test("an entry category and a subscription category can share a name", () => {
  expect(mergeDuplicateCategories([older, { ...newer, itemKind: "subscription" }], NOW)).toEqual([]);
});
