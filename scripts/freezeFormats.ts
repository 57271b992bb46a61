// Usage: npm run freeze:formats -- tests/formats/fixtures/v3
// Writes the sample vault as this version stores it, and its backup. Tests open the files in every later version.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { readAllRecords } from "@/storage/backup";
import { createStores, loadStores } from "@/stores/createStores";

import { createNodeServices } from "../dev/node/nodeServices";
import { createSampleItems } from "../dev/sampleVault";
import { TEST_BACKUP_PASSWORD, TEST_PIN } from "../dev/testPin";

async function freezeFormats(outputDirectory: string | undefined): Promise<void> {
  if (!outputDirectory) throw new Error("the outputDirectory argument is missing");
  // Fails if the directory exists, because frozen files never change.
  mkdirSync(outputDirectory);
  const writeJson = (fileName: string, value: unknown): void =>
    writeFileSync(join(outputDirectory, fileName), JSON.stringify(value));
  const services = createNodeServices(join(outputDirectory, "vault.db"));
  const stores = createStores(services);
  const { backup, recovery, session, settings, vault } = stores;

  await loadStores(stores);
  await session.createVault(TEST_PIN);
  await settings.updateSettings({ homeCurrency: "EUR", theme: "dark" });
  await vault.saveItems(createSampleItems(services.cryptography.createUuid));
  const favoriteIds = vault.getState().entries.flatMap((entry) => (entry.favorite ? entry.id : []));
  await vault.updateItems(favoriteIds, { notes: "Second version: Grüße, 日本語, 🔑" });
  const recoveryKey = await recovery.createRecoveryKey();

  writeFileSync(join(outputDirectory, "backup.keydue"), await backup.createBackup(TEST_BACKUP_PASSWORD));
  writeJson("device.json", {
    keychain: [...services.keychain.values],
    preferences: [...services.preferences.values],
    recoveryKey,
  });
  writeJson("expected.json", {
    records: await session.getVault().runTransaction(readAllRecords),
    settings: settings.getState(),
  });
  session.lockVault();
  services.sqlite.close();
  rmSync(join(outputDirectory, "vault.db-journal"), { force: true });
}

void freezeFormats(process.argv[2]);
