import { foldText } from "./foldText";
import { getItemName, type Item } from "./item";

/** Above this many changes, sorting the whole list is faster than editing it. */
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

// Intl.Collator is avoided: on Hermes each comparison is a call into the platform's ICU.
function getSortKey(item: Item): string {
  const username = item.kind === "entry" ? item.username.toLowerCase() : "";
  // A template literal would give a rope, which is slower to hash and compare than a flat string.
  return [foldText(getItemName(item)), username, item.id].join("\0");
}

function sortItemsByName<Element extends Item>(items: Element[]): Element[] {
  const itemsBySortKey = new Map(items.map((item) => [getSortKey(item), item]));
  // Without a comparator, the engine compares the strings natively.
  return [...itemsBySortKey.keys()].sort().map((sortKey) => itemsBySortKey.get(sortKey) as Element);
}

function findSortedIndex(sortedItems: Item[], item: Item): number {
  const sortKey = getSortKey(item);
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (getSortKey(sortedItems[middleIndex] as Item) < sortKey) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/** Returns `sortedItems` itself when nothing changes. Every one of `removedItems` must be in it. */
export function updateSortedItems<Element extends Item>(
  sortedItems: Element[],
  removedItems: Element[],
  addedItems: Element[],
): Element[] {
  const changeCount = removedItems.length + addedItems.length;
  if (changeCount === 0) return sortedItems;
  if (changeCount > MAX_INCREMENTAL_CHANGE_COUNT) {
    const removedIds = new Set(removedItems.map((item) => item.id));
    return sortItemsByName(sortedItems.filter((item) => !removedIds.has(item.id)).concat(addedItems));
  }
  const items = sortedItems.slice();
  for (const item of removedItems) items.splice(findSortedIndex(items, item), 1);
  for (const item of addedItems) items.splice(findSortedIndex(items, item), 0, item);
  return items;
}
