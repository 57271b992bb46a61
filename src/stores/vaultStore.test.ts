import { buildEntry } from "@tests/support/builders";
import {
  advanceClock,
  createTestVault,
  restartStores,
  simulateFullDisk,
  TEST_PIN,
} from "@tests/support/testVault";

const entry = buildEntry({ title: "Bank", password: "first", passwordChangedAt: 1000 });

async function reopenVault(app) {
  const { stores } = await restartStores(app);
  await stores.session.submitPin(TEST_PIN);
  return stores.vault;
}

function listTitles(vault) {
  return vault.getState().entries.map(({ title }) => title);
}

test("entries stay sorted, ignoring case and accents, after a rename", async () => {
  const { stores } = await createTestVault({
    items: [entry, ...["zoo", "Émile", "apple"].map((title) => buildEntry({ title }))],
  });

  await stores.vault.updateItems([entry.id], { title: "Forum" });

  expect(listTitles(stores.vault)).toEqual(["apple", "Émile", "Forum", "zoo"]);
});

test("logins with one title are sorted by username", async () => {
  const { stores } = await createTestVault({
    items: ["mia", "Zoe", "alex", "kim"].map((username) => buildEntry({ title: "Mail", username })),
  });

  expect(stores.vault.getState().entries.map(({ username }) => username)).toEqual([
    "alex",
    "kim",
    "mia",
    "Zoe",
  ]);
});

test("each change adds a version", async () => {
  const { stores } = await createTestVault({ items: [entry] });

  await stores.vault.updateItems([entry.id], { password: "second" });

  const versions = await stores.vault.listVersions(entry.id);
  expect(versions.map(({ item }) => item.password)).toEqual(["second", "first"]);
});

test("a save that changes nothing adds no version", async () => {
  const { stores } = await createTestVault({ items: [entry] });

  await stores.vault.updateItems([entry.id], { password: "first" });

  expect(await stores.vault.listVersions(entry.id)).toHaveLength(1);
});

test.each([
  [{ password: "second" }, 5000],
  [{ title: "Renamed" }, 1000],
])("the change %j leaves passwordChangedAt at %i", async (changes, expectedTime) => {
  const { stores } = await createTestVault({ items: [entry] });
  jest.spyOn(Date, "now").mockReturnValue(5000);

  await stores.vault.updateItems([entry.id], changes);

  expect(stores.vault.getItem(entry.id).passwordChangedAt).toBe(expectedTime);
});

test("an edit supersedes its parent when the clock has moved back", async () => {
  const { stores } = await createTestVault({ items: [entry] });
  advanceClock(-86_400_000);

  await stores.vault.updateItems([entry.id], { password: "second" });

  const [currentVersion] = await stores.vault.listVersions(entry.id);
  expect(currentVersion.item.password).toBe("second");
});

test("concurrent changes to different fields are both kept", async () => {
  const { stores } = await createTestVault({ items: [entry] });

  await Promise.all([
    stores.vault.updateItems([entry.id], { favorite: true }),
    stores.vault.updateItems([entry.id], { notes: "note" }),
  ]);

  expect(stores.vault.getItem(entry.id)).toMatchObject({ favorite: true, notes: "note" });
});

test("a save keeps fields that this release does not know", async () => {
  const app = await createTestVault({ items: [{ ...entry, passkey: "from a newer release" }] });

  await app.stores.vault.saveItems([{ ...entry, title: "Renamed" }]);

  expect((await reopenVault(app)).getItem(entry.id)).toMatchObject({
    title: "Renamed",
    passkey: "from a newer release",
  });
});

test("permanent deletion removes every version", async () => {
  const app = await createTestVault({ items: [entry] });
  await app.stores.vault.moveToTrash([entry.id]);

  await app.stores.vault.deletePermanently([entry.id]);

  expect(await (await reopenVault(app)).listVersions(entry.id)).toEqual([]);
});

describe("with one damaged row", () => {
  async function createDamagedVault() {
    const app = await createTestVault({ items: [entry, buildEntry({ title: "Mail" })] });
    app.services.sqlite
      .prepare("UPDATE records SET envelope = substr(envelope, 1, 80) WHERE item_id = ?")
      .run(entry.id);
    return reopenVault(app);
  }

  test("the other entries open", async () => {
    expect(listTitles(await createDamagedVault())).toEqual(["Mail"]);
  });

  test("the row is reported", async () => {
    expect((await createDamagedVault()).getState().damagedRecordCount).toBe(1);
  });
});

describe("when the newest version of an entry is damaged", () => {
  function damageCurrentRows({ services }) {
    services.sqlite.exec("UPDATE records SET envelope = substr(envelope, 1, 80) WHERE position > 0");
  }

  async function createDamagedVault() {
    const app = await createTestVault({ items: [entry] });
    await app.stores.vault.updateItems([entry.id], { title: "Damaged" });
    damageCurrentRows(app);
    return app;
  }

  test("the previous version is shown", async () => {
    expect(listTitles(await reopenVault(await createDamagedVault()))).toEqual(["Bank"]);
  });

  test("an edit of the previous version is current after a restart", async () => {
    const app = await restartStores(await createDamagedVault());
    await app.stores.session.submitPin(TEST_PIN);

    await app.stores.vault.updateItems([entry.id], { title: "Edited" });

    expect(listTitles(await reopenVault(app))).toEqual(["Edited"]);
  });

  test("a restored entry does not return to the trash", async () => {
    const app = await createTestVault({ items: [entry] });
    await app.stores.vault.moveToTrash([entry.id]);
    await app.stores.vault.restoreFromTrash([entry.id]);

    damageCurrentRows(app);

    expect(listTitles(await reopenVault(app))).toEqual(["Bank"]);
  });
});

describe("with a full disk", () => {
  const changes = { title: "Renamed", notes: "x".repeat(20_000) };

  test("a save fails and changes nothing", async () => {
    const app = await createTestVault({ items: [entry] });
    await simulateFullDisk(app);

    await expect(app.stores.vault.updateItems([entry.id], changes)).rejects.toMatchObject({
      code: "SQLITE_FULL",
    });

    expect([listTitles(app.stores.vault), listTitles(await reopenVault(app))]).toEqual([["Bank"], ["Bank"]]);
  });

  test("the save succeeds once there is space", async () => {
    const app = await createTestVault({ items: [entry] });
    await simulateFullDisk(app);
    await app.stores.vault.updateItems([entry.id], changes).catch(() => undefined);
    app.services.sqlite.pragma("max_page_count = 100000");

    await app.stores.vault.updateItems([entry.id], changes);

    expect(listTitles(await reopenVault(app))).toEqual(["Renamed"]);
  });
});
