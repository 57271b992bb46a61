import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";

import { countMergeEffects } from "./backupMerge";

const NO_EFFECTS = { added: 0, duplicated: 0, stillTrashed: 0 };
const entry = buildEntry({ title: "Bank", password: "lantern", updatedAt: 1000 });

test("an item that both have is not counted", () => {
  expect(countMergeEffects([entry], [entry])).toEqual(NO_EFFECTS);
});

test("categories and the backup's own trash are not counted", () => {
  expect(countMergeEffects([buildCategory(), { ...entry, deletedAt: 1000 }], [])).toEqual(NO_EFFECTS);
});

test("a login with another password is added", () => {
  const vaultItems = [{ ...entry, id: "other", password: "harbor" }];

  expect(countMergeEffects([entry], vaultItems)).toEqual({ ...NO_EFFECTS, added: 1 });
});

test.each([entry, buildSubscription()])("a similar $kind with another id is duplicated", (item) => {
  expect(countMergeEffects([item], [{ ...item, id: "other", notes: "Edited" }])).toEqual({
    ...NO_EFFECTS,
    duplicated: 1,
  });
});

test("an item that was trashed after the backup stays trashed", () => {
  const vaultItems = [{ ...entry, deletedAt: 2000, updatedAt: 2000 }];

  expect(countMergeEffects([entry], vaultItems)).toEqual({ ...NO_EFFECTS, stillTrashed: 1 });
});
