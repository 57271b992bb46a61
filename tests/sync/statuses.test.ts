import { buildEntry } from "@tests/support/builders";
import { setUpFakeServer } from "@tests/support/fakeServer";
import { buildErrorResponse } from "@tests/support/fakeServerRoutes";
import {
  createPairedPhone,
  createSyncedPhone,
  listTitles,
  relockPhone,
  restartPhone,
  setTier,
  syncPhones,
  waitUntil,
} from "@tests/support/syncPhones";
import { simulateFullDisk, TEST_PIN } from "@tests/support/testVault";
import { delay, HttpResponse } from "msw";

const server = setUpFakeServer();
let phone;
let otherPhone;

beforeEach(async () => {
  phone = await createSyncedPhone();
  otherPhone = await createPairedPhone(phone);
});

function saveEntry({ stores }, title) {
  return stores.vault.saveItems([buildEntry({ title })]);
}

describe.each([
  ["is unreachable", "unreachable", () => HttpResponse.error()],
  ["answers 401", "unauthorized", () => buildErrorResponse(401, "unauthorized")],
  ["answers 429", "rateLimited", () => buildErrorResponse(429, "rate_limited")],
  ["answers 500", "serverError", () => buildErrorResponse(500, "internal_error")],
  [
    "is behind a proxy that answers 401",
    "serverError",
    () => HttpResponse.html("<h1>Authorization Required</h1>", { status: 401 }),
  ],
  ["answers 502 with HTML", "serverError", () => HttpResponse.html("<h1>Bad Gateway</h1>", { status: 502 })],
])("when the server %s", (_description, problem, buildResponse) => {
  beforeEach(async () => {
    server.interceptor = buildResponse;
    await saveEntry(phone, "Queued");
    await syncPhones(phone);
  });

  test("the status is error, and the save is kept and queued", () => {
    expect(phone.stores.sync.getState()).toMatchObject({ status: "error", problem, pendingChangeCount: 1 });
    expect(listTitles(phone)).toEqual(["Queued"]);
  });

  test("the queued change arrives once the server is back", async () => {
    server.stopIntercepting();

    await syncPhones(phone, otherPhone);

    expect(phone.stores.sync.getState()).toMatchObject({
      status: "idle",
      problem: null,
      pendingChangeCount: 0,
    });
    expect(listTitles(otherPhone)).toEqual(["Queued"]);
  });
});

describe("when the server is slow", () => {
  beforeEach(() => server.interceptRoute("PUT /records", () => delay("infinite")));

  test("a save completes while an upload is still waiting", async () => {
    await saveEntry(phone, "First");
    await waitUntil(() => server.countRequests("PUT /records") === 1);

    await saveEntry(phone, "Second");

    expect(listTitles(phone)).toEqual(["First", "Second"]);
    expect(phone.stores.sync.getState().status).toBe("syncing");
  });

  test("a timeout keeps the status syncing, and the retry delivers the change", async () => {
    const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
    const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockImplementation(() => createTimeoutSignal(100));
    await saveEntry(phone, "Queued");
    await syncPhones(phone);
    timeoutSpy.mockRestore();
    expect(phone.stores.sync.getState()).toMatchObject({ status: "syncing", problem: "timeout" });

    server.stopIntercepting();
    await waitUntil(() => phone.stores.sync.getState().status === "idle");

    expect(server.vaults[0].records).toHaveLength(1);
  });

  test("locking during an upload loses nothing", async () => {
    await saveEntry(phone, "Queued");
    await waitUntil(() => server.countRequests("PUT /records") === 1);

    phone.stores.session.lockVault();
    server.stopIntercepting();
    await phone.stores.session.submitPin(TEST_PIN);
    await syncPhones(phone, otherPhone);

    expect(listTitles(otherPhone)).toEqual(["Queued"]);
  });
});

test("Sync now sends nothing before Retry-After has passed", async () => {
  server.interceptor = () => buildErrorResponse(429, "rate_limited", { "Retry-After": "600" });
  await syncPhones(phone, otherPhone);
  server.requestedRoutes = [];

  await syncPhones(phone);

  expect(server.requestedRoutes).toEqual([]);
});

test("the outbox survives a restart", async () => {
  server.goOffline();
  await saveEntry(phone, "Queued");

  phone = await restartPhone(phone);
  server.stopIntercepting();
  await syncPhones(phone, otherPhone);

  expect(listTitles(otherPhone)).toEqual(["Queued"]);
});

test("a page that does not fit on a full disk is downloaded again later", async () => {
  await otherPhone.stores.vault.saveItems([buildEntry({ title: "Large", notes: "x".repeat(50_000) })]);
  await simulateFullDisk(phone);
  await syncPhones(otherPhone, phone);
  expect(phone.stores.sync.getState().problem).toBe("storage");

  phone.services.sqlite.pragma("max_page_count = 1000000");
  await syncPhones(phone);

  expect(listTitles(phone)).toEqual(["Large"]);
});

test("trash cannot be purged after an unlock until a pull completes", async () => {
  server.goOffline();
  await relockPhone(phone);
  await syncPhones(phone);
  expect(phone.stores.sync.getState().canPurgeTrash).toBe(false);

  server.stopIntercepting();
  await syncPhones(phone);

  expect(phone.stores.sync.getState().canPurgeTrash).toBe(true);
});

