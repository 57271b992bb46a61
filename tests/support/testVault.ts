import type { Item } from "@/domain/item";
import type { Tier } from "@/domain/planLimits";
import { readAllRecords } from "@/storage/backup";
import { createStores, loadStores } from "@/stores/createStores";

import { createFakeAppLifecycle } from "../../dev/fakeAppLifecycle";
import { createNodeServices, type NodeServices } from "../../dev/node/nodeServices";
import { TEST_PIN } from "../../dev/testPin";

export { TEST_PIN };

export interface TestVaultOptions {
  items?: Item[];
  tier?: Tier;
  /** Replaces individual services, such as `apiUrl`. */
  services?: Partial<NodeServices>;
}

const startedSessions = [];

afterEach(() => {
  for (const session of startedSessions.splice(0)) session.lockVault();
});

/** Starts the stores as a launch does, on whatever `services` has stored. */
export async function startStores(services = createNodeServices()) {
  const stores = createStores(services);
  startedSessions.push(stores.session);
  await loadStores(stores);
  return { services, stores };
}

/** Launches again on the same database, keychain and preferences. */
export async function restartStores({ services, stores }) {
  stores.session.lockVault();
  // The new stores share the connection, so the queued transactions must end first.
  await stores.database.runTransaction(async () => undefined);
  return startStores({ ...services, appLifecycle: createFakeAppLifecycle() });
}

/** An unlocked vault on real SQLite and cryptography, without screens. */
export async function createTestVault({
  items = [],
  tier = "free",
  services: overrides,
}: TestVaultOptions = {}) {
  const services = { ...createNodeServices(), ...overrides };
  await services.billing.setTier(tier);
  const app = await startStores(services);
  await app.stores.entitlement.verifyEntitlement();
  await app.stores.session.createVault(TEST_PIN);
  await app.stores.vault.saveItems(items);
  return app;
}

/** Makes SQLite answer SQLITE_FULL to every write that needs another page. */
export async function simulateFullDisk({ services: { sqlite }, stores }) {
  // VACUUM releases the free pages. It cannot run inside a transaction, so it runs right after a commit.
  await stores.database.runTransaction(
    async () => undefined,
    () => {
      sqlite.exec("VACUUM");
      sqlite.pragma(`max_page_count = ${sqlite.pragma("page_count", { simple: true })}`);
    },
  );
}

/** Moves the wall clock without touching timers. Jest restores it after the test. */
export function advanceClock(durationMs) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationMs);
}

/** Every version of every item, ordered by record id, and the settings. */
export async function readVaultContents({ session, settings }) {
  const records = await session.getVault().runTransaction(readAllRecords);
  return {
    records: records.sort((first, second) => (first.id < second.id ? -1 : 1)),
    settings: settings.getState(),
  };
}
