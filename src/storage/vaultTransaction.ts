import { dequal } from "dequal/lite";

import { applyItemChanges, type Item, type ItemChanges } from "@/domain/item";
import type { Cryptography } from "@/services/cryptography";
import type { SqlConnection } from "@/services/sqlConnection";

import { deleteKeySlot, type VaultKeys, writeVaultKeys } from "./keySlots";
import { createLocalData, type LocalData } from "./localData";
import { enqueueAllRecords, enqueueRecords } from "./outbox";
import {
  compareRecords,
  createRecordCipher,
  getRecordItemId,
  type ItemRecord,
  type RecordCipher,
  type Tombstone,
  type VaultRecord,
} from "./record";
import {
  deleteTombstones,
  listRecordIds,
  type ProgressListener,
  readHistories,
  readRecordsInWriteOrder,
  readStoredTypes,
  setCurrentFlags,
  writeRecords,
} from "./recordRepository";
import { requestVacuum } from "./vacuum";

/** The decrypted state of an open vault. */
export interface VaultContents {
  keys: VaultKeys;
  /** By item id. */
  currentRecords: Map<string, ItemRecord>;
  /** Current rows that failed authentication. They stay in the database. */
  damagedRecordIds: Set<string>;
}

interface MergeOptions {
  /** False for records that came from the server. */
  shouldUpload: boolean;
  /** Damaged rows to replace, besides the current rows that failed authentication at unlock. */
  damagedRecordIds?: string[];
  onProgress?: ProgressListener;
}

/** The operations of one SQLite transaction. The vault adopts its changes after the commit. */
export class VaultTransaction {
  /** The new current record by item id, or null for an item that no longer exists. */
  readonly changedRecords = new Map<string, ItemRecord | null>();
  readonly repairedRecordIds: string[] = [];
  readonly localData: LocalData;
  /** `keys` and `recordCipher` change only in `replaceVaultKey`. */
  keys: VaultKeys;
  recordCipher: RecordCipher;
  hasQueuedRecords = false;
  /** Runs a requested VACUUM after the commit. */
  shouldVacuum = false;

  constructor(
    readonly sql: SqlConnection,
    private readonly cryptography: Cryptography,
    private readonly contents: VaultContents,
  ) {
    this.keys = contents.keys;
    this.localData = createLocalData(sql, cryptography, contents.keys.masterKey);
    this.recordCipher = createRecordCipher(cryptography, contents.keys.vaultKey);
  }

  getCurrentRecord(itemId: string): ItemRecord | null {
    const changedRecord = this.changedRecords.get(itemId);
    return changedRecord === undefined ? (this.contents.currentRecords.get(itemId) ?? null) : changedRecord;
  }

  /** Includes trashed items and the changes of this transaction. */
  listItems(): Item[] {
    const itemIds = new Set([...this.contents.currentRecords.keys(), ...this.changedRecords.keys()]);
    return [...itemIds].flatMap((itemId) => this.getCurrentRecord(itemId)?.item ?? []);
  }

  listDamagedRecordIds(): string[] {
    return [...this.contents.damagedRecordIds];
  }

  /** Returns the records of each of `itemIds`, oldest first. */
  readHistories(itemIds: string[]): Promise<Map<string, ItemRecord[]>> {
    return readHistories(this.sql, this.recordCipher, itemIds);
  }

  /** Adds a record for each of `items` that is new or differs from its current state. */
  async saveItems(items: Item[], onProgress?: ProgressListener): Promise<void> {
    const now = Date.now();
    const records: ItemRecord[] = [];
    for (const item of items) {
      const parent = this.getCurrentRecord(item.id);
      // An edit supersedes its parent whatever the clock says.
      const updatedAt = Math.max(now, (parent?.item.updatedAt ?? 0) + 1);
      // Fields that a newer release wrote are carried over from the parent.
      const savedItem = { ...parent?.item, ...item, updatedAt };
      if (parent && dequal(savedItem, { ...parent.item, updatedAt })) continue;
      const record = { id: this.cryptography.createUuid(), parentId: parent?.id ?? null, item: savedItem };
      records.push(record);
      this.changedRecords.set(item.id, record);
    }
    await setCurrentFlags(
      this.sql,
      records.flatMap((record) => record.parentId ?? []),
      false,
    );
    await this.storeRecords(records, { shouldUpload: true, onProgress });
  }

  /** Skips the ids of items that no longer exist. */
  updateItems(itemIds: string[], changes: ItemChanges): Promise<void> {
    const items = itemIds.flatMap((itemId) => this.getCurrentRecord(itemId)?.item ?? []);
    return this.saveItems(items.map((item) => applyItemChanges(item, changes, Date.now())));
  }

