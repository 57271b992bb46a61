import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { buildEntry } from "@tests/support/builders";
import { createTestVault, readVaultContents } from "@tests/support/testVault";

import { createSampleItems } from "../../dev/sampleVault";
import { TEST_BACKUP_PASSWORD } from "../../dev/testPin";

/** The server's environment has the `cryptography` package that the script needs. */
const PYTHON_PATH = "server/.venv/bin/python";

const temporaryDirectory = mkdtempSync(join(tmpdir(), "keydue-backup-"));

async function runScriptOnBackup({ backup }, password = TEST_BACKUP_PASSWORD) {
  const backupPath = join(temporaryDirectory, "backup.keydue");
  writeFileSync(backupPath, await backup.createBackup(TEST_BACKUP_PASSWORD));
  return spawnSync(PYTHON_PATH, ["scripts/decrypt_backup.py", backupPath], {
    input: password,
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test("the script prints every record of a backup with several frames", async () => {
  const items = [...createSampleItems(randomUUID), ...Array.from({ length: 1200 }, () => buildEntry())];
  const { stores } = await createTestVault({ items });

  const { records } = JSON.parse((await runScriptOnBackup(stores)).stdout);

  records.sort((first, second) => (first.id < second.id ? -1 : 1));
  expect(records).toEqual((await readVaultContents(stores)).records);
});

test("the script lists the newest version of an item as its current state", async () => {
  const entry = buildEntry({ title: "First" });
  const { stores } = await createTestVault({ items: [entry] });
  await stores.vault.updateItems([entry.id], { title: "Zweite Größe" });

  const { items } = JSON.parse((await runScriptOnBackup(stores)).stdout);

  expect(items).toMatchObject([{ title: "Zweite Größe" }]);
});

test("the script refuses a wrong password", async () => {
  const { stores } = await createTestVault();

  expect(await runScriptOnBackup(stores, "wrong")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "Can't open backup: the password is wrong or the file is damaged\n",
  });
});