describe("automatic runs", () => {
  test("a save is uploaded", async () => {
    await saveEntry(phone, "Mail");

    await waitUntil(() => server.vaults[0].records.length > 0);

    expect(server.vaults[0].records).toHaveLength(1);
  });

  test.each([
    ["an unlock", () => relockPhone(phone)],
    ["a live event", () => phone.services.liveUpdates.emitChange()],
    [
      "a return to the foreground",
      () => {
        phone.services.appLifecycle.setVisibility("background");
        phone.services.appLifecycle.setVisibility("active");
      },
    ],
  ])("%s downloads another phone's change", async (_description, triggerRun) => {
    await saveEntry(otherPhone, "Mail");
    await syncPhones(otherPhone);

    await triggerRun();
    await waitUntil(() => listTitles(phone).length > 0);

    expect(listTitles(phone)).toEqual(["Mail"]);
  });

  test("locking closes the live connection", () => {
    expect(phone.services.liveUpdates.isConnected()).toBe(true);

    phone.stores.session.lockVault();

    expect(phone.services.liveUpdates.isConnected()).toBe(false);
  });
});

describe("after Premium lapses", () => {
  beforeEach(async () => {
    await setTier(phone, "free");
    await saveEntry(phone, "Local");
    await saveEntry(otherPhone, "Remote");
    await syncPhones(otherPhone, phone, otherPhone);
  });

  test("sync is paused in both directions", () => {
    expect(phone.stores.sync.getState()).toMatchObject({
      status: "off",
      isPaused: true,
      pendingChangeCount: 1,
      canPurgeTrash: true,
    });
    expect([listTitles(phone), listTitles(otherPhone)]).toEqual([["Local"], ["Remote"]]);
  });

  test("renewing resumes sync with nothing lost", async () => {
    await setTier(phone, "premium");
    await syncPhones(phone, otherPhone);

    expect(listTitles(phone)).toEqual(["Local", "Remote"]);
    expect(listTitles(otherPhone)).toEqual(["Local", "Remote"]);
  });

  test("another phone can be revoked, and it keeps its vault", async () => {
    await phone.stores.sync.revokeDevice(otherPhone.stores.sync.getState().deviceId);
    await syncPhones(otherPhone);

    expect(otherPhone.stores.sync.getState()).toMatchObject({ status: "error", problem: "unauthorized" });
    expect(listTitles(otherPhone)).toEqual(["Remote"]);
  });

  test("the cloud copy can be deleted, and the phone keeps its vault", async () => {
    expect(await phone.stores.sync.deleteCloudCopy()).toBe("deleted");

    expect(server.vaults).toEqual([]);
    expect(listTitles(phone)).toEqual(["Local"]);
  });
});

test("a phone that is turned off sends nothing until it is turned on", async () => {
  await phone.stores.sync.setSyncEnabled(false);
  server.requestedRoutes = [];
  await saveEntry(phone, "Queued");
  await syncPhones(phone);
  expect(server.requestedRoutes).toEqual([]);

  await phone.stores.sync.setSyncEnabled(true);
  await syncPhones(phone, otherPhone);

  expect(listTitles(otherPhone)).toEqual(["Queued"]);
});

test("a phone that is turned off counts its waiting changes", async () => {
  await phone.stores.sync.setSyncEnabled(false);

  await saveEntry(phone, "Queued");
  await waitUntil(() => phone.stores.sync.getState().pendingChangeCount > 0);

  expect(phone.stores.sync.getState()).toMatchObject({ status: "off", pendingChangeCount: 1 });
});

describe("erasing a phone", () => {
  beforeEach(async () => {
    await saveEntry(otherPhone, "Mail");
    await syncPhones(otherPhone);
  });

  test("deletes nothing on the other phone", async () => {
    await syncPhones(phone);

    await phone.stores.session.eraseVault();
    await syncPhones(phone, otherPhone);

    expect(listTitles(otherPhone)).toEqual(["Mail"]);
  });

  test("during a download leaves the next vault empty and unpaired", async () => {
    otherPhone.stores.session.lockVault();
    let vaultCreation = Promise.resolve();
    server.interceptRoute("GET /records", async (respond) => {
      vaultCreation = phone.stores.session
        .eraseVault()
        .then(() => phone.stores.session.createVault(TEST_PIN));
      await vaultCreation;
      return respond();
    });

    await syncPhones(phone);
    await vaultCreation;
    await syncPhones(phone);

    expect(phone.services.sqlite.prepare("SELECT id FROM records").all()).toEqual([]);
    expect(phone.stores.sync.getState().deviceId).toBeNull();
  });
});

test("a proxy's 401 does not make the phone forget a cloud copy that still exists", async () => {
  server.interceptRoute("DELETE /vault", () => new HttpResponse(null, { status: 401 }));

  await expect(phone.stores.sync.deleteCloudCopy()).rejects.toMatchObject({ reason: "serverError" });

  expect(phone.stores.sync.getState().deviceId).toBe(server.vaults[0].devices[0].id);
});

test("deleting the cloud copy can be repeated after a lost response", async () => {
  server.dropResponses("DELETE /vault");
  await expect(phone.stores.sync.deleteCloudCopy()).rejects.toMatchObject({ reason: "unreachable" });

  server.stopIntercepting();
  await phone.stores.sync.deleteCloudCopy();

  expect(phone.stores.sync.getState()).toMatchObject({ status: "off", deviceId: null });
});
