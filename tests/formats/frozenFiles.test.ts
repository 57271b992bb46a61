import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTestVault, readVaultContents, startStores } from "@tests/support/testVault";

import { enqueueAllRecords } from "@/storage/outbox";
import { parseRecoveryKey } from "@/sync/recoveryKey";

import { createNodeServices } from "../../dev/node/nodeServices";
import { TEST_BACKUP_PASSWORD, TEST_PIN } from "../../dev/testPin";

let temporaryDirectory;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), "keydue-formats-"));
});
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

describe.each(["v1", "v2"])("the files of format %s", (version) => {
  const getPath = (fileName) => join(__dirname, "fixtures", version, fileName);
  const device = require(getPath("device.json"));
  const { records, settings } = require(getPath("expected.json"));
  const expectedContents = {
    records: records.toSorted((first, second) => (first.id < second.id ? -1 : 1)),
    settings,
  };

  async function startOnFrozenVault() {
    const databasePath = join(temporaryDirectory, "vault.db");
    copyFileSync(getPath("vault.db"), databasePath);
    const services = createNodeServices(databasePath);
    for (const [key, value] of device.keychain) await services.keychain.setItem(key, value);
    for (const [key, value] of device.preferences) await services.preferences.setItem(key, value);
    return (await startStores(services)).stores;
  }

  test("the vault opens whole with its PIN", async () => {
    const stores = await startOnFrozenVault();

    await stores.session.submitPin(TEST_PIN);

    expect(await readVaultContents(stores)).toMatchObject(expectedContents);
  });

  test("each item is at its newest version", async () => {
    const parentIds = new Set(records.map((record) => record.parentId));
    const expectedItems = records.filter((record) => !parentIds.has(record.id)).map((record) => record.item);
    const stores = await startOnFrozenVault();

    await stores.session.submitPin(TEST_PIN);

    expect(new Set(stores.session.getVault().listItems())).toEqual(new Set(expectedItems));
  });

  test("the vault opens whole with its recovery key", async () => {
    const stores = await startOnFrozenVault();

    await stores.recovery.resetPin(parseRecoveryKey(device.recoveryKey), "905172");

    expect(await readVaultContents(stores)).toMatchObject(expectedContents);
  });

  test("the backup restores whole", async () => {
    const { stores } = await createTestVault();
    const file = new Uint8Array(readFileSync(getPath("backup.keydue")));

    await stores.backup.restoreBackup(await stores.backup.openBackup(file, TEST_BACKUP_PASSWORD), "merge");

    expect(await readVaultContents(stores)).toMatchObject(expectedContents);
  });
});

test("the migration from schema version 1 keeps the order of writing", async () => {
  const databasePath = join(temporaryDirectory, "vault.db");
  copyFileSync(join(__dirname, "fixtures", "v1", "vault.db"), databasePath);
  const services = createNodeServices(databasePath);
  const listIds = (query) => services.sqlite.prepare(query).pluck().all();
  const expectedIds = listIds("SELECT id FROM records ORDER BY rowid");

  const { stores } = await startStores(services);
  await stores.database.runTransaction(enqueueAllRecords);

  expect(listIds("SELECT record_id FROM outbox ORDER BY sequence")).toEqual(expectedIds);
});
