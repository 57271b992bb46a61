import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTestVault, readVaultContents, startStores } from "@tests/support/testVault";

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
