import { millisecondsInDay } from "date-fns/constants";

import type { Category } from "./category";
import { isCategoryNameTaken } from "./categoryName";
import type { Item } from "./item";
import type { ItemBase } from "./itemBase";

const RETENTION_DAY_COUNT = 30;

/**
 * When this phone first saw each trashed version. Retention counts from then and not from `deletedAt`, which
 * can come from another phone's clock or from an old backup.
 */
export type FirstSeenTimes = Record<string, number>;

function getVersionKey(item: ItemBase): string {
  return `${item.id}:${item.updatedAt}`;
}

function getFirstSeenTime(item: ItemBase, times: FirstSeenTimes, now: number): number {
  return times[getVersionKey(item)] ?? now;
}

/** Adds the versions that `times` lacks, and drops those that left the trash. */
export function updateFirstSeenTimes(
  trashedItems: ItemBase[],
  times: FirstSeenTimes,
  now: number,
): FirstSeenTimes {
  return Object.fromEntries(
    trashedItems.map((item) => [getVersionKey(item), getFirstSeenTime(item, times, now)]),
  );
}

/** Rounded up, so 0 means that the item is due to be purged. */
export function countRemainingDays(item: ItemBase, times: FirstSeenTimes, now: number): number {
  const elapsedMs = Math.max(0, now - getFirstSeenTime(item, times, now));
  return Math.max(0, RETENTION_DAY_COUNT - Math.floor(elapsedMs / millisecondsInDay));
}

function isDuplicateCategory(item: Item, categories: Category[]): boolean {
  if (item.kind !== "category") return false;
  const categoriesOfKind = categories.filter(({ itemKind }) => itemKind === item.itemKind);
  return isCategoryNameTaken(item.name, categoriesOfKind);
}

/** Last deleted first. It omits a category whose name is in use, as sync leaves one when it merges two. */
export function listRestorableItems(trashedItems: Item[], categories: Category[]): Item[] {
  return trashedItems
    .filter((item) => !isDuplicateCategory(item, categories))
    .sort((first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0));
}
