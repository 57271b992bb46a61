import { dequal } from "dequal/lite";

import { decryptBackupFile, encryptBackupFile, type FrameListener } from "@/crypto/backupFile";
import { countMergeEffects, type MergeCounts } from "@/domain/backupMerge";
import type { Item } from "@/domain/item";
import { isTrashed } from "@/domain/itemBase";
import { findRedundantCopyIds } from "@/domain/redundantCopies";
import type { Cryptography } from "@/services/cryptography";

import { listTombstoneCandidateIds, saveCategoryMerge } from "./categoryMerge";
import { compareRecords, type ItemRecord } from "./record";
import { type ProgressListener, readStoredTypes } from "./recordRepository";
import type { VaultTransaction } from "./vaultTransaction";

const RECORDS_PER_FRAME = 500;

export type RestoreMode = "merge" | "replace";

export interface Backup {
  createdAt: number;
  settings: Record<string, unknown>;
  /** Every version of every item, including trashed items. */
  records: ItemRecord[];
}

export function encryptBackup(
  cryptography: Cryptography,
  password: string,
  { records, ...manifest }: Backup,
  onFrame: FrameListener,
): Promise<Uint8Array> {
  const frames: unknown[] = [manifest];
  for (let offset = 0; offset < records.length; offset += RECORDS_PER_FRAME) {
    frames.push(records.slice(offset, offset + RECORDS_PER_FRAME));
  }
  return encryptBackupFile(cryptography, password, frames, onFrame);
}

export async function decryptBackup(
  cryptography: Cryptography,
  password: string,
  file: Uint8Array,
  onFrame: FrameListener,
): Promise<Backup> {
  const [manifest, ...recordFrames] = await decryptBackupFile(cryptography, password, file, onFrame);
  return { ...(manifest as Omit<Backup, "records">), records: recordFrames.flat() as ItemRecord[] };
}

/** Returns the newest state of each item in `backup`. */
function listBackupItems(backup: Backup): Item[] {
  const currentRecords = new Map<string, ItemRecord>();
  for (const record of backup.records) {
    const current = currentRecords.get(record.item.id);
    if (!current || compareRecords(current, record) < 0) currentRecords.set(record.item.id, record);
  }
  return Array.from(currentRecords.values(), (record) => record.item);
}

/** Returns the part of `backup` that a merge into `vaultItems` uses. */
function omitRedundantCopies(backup: Backup, vaultItems: Item[]): Backup {
  const redundantIds = findRedundantCopyIds(
    backup.records.map((record) => record.item),
    vaultItems,
  );
  return { ...backup, records: backup.records.filter((record) => !redundantIds.has(record.item.id)) };
}

export function previewMerge(backup: Backup, vaultItems: Item[]): MergeCounts {
  return countMergeEffects(listBackupItems(omitRedundantCopies(backup, vaultItems)), vaultItems);
}

export function countBackupContents(
  backup: Backup,
): Record<"entries" | "subscriptions" | "trashedItems" | "earlierVersions", number> {
  const items = listBackupItems(backup);
  const activeItems = items.filter((item) => !isTrashed(item));
  return {
    entries: activeItems.filter((item) => item.kind === "entry").length,
    subscriptions: activeItems.filter((item) => item.kind === "subscription").length,
    trashedItems: items.length - activeItems.length,
    earlierVersions: backup.records.length - items.length,
  };
}

/** Also returns the readable history of an item whose current row is damaged. */
export async function readAllRecords(transaction: VaultTransaction): Promise<ItemRecord[]> {
  const rows = await transaction.sql.getAllAsync<{ itemId: string }>(
    "SELECT DISTINCT item_id AS itemId FROM records",
    [],
  );
  const batches: ItemRecord[][] = [];
  // In batches, because each query lets the UI render.
  for (let offset = 0; offset < rows.length; offset += RECORDS_PER_FRAME) {
    const histories = await transaction.readHistories(
      rows.slice(offset, offset + RECORDS_PER_FRAME).map((row) => row.itemId),
    );
    batches.push([...histories.values()].flat());
  }
  return batches.flat();
}

/** A tombstone is final, so a permanently deleted record returns under a new id, or the id of its earlier return. */
async function replaceDeletedIds(
  transaction: VaultTransaction,
  records: ItemRecord[],
  createUuid: () => string,
): Promise<ItemRecord[]> {
  const storedTypes = await readStoredTypes(transaction.sql, records.flatMap(listTombstoneCandidateIds));
  const deletedRecords = records.filter((record) =>
    listTombstoneCandidateIds(record).some((id) => storedTypes.get(id) === "tombstone"),
  );
  const histories = await transaction.readHistories(deletedRecords.map((record) => record.item.id));
  const newIds = new Map<string | null, string>(
    deletedRecords.map(({ id, item }) => [
      id,
      histories.get(item.id)?.find((stored) => dequal(stored.item, item))?.id ?? createUuid(),
    ]),
  );
  return records.map((record) => ({
    ...record,
    id: newIds.get(record.id) ?? record.id,
    parentId: newIds.get(record.parentId) ?? record.parentId,
  }));
}

interface RestoreOptions {
  mode: RestoreMode;
  createUuid: () => string;
  onProgress: ProgressListener;
}

/** Neither mode deletes anything: what Replace supersedes stays in history or in the trash. */
export async function restoreRecords(
  transaction: VaultTransaction,
  backup: Backup,
  { mode, createUuid, onProgress }: RestoreOptions,
): Promise<void> {
  const { records } = mode === "merge" ? omitRedundantCopies(backup, transaction.listItems()) : backup;
  await transaction.mergeRecords(await replaceDeletedIds(transaction, records, createUuid), {
    shouldUpload: true,
    onProgress,
  });
  if (mode === "merge") return saveCategoryMerge(transaction, createUuid);

  const backupItems = listBackupItems(backup);
  const backupItemIds = new Set(backupItems.map((item) => item.id));
  const deletedAt = Date.now();
  const otherItems = transaction
    .listItems()
    .filter((item) => !backupItemIds.has(item.id) && !isTrashed(item));
  await transaction.saveItems([...backupItems, ...otherItems.map((item) => ({ ...item, deletedAt }))]);
}
