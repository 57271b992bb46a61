import { dequal } from "dequal/lite";

import { saveCategoryMerge } from "@/storage/categoryMerge";
import {
  countOutboxRows,
  countUploadedRecords,
  enqueueAllRecords,
  type RecordCounts,
} from "@/storage/outbox";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import { requireConnection, type SyncContext, updateConnection } from "./connection";
import { pullRecords } from "./pullRecords";
import { pushRecords, type PushResult } from "./pushRecords";

export interface ExchangeResult extends PushResult {
  /** The server and this phone hold different numbers of records. */
  hasCountMismatch: boolean;
}

export interface SyncEngine {
  /** Pushes, pulls and, if the two sides then differ, repairs. */
  exchangeRecords: () => Promise<ExchangeResult>;
  /** Pulls only. */
  downloadRecords: () => Promise<RecordCounts>;
}

interface SyncEngineOptions {
  onDownloadProgress: (progress: number) => void;
  onUploadProgress: (queuedCount: number) => void;
}

/** A damaged row that is in `unsentRecordIds` has no copy on the server. */
async function hasRepairableRecords(transaction: VaultTransaction): Promise<boolean> {
  const unsentIds = new Set((await requireConnection(transaction)).unsentRecordIds);
  return transaction.listDamagedRecordIds().some((id) => !unsentIds.has(id));
}

/** Calls must not overlap. An engine repairs at most once, so that false counts cannot cause endless uploads. */
export function createSyncEngine(
  context: SyncContext,
  { onDownloadProgress, onUploadProgress }: SyncEngineOptions,
): SyncEngine {
  const { cryptography, runTransaction } = context;
  let hasRepaired = false;
  // True at first, because the app may have stopped between a pull and its merge.
  let shouldMergeCategories = true;

  async function downloadRecords(): Promise<RecordCounts> {
    const serverCounts = await pullRecords(context, {
      onRecordsStored() {
        shouldMergeCategories = true;
      },
      onProgress: onDownloadProgress,
    });
    if (shouldMergeCategories)
      await runTransaction((transaction) => saveCategoryMerge(transaction, cryptography.createUuid));
    shouldMergeCategories = false;
    await runTransaction((transaction) => updateConnection(transaction, { lastSyncAt: Date.now() }));
    return serverCounts;
  }

  async function pushAndPull(): Promise<ExchangeResult> {
    const pushResult = await pushRecords(context, onUploadProgress);
    const serverCounts = await downloadRecords();
    const hasCountMismatch = await runTransaction(async (transaction) => {
      const refusedCount = pushResult.rejectedCount + pushResult.oversizedItemIds.length;
      // A change since the push makes the counts incomparable. It also causes another run.
      if ((await countOutboxRows(transaction.sql)) > refusedCount) return false;
      const { unsentRecordIds } = await requireConnection(transaction);
      return !dequal(await countUploadedRecords(transaction.sql, unsentRecordIds), serverCounts);
    });
    return { ...pushResult, hasCountMismatch };
  }

  async function exchangeRecords(): Promise<ExchangeResult> {
    const result = await pushAndPull();
    const needsRepair = result.hasCountMismatch || (await runTransaction(hasRepairableRecords));
    if (hasRepaired || !needsRepair) return result;
    await runTransaction(async (transaction) => {
      await enqueueAllRecords(transaction.sql);
      await updateConnection(transaction, { cursor: 0 });
    });
    hasRepaired = true;
    return pushAndPull();
  }

  return { exchangeRecords, downloadRecords };
}
