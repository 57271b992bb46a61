/** Fields common to entries, subscriptions and categories. Times are epoch milliseconds. */
export interface ItemBase {
  id: string;
  createdAt: number;
  /** Assigned by the vault on save. */
  updatedAt: number;
  /** When the item was moved to the trash, or null. */
  deletedAt: number | null;
}

export function createItemBase(id: string, now: number): ItemBase {
  return { id, createdAt: now, updatedAt: now, deletedAt: null };
}

export function isTrashed(item: Pick<ItemBase, "deletedAt">): boolean {
  return Boolean(item.deletedAt);
}
