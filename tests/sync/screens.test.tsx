import { act, screen, waitFor } from "@testing-library/react-native";
import { buildEntry } from "@tests/support/builders";
import { enterNewPin, enterPin } from "@tests/support/enterPin";
import { setUpFakeServer } from "@tests/support/fakeServer";
import { addDevice } from "@tests/support/fakeServerData";
import { fillField, pressButton, pressControl, renderApp } from "@tests/support/renderApp";
import {
  createPairedPhone,
  createPhone,
  createSyncedPhone,
  listTitles,
  SYNC_SERVICES,
  syncPhones,
} from "@tests/support/syncPhones";
import { advanceClock } from "@tests/support/testVault";

import { parseRecoveryKey } from "@/sync/recoveryKey";

const PASSCODE_PATTERN = /^[0-9A-Z]{5}-[0-9A-Z]{5}$/;
const PAIRING_LIFETIME_MS = 600_000;
const server = setUpFakeServer();
let clipboardText = "";

async function renderScreen(name, options = {}) {
  const clipboard = {
    copySecret: async (text) => void (clipboardText = text),
    readText: async () => clipboardText,
  };
  const app = await renderApp({ tier: "premium", services: { ...SYNC_SERVICES, clipboard }, ...options });
  await act(async () => app.stores.routeRequests.requestRoute({ name }));
  return app;
}

async function renderSyncedPhone(options = {}) {
  const app = await renderScreen("Sync", options);
  await pressButton("Turn on sync");
  await screen.findByText("Up to date");
  return app;
}

async function lockAndUnlock({ stores }) {
  await act(async () => stores.session.lockVault());
  await enterPin();
}

function getTextContent(node) {
  return typeof node === "string" ? node : node.children.map(getTextContent).join("");
}

async function showPairingCode() {
  await pressButton("Add a phone");
  await pressButton("Show pairing code");
  await enterPin();
  await pressButton("Copy pairing code");
  return { code: clipboardText, passcode: getTextContent(screen.getByText(PASSCODE_PATTERN)) };
}

async function showRecoveryKey() {
  await pressButton("Create recovery key");
  await enterPin();
  await pressButton("Copy");
  return clipboardText;
}

describe("the Sync screen", () => {
  test("shows an unreachable server and the changes that wait for it", async () => {
    const { stores } = await renderSyncedPhone();
    server.goOffline();

    await act(() => stores.vault.saveItems([buildEntry(), buildEntry()]));

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByText("2")).toBeOnTheScreen();
  });

  test("turns sync off without the network", async () => {
    await renderSyncedPhone();
    server.goOffline();

    await pressControl("switch", "Sync this phone");

    expect(await screen.findByText("Sync is off")).toBeOnTheScreen();
  });

  test("removes another phone after a confirmation", async () => {
    const app = await renderSyncedPhone();
    await act(() => createPairedPhone(app));

    await pressButton(/Second phone/);
    await pressButton("Remove from sync");
    await pressButton("Remove");

    await screen.findByText("“Second phone” removed from sync");
    expect(server.vaults[0].devices.map((device) => device.id)).toEqual([
      app.stores.sync.getState().deviceId,
    ]);
  });

  test("deletes the cloud copy after a confirmation, and keeps the vault", async () => {
    const app = await renderSyncedPhone({ items: [buildEntry({ title: "Bank" })] });

    await pressButton("Delete cloud copy");
    await pressButton("Delete");

    await screen.findByText("Cloud copy deleted");
    expect(server.vaults).toEqual([]);
    expect(listTitles(app)).toEqual(["Bank"]);
  });

  test("leads from a conflict to the history, which dismisses it", async () => {
    const entry = buildEntry({ title: "Bank" });
    const app = await renderSyncedPhone({ items: [entry] });
    await act(async () => {
      const otherPhone = await createPairedPhone(app);
      await otherPhone.stores.vault.updateItems([entry.id], { username: "first" });
      await app.stores.vault.updateItems([entry.id], { username: "second" });
      await syncPhones(otherPhone, app);
    });
    await screen.findByText("Changed on two phones");

    await pressButton("Bank");

    await screen.findByRole("heading", { name: "History" });
    await waitFor(() => expect(app.stores.sync.getState().conflictItemIds).toEqual([]));
  });
});

describe("adding a phone", () => {
  test("a wrong PIN creates no pairing", async () => {
    await renderSyncedPhone();
    await pressButton("Add a phone");

    await pressButton("Show pairing code");
    await enterPin("909182");

    await screen.findByText(/^Wrong PIN/);
    expect(server.countRequests("POST /pairings")).toBe(0);
  });

  test("the code is shown again after a lock, and still works", async () => {
    const app = await renderSyncedPhone();
    const input = await showPairingCode();

    await lockAndUnlock(app);
    await screen.findByText(input.passcode);
    await act(async () => (await createPhone()).stores.sync.joinVault(input, "Second phone"));

    expect(await screen.findByText("Phone added")).toBeOnTheScreen();
  });

  test("a code that a phone has claimed is not reported as expired", async () => {
    await renderSyncedPhone();
    await showPairingCode();
    const [vault] = server.vaults;

    addDevice(vault, vault.pairings[0].deviceId, "other token");
    advanceClock(PAIRING_LIFETIME_MS);

    expect(await screen.findByText("A phone used this code")).toBeOnTheScreen();
  });

  test("going back cancels the code", async () => {
    await renderSyncedPhone();
    await showPairingCode();

    await pressButton("Back");

    await waitFor(() => expect(server.vaults[0].pairings).toEqual([]));
  });
});

