import { randomBytes, randomUUID } from "node:crypto";

import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import {
  createPhone,
  createSyncedPhone,
  listTitles,
  relockPhone,
  SYNC_SERVICES,
  syncPhones,
} from "@tests/support/syncPhones";
import { HttpResponse } from "msw";

import { createRecordCipher } from "@/storage/record";
import { parseRecoveryKey } from "@/sync/recoveryKey";
import { createRecoverySlot } from "@/sync/recoverySlot";

const FAR_FUTURE = 4_000_000_000_000;
const server = setUpFakeServer();

function dumpVault({ services: { sqlite } }) {
  return ["records", "key_slots"].map((table) => sqlite.prepare(`SELECT * FROM ${table}`).all());
}

function servePage(changes) {
  server.interceptRoute("GET /records", async (respond) =>
    HttpResponse.json({ ...(await (await respond()).json()), ...changes }),
  );
}

function encryptUnderOtherKey(record) {
  const envelope = createRecordCipher(SYNC_SERVICES.cryptography, randomBytes(32)).encryptRecord(record);
  return Buffer.from(envelope).toString("base64");
}

function forgeRecoverySlot() {
  const keys = { recoveryKey: randomBytes(20), vaultKey: randomBytes(32) };
  return createRecoverySlot(SYNC_SERVICES.cryptography, { ...keys, updatedAt: FAR_FUTURE });
}

/** A vault with an edited entry and a permanently deleted one, and everything that the server has seen of it. */
async function createObservedVault() {
  const [bank, shop] = [buildEntry({ title: "Bank", password: "old" }), buildEntry({ title: "Shop" })];
  const phone = await createSyncedPhone({ items: [bank, shop] });
  const [oldVersion, deletedRecord] = server.vaults[0].records;
  await phone.stores.vault.updateItems([bank.id], { password: "new" });
  await phone.stores.vault.deletePermanently([shop.id]);
  await syncPhones(phone);
  const [, current, tombstone] = server.vaults[0].records;
  return { phone, bank, oldVersion, deletedRecord, current, tombstone };
}

test.each([
  [
    "swaps two ciphertexts",
    ({ oldVersion, current }) => [
      { ...current, ciphertext: oldVersion.ciphertext },
      { ...oldVersion, ciphertext: current.ciphertext },
    ],
  ],
  [
    "replays an old version with a newer updatedAt",
    ({ oldVersion }) => [{ ...oldVersion, updatedAt: FAR_FUTURE }],
  ],
  ["replays an old version under a new id", ({ oldVersion }) => [{ ...oldVersion, id: randomUUID() }]],
  ["replays a permanently deleted record", ({ deletedRecord }) => [deletedRecord]],
  [
    "replays a permanently deleted record under a new id",
    ({ deletedRecord }) => [{ ...deletedRecord, id: randomUUID() }],
  ],
  [
    "truncates a record",
    ({ current }) =>
      [0, 8, 40, 200].map((length) => ({ ...current, ciphertext: current.ciphertext.slice(0, length) })),
  ],
  ["sends text that is not base64", ({ current }) => [{ ...current, ciphertext: "%%%" }]],
  ["sends an id that is not well-formed Unicode", ({ current }) => [{ ...current, id: "\ud800" }]],
  ["flags a record as deleted", ({ current }) => [{ ...current, deleted: true }]],
  ["moves a tombstone to another id", ({ current, tombstone }) => [{ ...tombstone, id: current.id }]],
  [
    "forges a tombstone",
    ({ current: { id }, bank }) => [
      {
        id,
        deleted: true,
        ciphertext: encryptUnderOtherKey({ id, item: null, itemId: bank.id, updatedAt: FAR_FUTURE }),
      },
    ],
  ],
  [
    "forges a record",
    ({ bank }, id = randomUUID()) => [
      {
        id,
        ciphertext: encryptUnderOtherKey({ id, parentId: null, item: { ...bank, updatedAt: FAR_FUTURE } }),
      },
    ],
  ],
])("a server that %s changes nothing", async (_description, buildRecords) => {
  const { phone, ...observed } = await createObservedVault();
  const expectedDump = dumpVault(phone);

  servePage({ records: buildRecords(observed) });
  await syncPhones(phone);

  expect(phone.stores.sync.getState().status).toBe("idle");
  expect(dumpVault(phone)).toEqual(expectedDump);
  expect(phone.stores.vault.getState().entries).toMatchObject([{ title: "Bank", password: "new" }]);
});

