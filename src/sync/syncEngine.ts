import { dequal } from "dequal/lite";

import {
  countOutboxRows,
  countUploadedRecords,
  enqueueAllRecords,
  type RecordCounts,
} from "@/storage/outbox";

import { saveCategoryMerge } from "./categoryMerge";
import { type SyncContext, updateConnection } from "./connection";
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
  hasDamagedRecords: () => boolean;
  onUploadProgress: (queuedCount: number) => void;
}

/** Calls must not overlap. An engine repairs at most once, so that false counts cannot cause endless uploads. */
export function createSyncEngine(
  context: SyncContext,
  { hasDamagedRecords, onUploadProgress }: SyncEngineOptions,
): SyncEngine {
  const { runTransaction } = context;
  let hasRepaired = false;
  // True at first, because the app may have stopped between a pull and its merge.
  let shouldMergeCategories = true;

  async function downloadRecords(): Promise<RecordCounts> {
    const serverCounts = await pullRecords(context, () => {
      shouldMergeCategories = true;
    });
    if (shouldMergeCategories) await saveCategoryMerge(context);
    shouldMergeCategories = false;
    await runTransaction((transaction) => updateConnection(transaction, { lastSyncAt: Date.now() }));
    return serverCounts;
  }

  async function pushAndPull(): Promise<ExchangeResult> {
    const pushResult = await pushRecords(context, onUploadProgress);
    const serverCounts = await downloadRecords();
    const hasCountMismatch = await runTransaction(async ({ sql }) => {
      const refusedCount = pushResult.rejectedCount + pushResult.oversizedItemIds.length;
      // A change since the push makes the counts incomparable. It also causes another run.
      if ((await countOutboxRows(sql)) > refusedCount) return false;
      return !dequal(await countUploadedRecords(sql), serverCounts);
    });
    return { ...pushResult, hasCountMismatch };
  }

  async function exchangeRecords(): Promise<ExchangeResult> {
    const result = await pushAndPull();
    if (hasRepaired || !(result.hasCountMismatch || hasDamagedRecords())) return result;
    await runTransaction(async (transaction) => {
      await enqueueAllRecords(transaction.sql);
      await updateConnection(transaction, { cursor: 0 });
    });
    hasRepaired = true;
    return pushAndPull();
  }

  return { exchangeRecords, downloadRecords };
}
