import { buildEntry } from "@tests/support/builders";
import { createTestVault } from "@tests/support/testVault";

import { searchEntries } from "@/domain/entries/search";
import * as foldTextModule from "@/domain/foldText";

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Has more entries than one batch indexes. */
async function createIndexedVault() {
  const { stores } = await createTestVault();
  jest.useFakeTimers({ advanceTimers: true });
  await stores.vault.saveItems(Array.from({ length: 600 }, () => buildEntry({ title: "Bank" })));
  await jest.advanceTimersByTimeAsync(1_000);
  return { session: stores.session, entries: stores.vault.getState().entries };
}

function countTitlesFoldedBySearch(entries) {
  const foldText = jest.spyOn(foldTextModule, "foldText");
  searchEntries(entries, "query");
  return foldText.mock.calls.filter(([text]) => text === "Bank").length;
}

test("the index is built before the first search", async () => {
  const { entries } = await createIndexedVault();

  expect(countTitlesFoldedBySearch(entries)).toBe(0);
});

test("locking drops the index", async () => {
  const { session, entries } = await createIndexedVault();

  session.lockVault();

  expect(countTitlesFoldedBySearch(entries)).toBe(600);
});