test("a record that arrived truncated is downloaded again", async () => {
  const firstPhone = await createSyncedPhone({ items: [buildEntry({ title: "Bank" })] });
  const [record] = server.vaults[0].records;
  const phone = await createPhone();
  servePage({ records: [{ ...record, ciphertext: record.ciphertext.slice(0, 200) }] });
  await phone.stores.sync.joinVault(await firstPhone.stores.sync.createPairingOffer(), "Second phone");
  await syncPhones(phone);
  expect(listTitles(phone)).toEqual([]);

  server.stopIntercepting();
  await relockPhone(phone);
  await syncPhones(phone);

  expect(listTitles(phone)).toEqual(["Bank"]);
});

test.each([
  ["empty", () => [], 1],
  ["repeated", () => server.vaults[0].records, 2],
])("endless %s pages end the pull", async (_description, getRecords, expectedRequestCount) => {
  const phone = await createSyncedPhone({ items: [buildEntry()] });
  server.requestedRoutes = [];

  servePage({ records: getRecords(), hasMore: true });
  await syncPhones(phone);

  expect(server.countRequests("GET /records")).toBe(expectedRequestCount);
  expect(phone.stores.sync.getState().problem).toBe("invalidResponse");
});

test("false counts cause one full upload per unlock", async () => {
  const phone = await createSyncedPhone({ items: [buildEntry()] });
  server.requestedRoutes = [];

  servePage({ recordCount: 0 });
  await syncPhones(phone, phone, phone);

  expect(server.countRequests("PUT /records")).toBe(1);
  expect(phone.stores.sync.getState()).toMatchObject({ status: "error", problem: "mismatch" });
});

describe.each(["GET /records", "PUT /records", "GET /recovery"])("%s", (route) => {
  test.each([
    "",
    "null",
    "[]",
    "<html>",
    '{"records":[{"id":',
    '{"records":[null],"rejected":[7],"cursor":"1"}',
  ])("answering 200 with %j is reported as an invalid response", async (body) => {
    server.interceptRoute(route, () => new HttpResponse(body));

    const phone = await createSyncedPhone({ items: [buildEntry()] });

    expect(phone.stores.sync.getState()).toMatchObject({ status: "error", problem: "invalidResponse" });
  });
});

test("a captive portal's 200 does not acknowledge an upload", async () => {
  server.interceptRoute("PUT /records", () => HttpResponse.html("<h1>Sign in to Wi-Fi</h1>"));

  const phone = await createSyncedPhone({ items: [buildEntry()] });

  expect(phone.stores.sync.getState().pendingChangeCount).toBe(1);
});

test.each([
  ["a forged recovery slot", () => forgeRecoverySlot()],
  ["a replaced recovery slot", (replacedSlot) => replacedSlot],
  [
    "a replaced recovery slot with a newer updatedAt",
    (replacedSlot) => ({ ...replacedSlot, updatedAt: FAR_FUTURE }),
  ],
])("%s is not adopted", async (_description, buildSlot) => {
  const phone = await createSyncedPhone();
  await phone.stores.recovery.createRecoveryKey();
  await syncPhones(phone);
  const servedSlot = buildSlot(server.vaults[0].recoverySlot);
  await phone.stores.recovery.createRecoveryKey();
  const expectedDump = dumpVault(phone);

  server.interceptor = (route, respond) =>
    route.endsWith("/recovery") ? HttpResponse.json(servedSlot) : respond();
  await syncPhones(phone);

  expect(dumpVault(phone)).toEqual(expectedDump);
  expect(phone.stores.sync.getState()).toMatchObject({ problem: "mismatch", isRecoveryKeyPending: true });
});

test("a forged vault key in a pairing is refused", async () => {
  const offer = await (await createSyncedPhone()).stores.sync.createPairingOffer();
  const phone = await createPhone({ items: [buildEntry()] });
  const expectedDump = dumpVault(phone);
  server.vaults[0].pairings[0].wrappedKey = forgeRecoverySlot().wrappedKey;

  await expect(phone.stores.sync.joinVault(offer, "Second phone")).rejects.toMatchObject({
    reason: "invalidResponse",
  });

  expect(dumpVault(phone)).toEqual(expectedDump);
});

test("a forged vault key in a recovery is refused", async () => {
  const phone = await createPhone({ items: [buildEntry()] });
  const recoveryKey = parseRecoveryKey(await phone.stores.recovery.createRecoveryKey());
  const expectedDump = dumpVault(phone);
  server.interceptRoute("POST /recovery/claim", () => HttpResponse.json(forgeRecoverySlot()));

  await expect(phone.stores.sync.restoreFromCloud(recoveryKey, "New phone")).rejects.toMatchObject({
    reason: "invalidResponse",
  });

  expect(dumpVault(phone)).toEqual(expectedDump);
});

test("a name that is copied to another device is not shown for it", async () => {
  const phone = await createSyncedPhone();
  const { devices } = server.vaults[0];
  devices.push({ ...devices[0], id: randomUUID() });

  const listedDevices = await phone.stores.sync.listDevices();

  expect(listedDevices.map((device) => device.name)).toEqual(["First phone", null]);
});
