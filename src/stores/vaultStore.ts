import { createStore } from "zustand/vanilla";

import type { Category } from "@/domain/category";
import type { Entry } from "@/domain/entries/entry";
import type { Item, ItemChanges } from "@/domain/item";
import { isTrashed } from "@/domain/itemBase";
import { updateSortedItems } from "@/domain/sortedItems";
import type { Subscription } from "@/domain/subscriptions/subscription";
import type { ItemRecord } from "@/storage/record";
import type { ProgressListener } from "@/storage/recordRepository";
import type { Vault } from "@/storage/vault";

import type { SessionStore } from "./sessionStore";
import type { ReadonlyStore } from "./store";

/** Each list is sorted by name, and keeps its identity until one of its items changes. */
interface ItemLists {
  entries: Entry[];
  subscriptions: Subscription[];
  categories: Category[];
  /** Trashed items are in this list only. */
  trashedItems: Item[];
}

export interface VaultState extends ItemLists {
  damagedRecordCount: number;
}

export interface VaultStore extends ReadonlyStore<VaultState> {
  /** Includes trashed items. */
  getItem: (itemId: string) => Item | undefined;
  saveItems: (items: Item[], onProgress?: ProgressListener) => Promise<void>;
  /** Applies `changes` to the state that each item has when the transaction runs. */
  updateItems: (itemIds: string[], changes: ItemChanges) => Promise<void>;
  moveToTrash: (itemIds: string[]) => Promise<void>;
  restoreFromTrash: (itemIds: string[]) => Promise<void>;
  deletePermanently: (itemIds: string[]) => Promise<void>;
  /** Newest first. The first record is the current state. */
  listVersions: (itemId: string) => Promise<ItemRecord[]>;
}

function groupItems(items: Item[]): ItemLists {
  const lists: ItemLists = { entries: [], subscriptions: [], categories: [], trashedItems: [] };
  const listsByKind: Record<string, Item[]> = {
    entry: lists.entries,
    subscription: lists.subscriptions,
    category: lists.categories,
  };
  for (const item of items) {
    const list = listsByKind[item.kind];
    // A newer release can sync a kind that this one stores but does not show.
    if (list) (isTrashed(item) ? lists.trashedItems : list).push(item);
  }
  return lists;
}

const LOCKED_STATE: VaultState = { ...groupItems([]), damagedRecordCount: 0 };

export function createVaultStore(session: SessionStore): VaultStore {
  const store = createStore(() => LOCKED_STATE);
  let openVault: Vault | null = null;

  function updateLists(vault: Vault, removedItems: Item[], addedItems: Item[]): void {
    const removed = groupItems(removedItems);
    const added = groupItems(addedItems);
    store.setState((state) => ({
      entries: updateSortedItems(state.entries, removed.entries, added.entries),
      subscriptions: updateSortedItems(state.subscriptions, removed.subscriptions, added.subscriptions),
      categories: updateSortedItems(state.categories, removed.categories, added.categories),
      trashedItems: updateSortedItems(state.trashedItems, removed.trashedItems, added.trashedItems),
      damagedRecordCount: vault.countDamagedRecords(),
    }));
  }

  session.addUnlockedEffect((vault) => {
    openVault = vault;
    updateLists(vault, [], vault.listItems());
    vault.addChangeListener((changes) =>
      updateLists(
        vault,
        changes.flatMap((change) => change.previous ?? []),
        changes.flatMap((change) => change.current ?? []),
      ),
    );
    return () => {
      openVault = null;
      store.setState(LOCKED_STATE);
    };
  });

  async function updateItems(itemIds: string[], changes: ItemChanges): Promise<void> {
    await session.getVault().runTransaction((transaction) => transaction.updateItems(itemIds, changes));
  }

  return {
    ...store,
    getItem: (itemId) => openVault?.getItem(itemId),
    saveItems: async (items, onProgress) =>
      session.getVault().runTransaction((transaction) => transaction.saveItems(items, onProgress)),
    updateItems,
    moveToTrash: (itemIds) => updateItems(itemIds, { deletedAt: Date.now() }),
    restoreFromTrash: (itemIds) => updateItems(itemIds, { deletedAt: null }),
    deletePermanently: async (itemIds) =>
      session.getVault().runTransaction((transaction) => transaction.deleteItemsPermanently(itemIds)),
    async listVersions(itemId) {
      const histories = await session
        .getVault()
        .runTransaction((transaction) => transaction.readHistories([itemId]));
      return histories.get(itemId)?.reverse() ?? [];
    },
  };
}