  /** Writes tombstones oldest first, so that a partial upload never makes an old version current elsewhere. */
  async deleteItemsPermanently(itemIds: string[]): Promise<void> {
    const histories = await this.readHistories(itemIds);
    const versionIndexes = new Map([...histories.values()].flat().map((record, index) => [record.id, index]));
    const updatedAt = Date.now();
    const tombstones = (await listRecordIds(this.sql, itemIds))
      .sort((first, second) => (versionIndexes.get(first.id) ?? -1) - (versionIndexes.get(second.id) ?? -1))
      .map(({ id, itemId }): Tombstone => ({ id, item: null, itemId, updatedAt }));
    for (const itemId of itemIds) this.changedRecords.set(itemId, null);
    if (tombstones.length === 0) return;
    await this.storeRecords(tombstones, { shouldUpload: true });
    await requestVacuum(this.sql);
    this.shouldVacuum = true;
  }

  /**
   * Adds the records and tombstones that the vault lacks, and repairs damaged rows. A tombstone is final.
   * Returns the records that were stored.
   */
  async mergeRecords(records: VaultRecord[], options: MergeOptions): Promise<VaultRecord[]> {
    const storedTypes = await readStoredTypes(
      this.sql,
      records.map((record) => record.id),
    );
    if (records.some((record) => !record.item && storedTypes.get(record.id) === "record"))
      await requestVacuum(this.sql);
    const newRecords = this.selectNewRecords(records, storedTypes, options);
    const histories = await this.readHistories([...new Set([...newRecords.values()].map(getRecordItemId))]);
    for (const record of newRecords.values()) {
      if (record.item) histories.get(record.item.id)?.push(record);
    }

    const supersededIds: string[] = [];
    const reinstatedIds: string[] = [];
    for (const [itemId, history] of histories) {
      const previous = this.getCurrentRecord(itemId);
      const remainingRecords = history.filter((record) => newRecords.get(record.id)?.item !== null);
      const current = remainingRecords.sort(compareRecords).at(-1) ?? null;
      if (current?.id === previous?.id) continue;
      this.changedRecords.set(itemId, current);
      if (previous) supersededIds.push(previous.id);
      if (current && !newRecords.has(current.id)) reinstatedIds.push(current.id);
    }
    await setCurrentFlags(this.sql, supersededIds, false);
    await setCurrentFlags(this.sql, reinstatedIds, true);
    await this.storeRecords([...newRecords.values()], options);
    return [...newRecords.values()];
  }

  /**
   * Moves this phone's items into another vault: re-encrypts every record under `vaultKey` and queues it.
   * The recovery slot wraps the previous key, so it is deleted. Returns the moved records.
   */
  async replaceVaultKey(vaultKey: Uint8Array): Promise<ItemRecord[]> {
    const records = await readRecordsInWriteOrder(this.sql, this.recordCipher);
    this.keys = { masterKey: this.keys.masterKey, vaultKey };
    this.recordCipher = createRecordCipher(this.cryptography, vaultKey);
    await this.storeRecords(records, { shouldUpload: false });
    // Vaults restored from one backup share record ids, so these tombstones could delete the other vault's items.
    await deleteTombstones(this.sql);
    await enqueueAllRecords(this.sql);
    await writeVaultKeys(this.sql, this.cryptography, this.keys);
    await deleteKeySlot(this.sql, "recovery");
    return records;
  }

  /** Adds the selected records to `storedTypes`. */
  private selectNewRecords(
    records: VaultRecord[],
    storedTypes: Map<string, "record" | "tombstone">,
    { damagedRecordIds = [] }: MergeOptions,
  ): Map<string, VaultRecord> {
    const replaceableIds = new Set([...this.contents.damagedRecordIds, ...damagedRecordIds]);
    const newRecords = new Map<string, VaultRecord>();
    for (const record of records) {
      const storedType = storedTypes.get(record.id);
      if (storedType === "tombstone") continue;
      if (storedType === "record" && record.item && !replaceableIds.has(record.id)) continue;
      newRecords.set(record.id, record);
      storedTypes.set(record.id, record.item ? "record" : "tombstone");
    }
    return newRecords;
  }

  private async storeRecords(
    records: VaultRecord[],
    { shouldUpload, onProgress }: MergeOptions,
  ): Promise<void> {
    await writeRecords(this.sql, this.recordCipher, records, {
      isCurrent: (record) => this.getCurrentRecord(getRecordItemId(record))?.id === record.id,
      onProgress,
    });
    const recordIds = records.map((record) => record.id);
    for (const id of recordIds) {
      if (this.contents.damagedRecordIds.has(id)) this.repairedRecordIds.push(id);
    }
    if (!shouldUpload || recordIds.length === 0) return;
    await enqueueRecords(this.sql, recordIds);
    this.hasQueuedRecords = true;
  }
}
