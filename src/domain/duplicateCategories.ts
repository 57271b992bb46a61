import type { Category } from "./category";
import { foldText } from "./foldText";
import type { Item } from "./item";
import { isTrashed } from "./itemBase";

function getNameKey(category: Category): string {
  return `${category.itemKind}:${foldText(category.name.trim())}`;
}

/** Both fields are immutable, so every phone finds the same order. */
function compareByAge(first: Category, second: Category): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** Maps the id of each duplicate, trashed or not, to the id of the oldest untrashed category of its name. */
function mapDuplicateIds(categories: Category[]): Map<string, string> {
  const keptIdsByName = new Map<string, string>();
  for (const category of categories.filter((candidate) => !isTrashed(candidate)).sort(compareByAge)) {
    if (!keptIdsByName.has(getNameKey(category))) keptIdsByName.set(getNameKey(category), category.id);
  }
  const keptIds = new Map<string, string>();
  for (const category of categories) {
    const keptId = keptIdsByName.get(getNameKey(category));
    if (keptId && keptId !== category.id) keptIds.set(category.id, keptId);
  }
  return keptIds;
}

/**
 * Returns the changed items that leave one category of each name and kind. A duplicate is trashed instead of
 * deleted, so that an item that an offline phone adds to it can still be moved later.
 */
export function mergeDuplicateCategories(items: Item[], now: number): Item[] {
  const keptIds = mapDuplicateIds(items.filter((item) => item.kind === "category"));
  if (keptIds.size === 0) return [];
  return items.flatMap((item): Item[] => {
    if (item.kind === "category")
      return keptIds.has(item.id) && !isTrashed(item) ? [{ ...item, deletedAt: now }] : [];
    const categoryId = item.categoryId && keptIds.get(item.categoryId);
    return categoryId ? [{ ...item, categoryId }] : [];
  });
}
