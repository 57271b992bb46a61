import { waitFor } from "@testing-library/react-native";
import { buildEntry, buildSubscription } from "@tests/support/builders";
import { createTestVault, restartStores, TEST_PIN } from "@tests/support/testVault";

import { createEnvelopeCipher } from "@/crypto/envelope";

import { createFakeAutofill, createFakeAutofillExtension } from "../../dev/fakeAutofill";

const WAIT_OPTIONS = { timeout: 15_000 };
const entry = buildEntry({
  username: "alex",
  password: "first",
  urls: ["https://example.com/login?token=1"],
});

/** Lets queued transactions and native calls finish, without letting the write delay pass. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function createIosVault(items = [entry]) {
  const extension = createFakeAutofillExtension();
  const app = await createTestVault({ items, services: { autofill: createFakeAutofill(extension) } });
  const { cryptography } = app.services;
  const masterKey = app.stores.session.getVault().getKeys().masterKey.slice();
  const cipher = createEnvelopeCipher(
    cryptography.createAesGcm(masterKey),
    "autofill",
    cryptography.getRandomBytes,
  );
  const readPasswords = () =>
    cipher.decryptJson("snapshot", extension.snapshot).logins.map((login) => login.password);
  await waitFor(() => expect(extension.snapshot).not.toBeNull(), WAIT_OPTIONS);
  return { ...app, extension, readPasswords };
}

describe("the snapshot", () => {
  test("holds every login of a vault that needs several batches", async () => {
    const { readPasswords } = await createIosVault(Array.from({ length: 250 }, () => buildEntry()));

    expect(readPasswords()).toHaveLength(250);
  });

  test("follows a save without delaying it", async () => {
    const { stores, readPasswords } = await createIosVault();

    await stores.vault.updateItems([entry.id], { password: "second" });

    expect(readPasswords()).toEqual(["first"]);
    await waitFor(() => expect(readPasswords()).toEqual(["second"]), WAIT_OPTIONS);
  });

  test("includes a save that is still queued when the vault locks", async () => {
    const { stores, readPasswords } = await createIosVault();

    void stores.vault.updateItems([entry.id], { password: "second" });
    stores.session.lockVault();

    await waitFor(() => expect(readPasswords()).toEqual(["second"]), WAIT_OPTIONS);
  });

  test("drops a trashed login as soon as the app leaves the foreground", async () => {
    const { services, stores, readPasswords } = await createIosVault();

    await stores.vault.moveToTrash([entry.id]);
    services.appLifecycle.setVisibility("inactive");
    await flushPromises();

    expect(readPasswords()).toEqual([]);
  });

  test("is not rewritten for a change that affects no login", async () => {
    const { stores, extension } = await createIosVault();
    const previousSnapshot = extension.snapshot;

    await stores.vault.saveItems([buildSubscription()]);
    stores.session.lockVault();
    await flushPromises();

    expect(extension.snapshot).toBe(previousSnapshot);
  });

  test("is deleted when it cannot be replaced", async () => {
    const { stores, extension } = await createIosVault();
    jest.spyOn(extension, "writeSnapshot").mockRejectedValue(new Error("ENOSPC"));

    await stores.vault.moveToTrash([entry.id]);

    await waitFor(() => expect(extension.snapshot).toBeNull(), WAIT_OPTIONS);
  });

  test("is restored by the next unlock", async () => {
    const app = await createIosVault();
    const { stores } = await restartStores(app);
    app.extension.snapshot = null;

    await stores.session.submitPin(TEST_PIN);

    await waitFor(() => expect(app.readPasswords()).toEqual(["first"]), WAIT_OPTIONS);
  });

  test("is deleted with the vault, even with a write pending", async () => {
    const { stores, extension } = await createIosVault();
    await stores.settings.updateSettings({ showQuickTypeSuggestions: true });
    await stores.vault.updateItems([entry.id], { password: "second" });

    await stores.session.eraseVault();
    await flushPromises();

    expect(extension).toMatchObject({ snapshot: null, identities: [] });
  });
});

describe("QuickType suggestions", () => {
  test("are not shared by default", async () => {
    const { extension } = await createIosVault();

    expect(extension.identities).toEqual([]);
  });

  test("hold only the origin and username", async () => {
    const { stores, extension } = await createIosVault();

    await stores.settings.updateSettings({ showQuickTypeSuggestions: true });
    await flushPromises();

    expect(extension.identities).toEqual([
      { entryId: entry.id, url: "https://example.com", username: "alex" },
    ]);
  });

  test("are shared again after the system emptied them", async () => {
    const { services, stores, extension } = await createIosVault();
    await stores.settings.updateSettings({ showQuickTypeSuggestions: true });
    services.appLifecycle.setVisibility("background");
    await flushPromises();
    extension.identities = [];

    services.appLifecycle.setVisibility("active");
    services.appLifecycle.setVisibility("background");
    await flushPromises();

    expect(extension.identities).toHaveLength(1);
  });

  test("are removed when the setting is turned off", async () => {
    const { stores, extension } = await createIosVault();
    await stores.settings.updateSettings({ showQuickTypeSuggestions: true });
    await flushPromises();

    await stores.settings.updateSettings({ showQuickTypeSuggestions: false });
    await flushPromises();

    expect(extension.identities).toEqual([]);
  });
});

describe("the configuration", () => {
  test("is written at launch, before unlock", async () => {
    const app = await createIosVault();
    app.extension.configurationJson = null;

    await restartStores(app);

    expect(JSON.parse(app.extension.configurationJson)).toEqual({ language: "en", theme: "system" });
  });

  test("follows the language and theme", async () => {
    const { stores, extension } = await createIosVault();

    await stores.settings.updateSettings({ language: "de" });
    await stores.settings.updateSettings({ theme: "dark" });

    expect(JSON.parse(extension.configurationJson)).toMatchObject({ language: "de", theme: "dark" });
  });
});
