import { dequal } from "dequal/lite";
import { createStore } from "zustand/vanilla";

import type { Item } from "@/domain/item";
import { countRemainingDays, type FirstSeenTimes, updateFirstSeenTimes } from "@/domain/trash";
import type { Services } from "@/services";
import { saveCategoryMerge } from "@/storage/categoryMerge";
import type { VaultTransaction } from "@/storage/vaultTransaction";

import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";
import type { SyncStore } from "./syncStore";

const COLLECTION = "trash";
const KEY = "firstSeenTimes";

interface TrashState {
  firstSeenTimes: FirstSeenTimes;
}

export interface TrashStore extends ReadonlyStore<TrashState> {
  /** Deletes trashed `items` permanently, with their history. */
  deleteItems: (items: Item[]) => Promise<void>;
  /** Restored categories of the same name become one. */
  restoreItems: (items: Item[]) => Promise<void>;
}

const LOCKED_STATE: TrashState = { firstSeenTimes: {} };

async function readFirstSeenTimes({ localData }: VaultTransaction): Promise<FirstSeenTimes> {
  return (await localData.getValue<FirstSeenTimes>(COLLECTION, KEY)) ?? {};
}

async function saveFirstSeenTimes(
  transaction: VaultTransaction,
  trashedItems: Item[],
): Promise<FirstSeenTimes> {
  const storedTimes = await readFirstSeenTimes(transaction);
  const times = updateFirstSeenTimes(trashedItems, storedTimes, Date.now());
  if (!dequal(times, storedTimes)) await transaction.localData.setValue(COLLECTION, KEY, times);
  return times;
}

/** Skips an item that changed since `items` was read, as when sync restores it while a confirmation is open. */
async function deleteUnchangedItems(transaction: VaultTransaction, items: Item[]): Promise<void> {
  const itemIds = items
    .filter((item) => dequal(transaction.getCurrentRecord(item.id)?.item, item))
    .map((item) => item.id);
  if (itemIds.length > 0) await transaction.deleteItemsPermanently(itemIds);
}

async function deleteExpiredItems(transaction: VaultTransaction, trashedItems: Item[]): Promise<void> {
  const times = await readFirstSeenTimes(transaction);
  const expiredItems = trashedItems.filter((item) => countRemainingDays(item, times, Date.now()) === 0);
  await deleteUnchangedItems(transaction, expiredItems);
}

/** Tracks how long each item has been in the trash, and purges expired items after unlock. */
export function createTrashStore(
  { cryptography }: Services,
  { session, vault }: CoreStores,
  sync: SyncStore,
): TrashStore {
  const store = createStore(() => LOCKED_STATE);

  session.addUnlockedEffect((openVault) => {
    let isUnlocked = true;

    function trackTrashedItems(trashedItems: Item[]): void {
      openVault
        .runTransaction((transaction) => saveFirstSeenTimes(transaction, trashedItems))
        .then((firstSeenTimes) => {
          if (isUnlocked) store.setState({ firstSeenTimes });
        }, ignoreError);
    }

    function purgeTrash(): void {
      const { trashedItems } = vault.getState();
      if (trashedItems.length === 0) return;
      openVault
        .runTransaction((transaction) => deleteExpiredItems(transaction, trashedItems))
        .catch(ignoreError);
    }

    trackTrashedItems(vault.getState().trashedItems);
    const unsubscribeFromVault = vault.subscribe(({ trashedItems }, previous) => {
      if (trashedItems !== previous.trashedItems) trackTrashedItems(trashedItems);
    });

    if (sync.getState().canPurgeTrash) purgeTrash();
    const unsubscribeFromSync = sync.subscribe(({ canPurgeTrash }, previous) => {
      if (canPurgeTrash && !previous.canPurgeTrash) purgeTrash();
    });

    return () => {
      isUnlocked = false;
      unsubscribeFromVault();
      unsubscribeFromSync();
      store.setState(LOCKED_STATE);
    };
  });

  async function deleteItems(items: Item[]): Promise<void> {
    await session.getVault().runTransaction((transaction) => deleteUnchangedItems(transaction, items));
  }

  async function restoreItems(items: Item[]): Promise<void> {
    await session.getVault().runTransaction(async (transaction) => {
      await transaction.updateItems(
        items.map((item) => item.id),
        { deletedAt: null },
      );
      await saveCategoryMerge(transaction, cryptography.createUuid);
    });
  }

  return { ...store, deleteItems, restoreItems };
}
