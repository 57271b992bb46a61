import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPairedPhone,
  createPhone,
  createSyncedPhone,
  listTitles,
  restartPhone,
  setTier,
  syncPhones,
  waitUntil,
} from "@tests/support/syncPhones";
import { advanceClock, restartStores, TEST_PIN } from "@tests/support/testVault";
import { HttpResponse } from "msw";

import { parseRecoveryKey } from "@/sync/recoveryKey";

const NEW_PIN = "820417";
const server = setUpFakeServer();
let phone;
let recoveryKey;

async function createRecoveryKey(owner) {
  const keyText = await owner.stores.recovery.createRecoveryKey();
  await syncPhones(owner);
  return parseRecoveryKey(keyText);
}

function restoreVault({ stores }, key = recoveryKey) {
  return stores.sync.restoreFromCloud(key, "New phone");
}

beforeEach(async () => {
  phone = await createSyncedPhone({ items: [buildEntry({ title: "Bank" })] });
  recoveryKey = await createRecoveryKey(phone);
});

describe("resetting the PIN", () => {
  test("a locked vault reports that it has a recovery key", async () => {
    const { stores } = await restartStores(phone);

    await waitUntil(() => stores.recovery.getState().hasRecoveryKey);

    expect(stores.session.getState().status).toBe("locked");
  });

  test("works offline and replaces the old PIN", async () => {
    server.goOffline();
    phone = await restartStores(phone);

    await phone.stores.recovery.resetPin(recoveryKey, NEW_PIN);

    expect(listTitles(phone)).toEqual(["Bank"]);
    expect(await phone.stores.session.submitPin(TEST_PIN)).toMatchObject({ status: "wrongPin" });
    expect(await phone.stores.session.submitPin(NEW_PIN)).toEqual({ status: "accepted" });
  });

  test("keeps the phone paired, even when the keychain was lost", async () => {
    await phone.services.keychain.removeItem("vaultMeta");
    phone = await restartStores(phone);
    await setTier(phone, "premium");

    await phone.stores.recovery.resetPin(recoveryKey, NEW_PIN);
    await syncPhones(phone);

    expect(phone.stores.sync.getState().status).toBe("idle");
  });

  test("is refused for another vault's key", async () => {
    const otherKey = await createRecoveryKey(await createPhone());
    phone.stores.session.lockVault();

    await expect(phone.stores.recovery.resetPin(otherKey, NEW_PIN)).rejects.toThrow("does not open");

    expect(await phone.stores.session.submitPin(TEST_PIN)).toEqual({ status: "accepted" });
  });
});

describe("restoring on a new phone", () => {
  let newPhone;

  beforeEach(async () => {
    newPhone = await createPhone({ tier: "free" });
  });

  test("downloads the vault without Premium, then pauses", async () => {
    await restoreVault(newPhone);
    await syncPhones(newPhone);

    expect(listTitles(newPhone)).toEqual(["Bank"]);
    expect(newPhone.stores.sync.getState()).toMatchObject({ status: "off", isPaused: true });
  });

  test("resumes an interrupted download after a restart", async () => {
    server.interceptRoute("GET /records", () => HttpResponse.error());
    await restoreVault(newPhone);
    await syncPhones(newPhone);

    server.stopIntercepting();
    newPhone = await restartPhone(newPhone);
    await syncPhones(newPhone);

    expect(listTitles(newPhone)).toEqual(["Bank"]);
  });

  test("adds one device when it is repeated after a lost response", async () => {
    server.dropResponses("POST /recovery/claim");
    await expect(restoreVault(newPhone)).rejects.toMatchObject({ reason: "unreachable" });

    server.stopIntercepting();
    await restoreVault(await restartPhone(newPhone));

    expect(server.vaults[0].devices).toHaveLength(2);
  });

  test("works after the last phone has left the vault", async () => {
    await phone.stores.sync.leaveVault();

    await restoreVault(newPhone);
    await syncPhones(newPhone);

    expect(listTitles(newPhone)).toEqual(["Bank"]);
  });
});

test("a joining phone takes the vault's recovery key in place of its own before its first sync", async () => {
  const secondPhone = await createPhone();
  const ownKey = await createRecoveryKey(secondPhone);
  server.interceptRoute("GET /recovery", () => HttpResponse.error());

  await secondPhone.stores.sync.joinVault(await phone.stores.sync.createPairingOffer(), "Second phone");

  expect(await secondPhone.stores.recovery.verifyRecoveryKey(recoveryKey)).toBe(true);
  expect(await secondPhone.stores.recovery.verifyRecoveryKey(ownKey)).toBe(false);
});

describe("a phone that left and created its own cloud copy", () => {
  let formerPhone;

  beforeEach(async () => {
    formerPhone = await createPairedPhone(phone);
    await formerPhone.stores.sync.leaveVault();
    await formerPhone.stores.sync.createCloudCopy("Second phone");
    await syncPhones(formerPhone);
  });

  test("uploads its records, and reports that its key belongs to the first copy", () => {
    expect(server.vaults[1].records).toHaveLength(1);
    expect(formerPhone.stores.sync.getState().problem).toBe("recoveryConflict");
  });

  test("has no problem once it has a new key", async () => {
    await createRecoveryKey(formerPhone);

    expect(formerPhone.stores.sync.getState()).toMatchObject({ status: "idle", isRecoveryKeyPending: false });
  });
});

describe("a replaced key", () => {
  test("reaches the other phones, even from a phone whose clock is behind", async () => {
    const secondPhone = await createPairedPhone(phone);
    advanceClock(-86_400_000);

    const newKey = await createRecoveryKey(phone);
    await syncPhones(secondPhone);

    expect(await secondPhone.stores.recovery.verifyRecoveryKey(newKey)).toBe(true);
    expect(await secondPhone.stores.recovery.verifyRecoveryKey(recoveryKey)).toBe(false);
    expect(secondPhone.stores.recovery.getState().prompt).toBe("replaced");
  });

  test("stops opening the cloud copy without Premium", async () => {
    await setTier(phone, "free");

    await createRecoveryKey(phone);

    await expect(restoreVault(await createPhone())).rejects.toMatchObject({ reason: "recoveryNotFound" });
  });

  test("is replaced again after a server restore brings it back", async () => {
    const restoreDatabase = server.backUpDatabase();
    await createRecoveryKey(phone);

    restoreDatabase();
    await syncPhones(phone);

    await expect(restoreVault(await createPhone())).rejects.toMatchObject({ reason: "recoveryNotFound" });
  });

  test("is reported as pending until the server has the new one", async () => {
    server.goOffline();
    await createRecoveryKey(phone);
    expect(phone.stores.sync.getState().isRecoveryKeyPending).toBe(true);

    server.stopIntercepting();
    await syncPhones(phone);

    expect(phone.stores.sync.getState().isRecoveryKeyPending).toBe(false);
  });
});
