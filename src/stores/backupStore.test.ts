import { buildCategory, buildEntry, buildSubscription } from "@tests/support/builders";
import {
  createTestVault,
  readVaultContents,
  restartStores,
  simulateFullDisk,
  TEST_PIN,
} from "@tests/support/testVault";
import fc from "fast-check";

const PASSWORD = "maple orbit cactus lantern";
const entry = buildEntry({ title: "Bank", password: "original" });

async function createAndOpenBackup({ backup }) {
  return backup.openBackup(await backup.createBackup(PASSWORD), PASSWORD);
}

async function createBackedUpVault() {
  const app = await createTestVault({ items: [entry] });
  return { ...app, backup: await createAndOpenBackup(app.stores) };
}

async function listPasswords({ vault }) {
  return (await vault.listVersions(entry.id)).map(({ item }) => item.password);
}

test.each([
  ["merge", ["newer", "original"]],
  ["replace", ["original", "newer", "original"]],
])("after an edit, %s leaves the versions %j", async (mode, expectedPasswords) => {
  const { stores, backup } = await createBackedUpVault();
  await stores.vault.updateItems([entry.id], { password: "newer" });

  await stores.backup.restoreBackup(backup, mode);

  expect(await listPasswords(stores)).toEqual(expectedPasswords);
});

test.each([
  ["merge", []],
  ["replace", ["Added later"]],
])("%s moves %j to the trash", async (mode, expectedTitles) => {
  const { stores, backup } = await createBackedUpVault();
  await stores.vault.saveItems([buildEntry({ title: "Added later" })]);

  await stores.backup.restoreBackup(backup, mode);

  expect(stores.vault.getState().trashedItems.map((item) => item.title)).toEqual(expectedTitles);
});

test("a permanently deleted entry returns once, however often it is restored", async () => {
  const { stores, backup } = await createBackedUpVault();
  await stores.vault.deletePermanently([entry.id]);

  await stores.backup.restoreBackup(backup, "merge");
  await stores.backup.restoreBackup(backup, "merge");

  expect(await listPasswords(stores)).toEqual(["original"]);
});

test("merging leaves one category of each name", async () => {
  const source = await createTestVault({ items: [buildCategory({ name: "Work" })] });
  const { stores } = await createTestVault({ items: [buildCategory({ name: "Work" })] });

  await stores.backup.restoreBackup(await createAndOpenBackup(source.stores), "merge");

  expect(stores.vault.getState().categories).toMatchObject([{ name: "Work" }]);
});

test("merging repairs a damaged row", async () => {
  const app = await createBackedUpVault();
  app.services.sqlite.exec("UPDATE records SET envelope = zeroblob(80)");
  const { stores } = await restartStores(app);
  await stores.session.submitPin(TEST_PIN);

  await stores.backup.restoreBackup(app.backup, "merge");

  expect(stores.vault.getState()).toMatchObject({ entries: [{ title: "Bank" }], damagedRecordCount: 0 });
});

test("the free plan does not limit a restore", async () => {
  const source = await createTestVault({ items: Array.from({ length: 600 }, () => buildEntry()) });
  const { stores } = await createTestVault({ tier: "free" });

  await stores.backup.restoreBackup(await createAndOpenBackup(source.stores), "merge");

  expect(stores.vault.getState().entries).toHaveLength(600);
});

test("a restore that fills the disk stores nothing", async () => {
  const source = await createTestVault({ items: Array.from({ length: 100 }, () => buildEntry()) });
  const app = await createTestVault();
  await simulateFullDisk(app);

  await app.stores.backup
    .restoreBackup(await createAndOpenBackup(source.stores), "merge")
    .catch(() => undefined);

  expect((await readVaultContents(app.stores)).records).toEqual([]);
});

test("an empty vault takes the backup's settings, except for analytics consent", async () => {
  const source = await createTestVault();
  await source.stores.settings.updateSettings({ homeCurrency: "SEK", analyticsConsent: true });
  const { stores } = await createTestVault();

  await stores.backup.restoreBackup(await createAndOpenBackup(source.stores), "merge");

  expect(stores.settings.getState()).toMatchObject({ homeCurrency: "SEK", analyticsConsent: false });
});

test("backup then restore is an identity on every record", async () => {
  const text = fc.string({ unit: "binary" });
  const item = fc.oneof(
    fc.record({ title: text, password: text, urls: fc.array(text) }).map(buildEntry),
    fc.record({ name: text, active: fc.boolean() }).map(buildSubscription),
  );
  const changes = fc.array(
    fc.record({ notes: text, deletedAt: fc.option(fc.constant(Date.now()), { freq: 2 }) }),
    { maxLength: 4 },
  );

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(item, changes), { maxLength: 40, size: "max" }), async (histories) => {
      const items = histories.flatMap(([first, laterChanges]) => [
        first,
        ...laterChanges.map((change) => ({ ...first, ...change })),
      ]);
      const [source, target] = await Promise.all([createTestVault({ items }), createTestVault()]);

      await target.stores.backup.restoreBackup(await createAndOpenBackup(source.stores), "merge");

      expect(await readVaultContents(target.stores)).toEqual(await readVaultContents(source.stores));
      expect(target.stores.vault.getState()).toEqual(source.stores.vault.getState());
    }),
    { seed: 1, numRuns: 10 },
  );
});

describe("merging the backup of a phone that imported the same file", () => {
  function buildImportedItems(createdAt) {
    const category = buildCategory({ name: "Work", createdAt });
    const login = buildEntry({
      title: "Bank",
      categoryId: category.id,
      createdAt,
      passwordChangedAt: createdAt,
    });
    return [login, category, buildSubscription({ name: "Gym", createdAt })];
  }

  async function mergeBackup(editOtherVault = async (_vault, _login) => {}) {
    const otherItems = buildImportedItems(1000);
    const otherPhone = await createTestVault({ items: otherItems });
    await editOtherVault(otherPhone.stores.vault, otherItems[0]);
    const { stores } = await createTestVault({ items: buildImportedItems(2000) });
    await stores.backup.restoreBackup(await createAndOpenBackup(otherPhone.stores), "merge");
    return stores.vault.getState();
  }

  test("adds no second copies", async () => {
    const { entries, subscriptions, categories } = await mergeBackup();

    expect([entries.length, subscriptions.length, categories.length]).toEqual([1, 1, 1]);
  });

  test("adds a copy that has history", async () => {
    const { entries } = await mergeBackup(async (vault, login) => {
      await vault.updateItems([login.id], { password: "only in the history" });
      await vault.updateItems([login.id], { password: login.password });
    });

    expect(entries).toHaveLength(2);
  });

  test("adds a copy that a subscription links to", async () => {
    const { entries } = await mergeBackup((vault, login) =>
      vault.saveItems([buildSubscription({ linkedEntryId: login.id })]),
    );

    expect(entries).toHaveLength(2);
  });

  test.each([{ notes: "Branch 12" }, { favorite: true }, { categoryId: null }])(
    "adds a copy that differs by %j",
    async (changes) => {
      const { entries } = await mergeBackup(async (vault, login) => {
        await vault.deletePermanently([login.id]);
        await vault.saveItems([{ ...login, ...changes, id: "another" }]);
      });

      expect(entries).toHaveLength(2);
    },
  );
});
