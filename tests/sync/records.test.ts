import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPairedPhone,
  createPhone,
  createSyncedPhone,
  listTitles,
  relockPhone,
  syncPhones,
} from "@tests/support/syncPhones";
import { advanceClock } from "@tests/support/testVault";

const server = setUpFakeServer();

async function createPhonesWithEntry() {
  const entry = buildEntry({ title: "Bank", password: "original" });
  const firstPhone = await createSyncedPhone({ items: [entry] });
  return { entry, firstPhone, secondPhone: await createPairedPhone(firstPhone) };
}

async function createConflict() {
  const { entry, firstPhone, secondPhone } = await createPhonesWithEntry();
  server.goOffline();
  await firstPhone.stores.vault.updateItems([entry.id], { password: "older" });
  advanceClock(60_000);
  await secondPhone.stores.vault.updateItems([entry.id], { password: "newer" });
  server.stopIntercepting();
  await syncPhones(secondPhone, firstPhone, secondPhone);
  return { entry, firstPhone, secondPhone };
}

describe("transfer", () => {
  test("a phone that never turned sync on sends no request", async () => {
    const phone = await createPhone({ items: [buildEntry()] });

    await syncPhones(phone);

    expect(server.requestedRoutes).toEqual([]);
    expect(phone.stores.sync.getState()).toMatchObject({ status: "off", canPurgeTrash: true });
  });

  test("5,000 records are uploaded in 10 requests and all reach a second phone", async () => {
    const firstPhone = await createSyncedPhone({ items: Array.from({ length: 5000 }, () => buildEntry()) });

    const secondPhone = await createPairedPhone(firstPhone);

    expect(server.countRequests("PUT /records")).toBe(10);
    expect(listTitles(secondPhone)).toHaveLength(5000);
  });

  test("a pull of several pages reports its progress", async () => {
    server.pageSize = 1;
    const phone = await createPhone({ items: Array.from({ length: 4 }, () => buildEntry()) });
    const progressValues = [];
    phone.stores.sync.subscribe(({ downloadProgress }, previous) => {
      if (downloadProgress !== previous.downloadProgress) progressValues.push(downloadProgress);
    });

    await phone.stores.sync.createCloudCopy("First phone");
    await syncPhones(phone);

    expect(progressValues).toEqual([0.25, 0.5, 0.75, null]);
  });

  test("a permanent deletion removes the item and its history from the other phone", async () => {
    const { entry, firstPhone, secondPhone } = await createPhonesWithEntry();

    await firstPhone.stores.vault.deletePermanently([entry.id]);
    await syncPhones(firstPhone, secondPhone);

    expect(listTitles(secondPhone)).toEqual([]);
    expect(await secondPhone.stores.vault.listVersions(entry.id)).toEqual([]);
  });

  test("a record that is deleted during its upload is uploaded again as a tombstone", async () => {
    const phone = await createSyncedPhone();
    const entry = buildEntry();
    server.interceptRoute("PUT /records", async (respond) => {
      await phone.stores.vault.deletePermanently([entry.id]);
      return respond();
    });

    await phone.stores.vault.saveItems([entry]);
    await syncPhones(phone, phone);

    expect(server.vaults[0].records.map((record) => record.deleted)).toEqual([true]);
  });

  test("an oversized record stays queued and does not block the records after it", async () => {
    const { firstPhone, secondPhone } = await createPhonesWithEntry();
    const oversizedEntry = buildEntry({ title: "Oversized", notes: "x".repeat(1_100_000) });

    await firstPhone.stores.vault.saveItems([oversizedEntry, buildEntry({ title: "Mail" })]);
    await syncPhones(firstPhone, secondPhone);

    expect(listTitles(secondPhone)).toEqual(["Bank", "Mail"]);
    expect(firstPhone.stores.sync.getState()).toMatchObject({
      problem: "recordTooLarge",
      oversizedItemId: oversizedEntry.id,
      pendingChangeCount: 1,
    });
  });

  test("a record that a full vault rejects stays queued", async () => {
    server.maxRecordCount = 1;

    const phone = await createSyncedPhone({ items: [buildEntry(), buildEntry()] });

    expect(phone.stores.sync.getState()).toMatchObject({
      status: "error",
      problem: "vaultFull",
      pendingChangeCount: 1,
    });
  });
});

