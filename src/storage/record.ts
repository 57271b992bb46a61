import { createEnvelopeCipher, DecryptionError } from "@/crypto/envelope";
import type { Item } from "@/domain/item";
import type { Cryptography } from "@/services/cryptography";

/** One immutable version of an item. */
export interface ItemRecord {
  id: string;
  /** The record that was current when this one was saved. */
  parentId: string | null;
  item: Item;
}

/** Replaces a record of a permanently deleted item, under the same `id`. */
export interface Tombstone {
  id: string;
  item: null;
  itemId: string;
  updatedAt: number;
}

export type VaultRecord = ItemRecord | Tombstone;

export interface RecordCipher {
  encryptRecord: (record: VaultRecord) => Uint8Array;
  /** Returns null when `envelope` fails authentication for `id`. */
  decryptRecord: (id: string, envelope: Uint8Array) => VaultRecord | null;
}

export function getRecordItemId(record: VaultRecord): string {
  return record.item ? record.item.id : record.itemId;
}

/** Orders by `(updatedAt, id)`, oldest first. The last record of an item is its current state on every phone. */
export function compareRecords(first: ItemRecord, second: ItemRecord): number {
  return first.item.updatedAt - second.item.updatedAt || (first.id < second.id ? -1 : 1);
}

export function createRecordCipher(cryptography: Cryptography, vaultKey: Uint8Array): RecordCipher {
  const cipher = createEnvelopeCipher(
    cryptography.createAesGcm(vaultKey),
    "record",
    cryptography.getRandomBytes,
  );
  return {
    encryptRecord: (record) => cipher.encryptJson(record.id, record),
    decryptRecord(id, envelope) {
      try {
        return cipher.decryptJson(id, envelope) as VaultRecord;
      } catch (error) {
        if (error instanceof DecryptionError) return null;
        throw error;
      }
    },
  };
}
