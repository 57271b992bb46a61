import { buildEntry } from "@tests/support/builders";
import { API_URL, createRouteHandlers, createServerState } from "@tests/support/fakeServerRoutes";
import { buildChromeLines, parseLines } from "@tests/support/importFiles";
import { setupServer } from "msw/node";

import { createImportItems } from "@/domain/import/importItems";
import { createStores, loadStores, type Stores } from "@/stores/createStores";
import { parseRecoveryKey } from "@/sync/recoveryKey";

import { singleIterationCryptography } from "../../dev/node/nodeCryptography";
import { createNodeServices } from "../../dev/node/nodeServices";
import { TEST_PIN } from "../../dev/testPin";

export const NEW_PIN = "905172";
/** More than two write batches, so that a transaction has several statements. */
const ENTRY_COUNT = 600;

export function buildEntries(titlePrefix: string) {
  return Array.from({ length: ENTRY_COUNT }, (_, index) => buildEntry({ title: `${titlePrefix} ${index}` }));
}

export async function createUnlockedStores(items, services = createNodeServices()) {
  await services.billing.setTier("premium");
  const stores = createStores({ ...services, apiUrl: API_URL, cryptography: singleIterationCryptography });
  await loadStores(stores);
  await stores.entitlement.verifyEntitlement();
  await stores.session.createVault(TEST_PIN);
  await stores.vault.saveItems(items);
  return stores;
}

/** Each function prepares an operation on an unlocked vault and returns the function that runs it. */
export const OPERATIONS: Record<string, (stores: Stores) => Promise<() => Promise<unknown>>> = {
  async saveEntry({ vault }) {
    return () => vault.updateItems([vault.getState().entries[0].id], { password: "changed" });
  },

  async importFile({ vault }) {
    const { rows } = await parseLines(buildChromeLines(ENTRY_COUNT));
    const items = createImportItems(
      rows,
      vault.getState(),
      singleIterationCryptography.createUuid,
      Date.now(),
    );
    return () => vault.saveItems(items);
  },

  async restoreBackup({ backup }) {
    const sourceStores = await createUnlockedStores(buildEntries("Restored"));
    const file = await sourceStores.backup.createBackup("backup password");
    const openedBackup = await backup.openBackup(file, "backup password");
    return () => backup.restoreBackup(openedBackup, "replace");
  },

  async deleteEntries({ database, vault }) {
    const entryIds = vault
      .getState()
      .entries.slice(ENTRY_COUNT / 2)
      .map((entry) => entry.id);
    return async () => {
      await vault.deletePermanently(entryIds);
      // This transaction starts after the vacuum that the deletion queued.
      await database.runTransaction(async () => undefined);
    };
  },

  async changePin({ session }) {
    return () => session.changePin(NEW_PIN);
  },

  async recoverVault({ recovery, session }) {
    const recoveryKey = parseRecoveryKey(await recovery.createRecoveryKey());
    session.lockVault();
    return () => recovery.resetPin(recoveryKey, NEW_PIN);
  },

  async pairPhone({ sync }) {
    setupServer(...createRouteHandlers(createServerState())).listen({ onUnhandledRequest: "error" });
    // The first phone has no items, so the sync that follows pairing does not change the state.
    const firstStores = await createUnlockedStores([]);
    await firstStores.sync.createCloudCopy("First phone");
    const offer = await firstStores.sync.createPairingOffer();
    return () => sync.joinVault(offer, "Second phone");
  },
};
