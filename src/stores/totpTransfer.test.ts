import { buildEntry } from "@tests/support/builders";
import { createTestVault, simulateFullDisk } from "@tests/support/testVault";
import { buildTransferAccount } from "@tests/support/transferCodes";

import { importTransfer, undoTransfer } from "./totpTransfer";

const GITHUB_ACCOUNT = buildTransferAccount();
const FASTMAIL_ACCOUNT = buildTransferAccount({ issuer: "Fastmail", totpInput: "GEZDGNBVGY3TQOJQ" });

async function createVaultWithLogin(otherEntries = []) {
  const login = buildEntry({ title: "GitHub", username: "alex" });
  const { services, stores } = await createTestVault({ items: [login, ...otherEntries] });
  const options = {
    tier: "free" as const,
    defaultTitle: "Unnamed",
    createUuid: services.cryptography.createUuid,
  };
  return {
    login,
    app: { services, stores },
    vault: stores.vault,
    importAccounts: (accounts) => importTransfer(stores.session.getVault(), accounts, options),
    undoImport: (result) => undoTransfer(stores.session.getVault(), result),
    listSecrets: () => stores.vault.getState().entries.map(({ title, totpSecret }) => [title, totpSecret]),
  };
}

test("undo removes the new logins and the attached codes", async () => {
  const { importAccounts, undoImport, listSecrets } = await createVaultWithLogin();
  const result = await importAccounts([GITHUB_ACCOUNT, FASTMAIL_ACCOUNT]);

  await undoImport(result);

  expect(listSecrets()).toEqual([["GitHub", null]]);
});

test("undo keeps a new login that was edited", async () => {
  const { vault, importAccounts, undoImport, listSecrets } = await createVaultWithLogin();
  const result = await importAccounts([FASTMAIL_ACCOUNT]);
  await vault.updateItems(
    result.createdRecords.map(({ item }) => item.id),
    { password: "typed afterward" },
  );

  await undoImport(result);

  expect(listSecrets()).toContainEqual(["Fastmail", "GEZDGNBVGY3TQOJQ"]);
});

test("undo keeps a code that replaced the imported one", async () => {
  const { login, vault, importAccounts, undoImport, listSecrets } = await createVaultWithLogin();
  const result = await importAccounts([GITHUB_ACCOUNT]);
  await vault.updateItems([login.id], { totpSecret: "MFRGGZDFMZTWQ2LK" });

  await undoImport(result);

  expect(listSecrets()).toEqual([["GitHub", "MFRGGZDFMZTWQ2LK"]]);
});

test("a full free vault takes codes for its logins and no new login", async () => {
  const { importAccounts, listSecrets } = await createVaultWithLogin(
    Array.from({ length: 49 }, () => buildEntry()),
  );

  await importAccounts([GITHUB_ACCOUNT, FASTMAIL_ACCOUNT]);

  expect(listSecrets().filter(([, secret]) => secret)).toEqual([["GitHub", "JBSWY3DPEHPK3PXP"]]);
});

test("a failed write imports nothing", async () => {
  const { app, importAccounts, listSecrets } = await createVaultWithLogin();
  const largeAccount = { ...FASTMAIL_ACCOUNT, accountName: "a".repeat(50_000) };
  await simulateFullDisk(app);

  await expect(importAccounts([GITHUB_ACCOUNT, largeAccount])).rejects.toMatchObject({ code: "SQLITE_FULL" });

  expect(listSecrets()).toEqual([["GitHub", null]]);
});
