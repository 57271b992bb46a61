import type { Item } from "@/domain/item";
import type { Cryptography } from "@/services/cryptography";

import type { Database } from "./database";
import { unwrapKeySlot, type VaultKeys } from "./keySlots";
import { createRecordCipher } from "./record";
import { readCurrentRecords } from "./recordRepository";
import { type VaultContents, VaultTransaction } from "./vaultTransaction";

export class VaultLockedError extends Error {
  override name = "VaultLockedError";
  override message = "the operation requires an unlocked vault";
}

/** `previous` is null for a new item, and `current` is null for a permanently deleted one. */
export interface ItemChange {
  previous: Item | null;
  current: Item | null;
}

type ChangeListener = (changes: ItemChange[]) => void;

/** An unlocked vault: its keys, its decrypted current items and its transactions. */
export class Vault {
  private readonly listeners = new Set<ChangeListener>();
  private readonly outboxListeners = new Set<() => void>();
  private isClosed = false;
  private pendingTransactionCount = 0;

  constructor(
    private readonly database: Database,
    private readonly cryptography: Cryptography,
    private readonly contents: VaultContents,
  ) {}

  /** The arrays are zeroed on lock, so never hold them across an `await` outside a transaction. */
  getKeys(): VaultKeys {
    if (this.isClosed) throw new VaultLockedError();
    return this.contents.keys;
  }

  getItem(itemId: string): Item | undefined {
    return this.contents.currentRecords.get(itemId)?.item;
  }

  /** Includes trashed items. */
  listItems(): Item[] {
    return Array.from(this.contents.currentRecords.values(), (record) => record.item);
  }

  countDamagedRecords(): number {
    return this.contents.damagedRecordIds.size;
  }

  /** Calls `listener` after each commit that changes items, until the vault closes. */
  addChangeListener(listener: ChangeListener): void {
    this.listeners.add(listener);
  }

  /** Calls `listener` after each commit that queues local changes for upload, until the vault closes. */
  addOutboxListener(listener: () => void): void {
    this.outboxListeners.add(listener);
  }

  /** One user action is one transaction. If `work` or the commit fails, nothing changes. */
  async runTransaction<Result>(work: (transaction: VaultTransaction) => Promise<Result>): Promise<Result> {
    if (this.isClosed) throw new VaultLockedError();
    let transaction: VaultTransaction;
    this.pendingTransactionCount += 1;
    try {
      return await this.database.runTransaction(
        (sql) => {
          transaction = new VaultTransaction(sql, this.cryptography, this.contents);
          return work(transaction);
        },
        () => {
          this.adoptChanges(transaction);
          if (transaction.shouldVacuum) this.database.enqueueVacuum();
        },
      );
    } finally {
      this.pendingTransactionCount -= 1;
      this.clearSecretsIfUnused();
    }
  }

  /** Refuses new transactions. Queued ones complete, so a save that precedes a lock is kept. */
  close(): void {
    this.isClosed = true;
    this.listeners.clear();
    this.outboxListeners.clear();
    this.clearSecretsIfUnused();
  }

  private clearSecretsIfUnused(): void {
    if (!this.isClosed || this.pendingTransactionCount > 0) return;
    this.contents.keys.masterKey.fill(0);
    this.contents.keys.vaultKey.fill(0);
    this.contents.currentRecords.clear();
  }

  private adoptChanges(transaction: VaultTransaction): void {
    const { currentRecords, damagedRecordIds, keys } = this.contents;
    if (transaction.keys !== keys) {
      keys.vaultKey.fill(0);
      this.contents.keys = transaction.keys;
    }
    const changes: ItemChange[] = [];
    for (const [itemId, record] of transaction.changedRecords) {
      changes.push({ previous: this.getItem(itemId) ?? null, current: record?.item ?? null });
      if (record) currentRecords.set(itemId, record);
      else currentRecords.delete(itemId);
    }
    for (const recordId of transaction.repairedRecordIds) damagedRecordIds.delete(recordId);
    if (transaction.hasQueuedRecords) {
      for (const listener of this.outboxListeners) listener();
    }
    if (changes.length === 0) return;
    for (const listener of this.listeners) listener(changes);
  }
}

/** Decrypts the current records. Throws DecryptionError when `masterKey` does not unwrap the vault key. */
export function openVault(
  database: Database,
  cryptography: Cryptography,
  masterKey: Uint8Array,
): Promise<Vault> {
  return database.runTransaction(async (sql) => {
    const vaultKey = await unwrapKeySlot(sql, cryptography, "vaultKey", masterKey);
    const { records, damagedRecordIds } = await readCurrentRecords(
      sql,
      createRecordCipher(cryptography, vaultKey),
    );
    return new Vault(database, cryptography, {
      keys: { masterKey, vaultKey },
      currentRecords: new Map(records.map((record) => [record.item.id, record])),
      damagedRecordIds: new Set(damagedRecordIds),
    });
  }, database.enqueueVacuum);
}
