import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPairedPhone,
  createPhone,
  createSyncedPhone,
  relockPhone,
  syncPhones,
} from "@tests/support/syncPhones";

setUpFakeServer();

const ENTRY_COUNT = 600;
const PREFIX_LENGTH = 40;

/** Deletes every second entry in a scattered order, which makes SQLite move rows between pages. */
async function deleteHalfOfEntries({ stores: { vault } }, entries) {
  for (let step = 0; step < ENTRY_COUNT / 2; step += 1)
    await vault.deletePermanently([entries[(step * 14) % ENTRY_COUNT].id]);
}

function listEnvelopes({ services }) {
  return services.sqlite.prepare("SELECT item_id AS itemId, envelope FROM records").all();
}

async function countDeletedEnvelopes({ services, stores }, rows) {
  // The transaction starts after all queued work.
  const bytes = await stores.session.getVault().runTransaction(async () => services.sqlite.serialize());
  return rows.filter(
    ({ itemId, envelope }) =>
      !stores.vault.getItem(itemId) && bytes.includes(envelope.subarray(0, PREFIX_LENGTH)),
  ).length;
}

test("no ciphertext of a permanently deleted entry stays in the database of either phone", async () => {
  const entries = Array.from({ length: ENTRY_COUNT }, (_, index) =>
    buildEntry({ notes: "n".repeat((index * 37) % 400) }),
  );
  const firstPhone = await createSyncedPhone({ items: entries });
  const phones = [firstPhone, await createPairedPhone(firstPhone)];
  for (let step = 0; step < ENTRY_COUNT; step += 1)
    await firstPhone.stores.vault.updateItems([entries[(step * 101) % ENTRY_COUNT].id], { favorite: true });
  await syncPhones(...phones);
  const rowsByPhone = new Map(phones.map((phone) => [phone, listEnvelopes(phone)]));

  await deleteHalfOfEntries(firstPhone, entries);
  await syncPhones(...phones);

  for (const [phone, rows] of rowsByPhone) {
    expect(phone.stores.vault.getState().entries).toHaveLength(ENTRY_COUNT / 2);
    expect(await countDeletedEnvelopes(phone, rows)).toBe(0);
  }
});

test("a vacuum that failed runs again after the next unlock", async () => {
  const entries = Array.from({ length: 50 }, () => buildEntry());
  const phone = await createPhone({ items: entries });
  const { sqlite } = phone.services;
  const countFreePages = () =>
    phone.stores.database.runTransaction(async () => sqlite.pragma("freelist_count", { simple: true }));
  const executeSql = sqlite.exec.bind(sqlite);
  const execSpy = jest.spyOn(sqlite, "exec").mockImplementation((statements) => {
    if (statements.startsWith("VACUUM")) throw new Error("SQLITE_FULL");
    return executeSql(statements);
  });
  await phone.stores.vault.deletePermanently(entries.map((entry) => entry.id));
  expect(await countFreePages()).toBeGreaterThan(0);
  execSpy.mockRestore();

  await relockPhone(phone);

  expect(await countFreePages()).toBe(0);
});