describe("joining another phone", () => {
  let offer;
  let app;

  beforeEach(async () => {
    const firstPhone = await createSyncedPhone({ items: [buildEntry({ title: "Bank" })] });
    offer = await firstPhone.stores.sync.createPairingOffer();
    app = await renderScreen("JoinVault");
  });

  test("a scanned code and its passcode bring the vault", async () => {
    await pressButton("Scan QR code");
    await fillField("QR code content", offer.code);
    await pressButton("Simulate scan");
    await fillField("Passcode", offer.passcode);

    await pressButton("Join");

    await screen.findByText("Up to date");
    expect(listTitles(app)).toEqual(["Bank"]);
  });

  test("the typed passcode survives a lock while the code is copied in another app", async () => {
    await fillField("Passcode", offer.passcode);
    clipboardText = offer.code;
    await lockAndUnlock(app);

    await pressButton("Paste pairing code");
    await pressButton("Join");

    await screen.findByText("Up to date");
    expect(listTitles(app)).toEqual(["Bank"]);
  });

  test("a wrong passcode is explained", async () => {
    await fillField("Pairing code", offer.code);
    await fillField("Passcode", "00000-00000");

    await pressButton("Join");

    expect(await screen.findByText(/^This passcode doesn't match/)).toBeOnTheScreen();
  });

  test("a phone with its own entries does not join without its PIN", async () => {
    await act(() => app.stores.vault.saveItems([buildEntry()]));
    await fillField("Pairing code", offer.code);
    await fillField("Passcode", offer.passcode);

    await pressButton("Join");
    await pressButton("Combine vaults");
    await enterPin("909182");

    await screen.findByText(/^Wrong PIN/);
    expect(server.countRequests("POST /pairings/{id}/claim")).toBe(0);
  });

  test("a phone with its own recovery key is warned before the claim", async () => {
    await act(() => app.stores.recovery.createRecoveryKey());
    await fillField("Pairing code", offer.code);
    await fillField("Passcode", offer.passcode);

    await pressButton("Join");

    expect(await screen.findByText(/This phone's recovery key stops working/)).toBeOnTheScreen();
    expect(server.countRequests("POST /pairings/{id}/claim")).toBe(0);
  });
});

describe("the recovery key", () => {
  test("is offered after the first entry is saved", async () => {
    const { stores } = await renderScreen("Tabs");
    expect(screen.queryByText("Set up a recovery key")).toBeNull();

    await act(() => stores.vault.saveItems([buildEntry()]));

    expect(await screen.findByText("Set up a recovery key")).toBeOnTheScreen();
  });

  test("resets a forgotten PIN from the lock screen", async () => {
    const { stores } = await renderScreen("RecoveryKey", { items: [buildEntry({ title: "Bank" })] });
    await showRecoveryKey();
    await pressButton("I've saved it");
    await act(async () => stores.session.lockVault());

    await pressButton("Forgot PIN?");
    await pressButton(/Use your recovery key/);
    await pressButton("Paste recovery key");
    await pressButton("Continue");
    await enterNewPin("820417");

    expect(await screen.findByText("Bank")).toBeOnTheScreen();
  });

  test("is shown again after a lock that interrupts saving it", async () => {
    const app = await renderScreen("RecoveryKey");
    const keyText = await showRecoveryKey();

    await lockAndUnlock(app);
    await pressButton("Save as a file");

    expect(new TextDecoder().decode(app.services.files.sharedFiles[0].bytes)).toContain(keyText);
  });

  test("works, with a reminder, when the user leaves without confirming", async () => {
    const { stores } = await renderScreen("RecoveryKey", { items: [buildEntry()] });
    const keyText = await showRecoveryKey();

    await pressButton("Back");

    expect(await screen.findByText(/^You haven't confirmed/)).toBeOnTheScreen();
    expect(await stores.recovery.verifyRecoveryKey(parseRecoveryKey(keyText))).toBe(true);
  });

  test("is not replaced without the PIN", async () => {
    const { stores } = await renderScreen("RecoveryKey");
    const keyText = await showRecoveryKey();
    await pressButton("I've saved it");

    await pressButton("Make a new key");
    await pressButton("Replace key");
    await enterPin("909182");

    await screen.findByText(/^Wrong PIN/);
    expect(await stores.recovery.verifyRecoveryKey(parseRecoveryKey(keyText))).toBe(true);
  });
});
