import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPhone,
  createSyncedPhone,
  listTitles,
  restartPhone,
  setTier,
  syncPhones,
} from "@tests/support/syncPhones";

const server = setUpFakeServer();

test("turning sync on again after a lost response and a restart creates one cloud copy", async () => {
  let phone = await createPhone({ items: [buildEntry()] });
  server.dropResponses("POST /devices");
  await expect(phone.stores.sync.createCloudCopy("Phone")).rejects.toMatchObject({ reason: "unreachable" });

  server.stopIntercepting();
  phone = await restartPhone(phone);
  await phone.stores.sync.createCloudCopy("Phone");
  await syncPhones(phone);

  expect(server.vaults.map((vault) => vault.records.length)).toEqual([1]);
});

test("turning sync on needs Premium", async () => {
  const phone = await createPhone({ tier: "free" });

  await expect(phone.stores.sync.createCloudCopy("Phone")).rejects.toMatchObject({
    reason: "premiumRequired",
  });
});

describe("joining", () => {
  let firstPhone;
  let secondPhone;
  let offer;

  beforeEach(async () => {
    firstPhone = await createSyncedPhone({ items: [buildEntry({ title: "Bank" })] });
    secondPhone = await createPhone({ items: [buildEntry({ title: "Mail" })] });
    offer = await firstPhone.stores.sync.createPairingOffer();
  });

  function joinVault(phone = secondPhone, input = offer) {
    return phone.stores.sync.joinVault(input, "Second phone");
  }

  async function expectJoinAfterRestart() {
    server.stopIntercepting();
    secondPhone = await restartPhone(secondPhone);
    await joinVault();
    await syncPhones(secondPhone, firstPhone);

    expect(listTitles(firstPhone)).toEqual(["Bank", "Mail"]);
    expect(listTitles(await restartPhone(secondPhone))).toEqual(["Bank", "Mail"]);
    expect(server.vaults[0].devices).toHaveLength(2);
    expect(server.vaults[0].pairings).toEqual([]);
  }

  test("combines the items of both phones", async () => {
    await expectJoinAfterRestart();
  });

  test("brings the joining phone's history", async () => {
    const [mail] = secondPhone.stores.vault.getState().entries;
    await secondPhone.stores.vault.updateItems([mail.id], { title: "Webmail" });

    await joinVault();
    await syncPhones(secondPhone, firstPhone);

    const versions = await firstPhone.stores.vault.listVersions(mail.id);
    expect(versions.map((version) => version.item.title)).toEqual(["Webmail", "Mail"]);
  });

  test("can be repeated after the claim's response is lost", async () => {
    server.dropResponses("POST /pairings/{id}/claim");
    await expect(joinVault()).rejects.toMatchObject({ reason: "unreachable" });

    await expectJoinAfterRestart();
  });

  test("can be repeated after a lock during the claim", async () => {
    server.interceptRoute("POST /pairings/{id}/claim", (respond) => {
      secondPhone.stores.session.lockVault();
      return respond();
    });
    await expect(joinVault()).rejects.toMatchObject({ name: "VaultLockedError" });

    await expectJoinAfterRestart();
  });

  test("can be repeated after a write fails between re-encrypting the records and storing the key", async () => {
    const { sqlite } = secondPhone.services;
    sqlite.exec(
      "CREATE TRIGGER failure BEFORE INSERT ON key_slots BEGIN SELECT RAISE(ABORT, 'I/O error'); END",
    );
    await expect(joinVault()).rejects.toMatchObject({ message: "I/O error" });
    sqlite.exec("DROP TRIGGER failure");

    await expectJoinAfterRestart();
  });

  test("can be repeated after the confirmation's response is lost", async () => {
    server.dropResponses("POST /pairings/{id}/confirm");
    await joinVault();
    await syncPhones(secondPhone);

    await expectJoinAfterRestart();
  });

  test("with a second code removes the device that an abandoned claim registered", async () => {
    server.dropResponses("POST /pairings/{id}/claim");
    await expect(joinVault()).rejects.toMatchObject({ reason: "unreachable" });
    await firstPhone.stores.sync.cancelPairing(offer.deviceId);
    offer = await firstPhone.stores.sync.createPairingOffer();

    await expectJoinAfterRestart();
  });

  describe("when both phones have an entry from the same backup", () => {
    let bank;

    beforeEach(async () => {
      [bank] = firstPhone.stores.vault.getState().entries;
      const records = await firstPhone.stores.vault.listVersions(bank.id);
      await secondPhone.stores.session
        .getVault()
        .runTransaction((transaction) => transaction.mergeRecords(records, { shouldUpload: true }));
    });

    test("keeps it if the joining phone had deleted its copy", async () => {
      await secondPhone.stores.vault.deletePermanently([bank.id]);

      await expectJoinAfterRestart();
    });

    test("keeps it if the first phone had deleted its copy", async () => {
      await firstPhone.stores.vault.deletePermanently([bank.id]);
      await syncPhones(firstPhone);

      await expectJoinAfterRestart();
    });

    test("lets a later deletion remove it from both", async () => {
      await joinVault();
      await syncPhones(secondPhone);

      await firstPhone.stores.vault.deletePermanently([bank.id]);
      await syncPhones(firstPhone, secondPhone);

      expect(listTitles(secondPhone)).toEqual(["Mail"]);
    });
  });

  test("after a revocation uploads what was saved in between", async () => {
    await joinVault();
    await firstPhone.stores.sync.revokeDevice(offer.deviceId);
    await secondPhone.stores.vault.saveItems([buildEntry({ title: "Shop" })]);
    await secondPhone.stores.sync.leaveVault();

    await joinVault(secondPhone, await firstPhone.stores.sync.createPairingOffer());
    await syncPhones(secondPhone, firstPhone);

    expect(listTitles(firstPhone)).toEqual(["Bank", "Mail", "Shop"]);
  });

  test("with a wrong passcode sends no claim", async () => {
    await expect(joinVault(secondPhone, { ...offer, passcode: "00000-00000" })).rejects.toMatchObject({
      reason: "wrongPasscode",
    });

    expect(server.countRequests("POST /pairings/{id}/claim")).toBe(0);
  });

  test("with a used code is refused", async () => {
    await joinVault();
    await syncPhones(secondPhone);

    await expect(joinVault(await createPhone())).rejects.toMatchObject({ reason: "pairingNotFound" });
  });

  test("needs Premium on the joining phone", async () => {
    await setTier(secondPhone, "free");

    await expect(joinVault()).rejects.toMatchObject({ reason: "premiumRequired" });
  });
});
