import { buildCategory, buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPairedPhone,
  createPhone,
  createSyncedPhone,
  listTitles,
  syncPhones,
} from "@tests/support/syncPhones";
import { advanceClock } from "@tests/support/testVault";

setUpFakeServer();

function buildCategorizedItems(categoryName, title) {
  const category = buildCategory({ name: categoryName });
  return [category, buildEntry({ title, categoryId: category.id })];
}

test("categories of the same name become one on both phones, with the entries of both", async () => {
  const items = buildCategorizedItems("Work", "Bank");
  const firstPhone = await createSyncedPhone({ items });
  advanceClock(60_000);

  const secondPhone = await createPairedPhone(firstPhone, { items: buildCategorizedItems("work", "Mail") });
  await syncPhones(secondPhone, firstPhone);

  for (const { stores } of [firstPhone, secondPhone]) {
    const { categories, entries } = stores.vault.getState();
    expect(categories.map((category) => category.name)).toEqual(["Work"]);
    expect(entries.map((entry) => entry.categoryId)).toEqual([items[0].id, items[0].id]);
    expect(stores.sync.getState().conflictItemIds).toEqual([]);
  }
});

describe("a merge that moves an entry while another phone is offline", () => {
  let olderCategory;
  let entry;
  let firstPhone;
  let offlinePhone;
  let mergingPhone;

  beforeEach(async () => {
    olderCategory = buildCategory({ name: "Work" });
    advanceClock(60_000);
    const items = buildCategorizedItems("Work", "Bank");
    entry = items[1];
    firstPhone = await createSyncedPhone({ items });
    offlinePhone = await createPairedPhone(firstPhone);
    await offlinePhone.stores.sync.setSyncEnabled(false);
    advanceClock(60_000);
  });

  async function mergeCategories() {
    advanceClock(60_000);
    mergingPhone = await createPairedPhone(firstPhone, { items: [olderCategory] });
  }

  async function syncAllPhones() {
    await offlinePhone.stores.sync.setSyncEnabled(true);
    const phones = [mergingPhone, offlinePhone, firstPhone];
    await syncPhones(...phones, ...phones, ...phones);
    return phones;
  }

  test("keeps that phone's edit", async () => {
    await offlinePhone.stores.vault.updateItems([entry.id], { password: "edited offline" });

    await mergeCategories();

    for (const { stores } of await syncAllPhones()) {
      expect(stores.vault.getItem(entry.id)).toMatchObject({
        password: "edited offline",
        categoryId: olderCategory.id,
      });
    }
  });

  test("keeps that phone's permanent deletion", async () => {
    await offlinePhone.stores.vault.deletePermanently([entry.id]);

    await mergeCategories();

    for (const { stores } of await syncAllPhones()) {
      expect(stores.vault.getItem(entry.id)).toBeUndefined();
      expect(await stores.vault.listVersions(entry.id)).toEqual([]);
      expect(stores.sync.getState().status).toBe("idle");
    }
  });

  test("does not let that phone's permanent deletion remove a later edit", async () => {
    await offlinePhone.stores.vault.deletePermanently([entry.id]);

    await mergeCategories();
    await mergingPhone.stores.vault.updateItems([entry.id], { password: "edited after the merge" });

    for (const { stores } of await syncAllPhones()) {
      expect(stores.vault.getItem(entry.id)).toMatchObject({ password: "edited after the merge" });
    }
  });
});

describe("an entry whose only readable record is that of a merge", () => {
  async function createOpenedBackup({ stores }) {
    return stores.backup.openBackup(await stores.backup.createBackup("password"), "password");
  }

  async function mergeAndDamageHistory({ stores, services }) {
    await stores.vault.saveItems([buildCategory({ name: "Work", createdAt: 1000 })]);
    await stores.backup.restoreBackup({ createdAt: 0, settings: {}, records: [] }, "merge");
    services.sqlite.exec(
      "UPDATE records SET envelope = zeroblob(100) WHERE position < 0 AND is_tombstone = 0",
    );
  }

  let phone;
  let backup;

  beforeEach(async () => {
    const [category, entry] = buildCategorizedItems("Work", "Bank");
    phone = await createPhone({ items: [category, entry] });
    backup = await createOpenedBackup(phone);
    await phone.stores.vault.deletePermanently([entry.id]);
  });

  test("is not deleted by the tombstones from before it was restored", async () => {
    await phone.stores.backup.restoreBackup(backup, "merge");
    await mergeAndDamageHistory(phone);

    await phone.stores.sync.createCloudCopy("First phone");
    await syncPhones(phone);
    const secondPhone = await createPairedPhone(phone);
    await syncPhones(secondPhone, phone);

    expect([listTitles(phone), listTitles(secondPhone)]).toEqual([["Bank"], ["Bank"]]);
  });

  test("survives joining a vault that deleted it permanently", async () => {
    const otherPhone = await createPhone();
    await otherPhone.stores.backup.restoreBackup(backup, "merge");
    await mergeAndDamageHistory(otherPhone);
    await phone.stores.sync.createCloudCopy("First phone");
    await syncPhones(phone);

    await otherPhone.stores.sync.joinVault(await phone.stores.sync.createPairingOffer(), "Second phone");
    await syncPhones(otherPhone, otherPhone, phone, otherPhone);

    expect([listTitles(phone), listTitles(otherPhone)]).toEqual([["Bank"], ["Bank"]]);
  });

  test("is restored into a vault that deleted it permanently", async () => {
    const otherPhone = await createPhone();
    await otherPhone.stores.backup.restoreBackup(backup, "merge");
    await mergeAndDamageHistory(otherPhone);

    await phone.stores.backup.restoreBackup(await createOpenedBackup(otherPhone), "merge");

    expect(listTitles(phone)).toEqual(["Bank"]);
  });
});
