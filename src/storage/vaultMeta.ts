import type { PinSlot } from "@/crypto/pinSlot";
import type { KeyValueStorage } from "@/services/keyValueStorage";

const VAULT_META_KEY = "vaultMeta";

/** Lives in the keychain and never in a file: a copied file would give up a six-digit PIN in minutes. */
export interface VaultMeta extends PinSlot {
  schemaVersion: 1;
  biometricEnabled: boolean;
  autoLockSec: number;
}

export async function readVaultMeta(keychain: KeyValueStorage): Promise<VaultMeta | null> {
  const json = await keychain.getItem(VAULT_META_KEY);
  return json === null ? null : (JSON.parse(json) as VaultMeta);
}

export function writeVaultMeta(keychain: KeyValueStorage, meta: VaultMeta): Promise<void> {
  return keychain.setItem(VAULT_META_KEY, JSON.stringify(meta));
}

export function deleteVaultMeta(keychain: KeyValueStorage): Promise<void> {
  return keychain.removeItem(VAULT_META_KEY);
}
