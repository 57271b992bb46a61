import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import { createTestVault } from "@tests/support/testVault";

import { undoImport } from "./undoImport";

const category = buildCategory();
const alder = buildEntry({ title: "Alder", categoryId: category.id });
const birch = buildEntry({ title: "Birch" });
const importedIds = [category.id, alder.id, birch.id];

async function createImportedVault() {
  return (await createTestVault({ items: [buildEntry({ title: "Earlier" }), category, alder, birch] }))
    .stores;
}

test("undo removes the imported entries and categories, and nothing else", async () => {
  const { session, vault } = await createImportedVault();

  await undoImport(session.getVault(), importedIds);

  expect(vault.getState()).toMatchObject({
    entries: [{ title: "Earlier" }],
    categories: [],
    trashedItems: [],
  });
});

test("undo keeps an entry that was edited since, with its category", async () => {
  const { session, vault } = await createImportedVault();
  await vault.updateItems([alder.id], { password: "changed" });

  const keptCount = await undoImport(session.getVault(), importedIds);

  expect(keptCount).toBe(1);
  expect(vault.getState()).toMatchObject({
    entries: [{ password: "changed" }, { title: "Earlier" }],
    categories: [{ name: "Work" }],
  });
});

test("undo keeps an entry that a subscription was linked to since", async () => {
  const { session, vault } = await createImportedVault();
  await vault.saveItems([buildSubscription({ linkedEntryId: birch.id })]);

  await undoImport(session.getVault(), importedIds);

  expect(vault.getState().entries).toMatchObject([{ title: "Birch" }, { title: "Earlier" }]);
});
