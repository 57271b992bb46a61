import { DecryptionError } from "@/crypto/envelope";
import { createKeySlotCipher } from "@/crypto/keyWrapping";
import type { Cryptography } from "@/services/cryptography";
import type { SqlConnection } from "@/services/sqlConnection";

/**
 * - `vaultKey`: the vault key under the master key.
 * - `masterKey`: the master key under the vault key, so that recovery keeps device-local data.
 * - `recovery`: the vault key under the recovery key.
 */
type KeySlotName = "vaultKey" | "masterKey" | "recovery";

export interface VaultKeys {
  /** Never leaves the phone. Encrypts device-local data. */
  masterKey: Uint8Array;
  /** Shared by paired phones. Encrypts records. */
  vaultKey: Uint8Array;
}

export async function readKeySlot(sql: SqlConnection, name: KeySlotName): Promise<Uint8Array | null> {
  const [row] = await sql.getAllAsync<{ envelope: Uint8Array }>(
    "SELECT envelope FROM key_slots WHERE name = ?",
    [name],
  );
  return row?.envelope ?? null;
}

export async function writeKeySlot(
  sql: SqlConnection,
  name: KeySlotName,
  envelope: Uint8Array,
): Promise<void> {
  await sql.runAsync("INSERT OR REPLACE INTO key_slots (name, envelope) VALUES (?, ?)", [name, envelope]);
}

export async function deleteKeySlot(sql: SqlConnection, name: KeySlotName): Promise<void> {
  await sql.runAsync("DELETE FROM key_slots WHERE name = ?", [name]);
}

/** Throws DecryptionError when the slot is missing, damaged or under another `wrappingKey`. */
export async function unwrapKeySlot(
  sql: SqlConnection,
  cryptography: Cryptography,
  name: KeySlotName,
  wrappingKey: Uint8Array,
): Promise<Uint8Array> {
  const envelope = await readKeySlot(sql, name);
  if (!envelope) throw new DecryptionError(`key slot "${name}" is missing`);
  return createKeySlotCipher(cryptography, wrappingKey).decryptBytes(name, envelope);
}

export async function writeVaultKeys(
  sql: SqlConnection,
  cryptography: Cryptography,
  { masterKey, vaultKey }: VaultKeys,
): Promise<void> {
  await writeKeySlot(
    sql,
    "vaultKey",
    createKeySlotCipher(cryptography, masterKey).encryptBytes("vaultKey", vaultKey),
  );
  await writeKeySlot(
    sql,
    "masterKey",
    createKeySlotCipher(cryptography, vaultKey).encryptBytes("masterKey", masterKey),
  );
}
