import { toHex } from "@exodus/bytes/hex.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";

import { createEnvelopeCipher, DecryptionError } from "@/crypto/envelope";
import { deriveSubkey } from "@/crypto/keyDerivation";
import type { Cryptography } from "@/services/cryptography";
import type { SqlConnection } from "@/services/sqlConnection";

/**
 * JSON values that stay on this phone, encrypted under the master key. `collection` is stored as plaintext
 * and must be a constant. `key` is stored as an HMAC, so it can be a host name. Damaged rows read as absent.
 */
export interface LocalData {
  getValue: <Value>(collection: string, key: string) => Promise<Value | null>;
  listValues: <Value>(collection: string) => Promise<Value[]>;
  setValue: (collection: string, key: string, value: unknown) => Promise<void>;
  deleteValue: (collection: string, key: string) => Promise<void>;
  deleteCollection: (collection: string) => Promise<void>;
}

interface LocalDataRow {
  keyHash: string;
  envelope: Uint8Array;
}

const SELECT_COLLECTION = "SELECT key_hash AS keyHash, envelope FROM local_data WHERE collection = ?";

/** Needs no key, so it also works while the vault is locked. */
export async function deleteLocalCollection(sql: SqlConnection, collection: string): Promise<void> {
  await sql.runAsync("DELETE FROM local_data WHERE collection = ?", [collection]);
}

export function createLocalData(
  sql: SqlConnection,
  cryptography: Cryptography,
  masterKey: Uint8Array,
): LocalData {
  const cipher = createEnvelopeCipher(
    cryptography.createAesGcm(masterKey),
    "localData",
    cryptography.getRandomBytes,
  );

  function hashKey(key: string): string {
    return toHex(hmac(sha256, deriveSubkey(masterKey, "localDataKey"), utf8fromStringLoose(key)));
  }

  function decryptValues<Value>(collection: string, rows: LocalDataRow[]): Value[] {
    return rows.flatMap((row) => {
      try {
        return [cipher.decryptJson(`${collection}:${row.keyHash}`, row.envelope) as Value];
      } catch (error) {
        if (error instanceof DecryptionError) return [];
        throw error;
      }
    });
  }

  return {
    async getValue<Value>(collection: string, key: string) {
      const rows = await sql.getAllAsync<LocalDataRow>(`${SELECT_COLLECTION} AND key_hash = ?`, [
        collection,
        hashKey(key),
      ]);
      return decryptValues<Value>(collection, rows)[0] ?? null;
    },
    listValues: async (collection) =>
      decryptValues(collection, await sql.getAllAsync(SELECT_COLLECTION, [collection])),
    async setValue(collection, key, value) {
      const keyHash = hashKey(key);
      await sql.runAsync(
        "INSERT OR REPLACE INTO local_data (collection, key_hash, envelope) VALUES (?, ?, ?)",
        [collection, keyHash, cipher.encryptJson(`${collection}:${keyHash}`, value)],
      );
    },
    async deleteValue(collection, key) {
      await sql.runAsync("DELETE FROM local_data WHERE collection = ? AND key_hash = ?", [
        collection,
        hashKey(key),
      ]);
    },
    deleteCollection: (collection) => deleteLocalCollection(sql, collection),
  };
}
