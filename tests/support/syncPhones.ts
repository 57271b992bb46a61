import type { Tier } from "@/domain/planLimits";

import { singleIterationCryptography } from "../../dev/node/nodeCryptography";
import { API_URL } from "./fakeServerRoutes";
import { createTestVault, restartStores, TEST_PIN, type TestVaultOptions } from "./testVault";

export type Phone = Awaited<ReturnType<typeof createTestVault>>;

/** One PBKDF2 iteration, because these tests unlock and pair hundreds of times. */
export const SYNC_SERVICES = { apiUrl: API_URL, cryptography: singleIterationCryptography };

/** An unlocked Premium vault that can reach the stand-in server. */
export function createPhone(options: TestVaultOptions = {}) {
  return createTestVault({ tier: "premium", services: SYNC_SERVICES, ...options });
}

export async function syncPhones(...phones: Phone[]) {
  for (const phone of phones) await phone.stores.sync.syncNow();
}

export async function createSyncedPhone(options: TestVaultOptions = {}) {
  const phone = await createPhone(options);
  await phone.stores.sync.createCloudCopy("First phone");
  await syncPhones(phone);
  return phone;
}

export async function createPairedPhone(firstPhone: Phone, options: TestVaultOptions = {}) {
  const phone = await createPhone(options);
  await phone.stores.sync.joinVault(await firstPhone.stores.sync.createPairingOffer(), "Second phone");
  await syncPhones(phone, firstPhone);
  return phone;
}

export async function restartPhone(phone: Phone) {
  const restartedPhone = await restartStores(phone);
  await restartedPhone.stores.entitlement.verifyEntitlement();
  await restartedPhone.stores.session.submitPin(TEST_PIN);
  return restartedPhone;
}

export async function relockPhone({ stores }: Phone) {
  stores.session.lockVault();
  await stores.session.submitPin(TEST_PIN);
}

export async function setTier({ services, stores }: Phone, tier: Tier) {
  await services.billing.setTier(tier);
  await stores.entitlement.verifyEntitlement();
}

export function listTitles({ stores }: Phone) {
  return stores.vault.getState().entries.map((entry) => entry.title);
}

export async function waitUntil(isDone: () => boolean, timeoutMs = 20_000) {
  for (let waitedMs = 0; !isDone(); waitedMs += 10) {
    if (waitedMs > timeoutMs) throw new Error(`condition is still false after timeoutMs (${timeoutMs})`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}