describe("conflicts", () => {
  test("the newer edit wins on both phones and the older one is in the history", async () => {
    const { entry, firstPhone, secondPhone } = await createConflict();

    for (const { stores } of [firstPhone, secondPhone]) {
      const versions = await stores.vault.listVersions(entry.id);
      expect(versions.map((version) => version.item.password)).toEqual(["newer", "older", "original"]);
      expect(stores.sync.getState().conflictItemIds).toEqual([entry.id]);
    }
  });

  test("a dismissed conflict stays dismissed after a lock", async () => {
    const { entry, firstPhone } = await createConflict();

    await firstPhone.stores.sync.dismissConflict(entry.id);
    await relockPhone(firstPhone);
    await syncPhones(firstPhone);

    expect(firstPhone.stores.sync.getState().conflictItemIds).toEqual([]);
  });

  test("a phone that joins later is not shown earlier conflicts", async () => {
    const { firstPhone } = await createConflict();

    const thirdPhone = await createPairedPhone(firstPhone);

    expect(thirdPhone.stores.sync.getState().conflictItemIds).toEqual([]);
  });

  test("trashing the same entry on two phones is not a conflict", async () => {
    const { entry, firstPhone, secondPhone } = await createPhonesWithEntry();

    await firstPhone.stores.vault.moveToTrash([entry.id]);
    advanceClock(60_000);
    await secondPhone.stores.vault.moveToTrash([entry.id]);
    await syncPhones(firstPhone, secondPhone);

    expect(secondPhone.stores.sync.getState().conflictItemIds).toEqual([]);
  });

  test("an edit that the deleting phone never saw survives a permanent deletion", async () => {
    const { entry, firstPhone, secondPhone } = await createPhonesWithEntry();
    server.goOffline();
    await secondPhone.stores.vault.updateItems([entry.id], { title: "Edited" });
    await firstPhone.stores.vault.deletePermanently([entry.id]);

    server.stopIntercepting();
    await syncPhones(firstPhone, secondPhone, firstPhone);

    expect([listTitles(firstPhone), listTitles(secondPhone)]).toEqual([["Edited"], ["Edited"]]);
  });
});

describe("repair", () => {
  test("records that a server restore lost are uploaded again", async () => {
    const { firstPhone, secondPhone } = await createPhonesWithEntry();
    const restoreDatabase = server.backUpDatabase();
    await firstPhone.stores.vault.saveItems([buildEntry({ title: "Mail" })]);
    await syncPhones(firstPhone);

    restoreDatabase();
    await syncPhones(firstPhone, secondPhone);

    expect(listTitles(secondPhone)).toEqual(["Bank", "Mail"]);
  });

  test("a damaged local row is replaced with the server's copy", async () => {
    const { firstPhone } = await createPhonesWithEntry();
    firstPhone.services.sqlite.exec("UPDATE records SET envelope = zeroblob(100)");

    await relockPhone(firstPhone);
    await syncPhones(firstPhone);

    expect(listTitles(firstPhone)).toEqual(["Bank"]);
    expect(firstPhone.stores.vault.getState().damagedRecordCount).toBe(0);
  });

  test("a repair also replaces damaged rows of the history", async () => {
    const { entry, firstPhone } = await createPhonesWithEntry();
    await firstPhone.stores.vault.updateItems([entry.id], { password: "edited" });
    await syncPhones(firstPhone);
    firstPhone.services.sqlite.exec("UPDATE records SET envelope = zeroblob(100)");

    await relockPhone(firstPhone);
    await syncPhones(firstPhone);

    const versions = await firstPhone.stores.vault.listVersions(entry.id);
    expect(versions.map((version) => version.item.password)).toEqual(["edited", "original"]);
  });

  test("a damaged row that the server never had causes no repair at later unlocks", async () => {
    const phone = await createPhone({ items: [buildEntry({ title: "Damaged" })] });
    phone.services.sqlite.exec("UPDATE records SET envelope = zeroblob(100)");
    await relockPhone(phone);
    await phone.stores.vault.saveItems([buildEntry({ title: "Bank" })]);
    await phone.stores.sync.createCloudCopy("First phone");
    await syncPhones(phone);
    server.requestedRoutes = [];

    await relockPhone(phone);
    await syncPhones(phone);

    expect(server.countRequests("PUT /records")).toBe(0);
    expect(phone.stores.sync.getState()).toMatchObject({ status: "idle", pendingChangeCount: 0 });
  });
});
