import { type Category, createCategory, getCategoryColor } from "../category";
import { createEntry, type Entry } from "../entries/entry";
import { foldText } from "../foldText";
import type { Item } from "../item";
import { createSubscription } from "../subscriptions/subscription";
import { shortenCategoryName } from "./cellText";
import type { ImportRow } from "./importResult";

interface ImportTarget {
  entries: Entry[];
  categories: Category[];
}

/** Gives an entry without a title, and a custom field without a name, the names that the editor requires. */
export function fillMissingNames(row: ImportRow, names: { title: string; field: string }): ImportRow {
  if (row.kind !== "entry") return row;
  const { title, customFields } = row.values;
  if (title && customFields.every(({ name }) => name)) return row;
  const namedFields = customFields.map((field) => ({ ...field, name: field.name || names.field }));
  return { ...row, values: { ...row.values, title: title || names.title, customFields: namedFields } };
}

/** A key that several entries share maps to null, so that a link is never guessed. */
function mapUniqueIds(entries: Entry[], getKey: (entry: Entry) => string): Map<string, string | null> {
  const ids = new Map<string, string | null>();
  for (const entry of entries) {
    const key = getKey(entry);
    ids.set(key, ids.has(key) ? null : entry.id);
  }
  return ids;
}

/** Returns an item for each of `rows`, preceded by the categories that the vault lacks. */
export function createImportItems(
  rows: ImportRow[],
  vault: ImportTarget,
  createUuid: () => string,
  now: number,
): Item[] {
  const newCategories: Category[] = [];
  const categoryIds = new Map(
    vault.categories.map(({ itemKind, name, id }) => [`${itemKind}\n${foldText(name)}`, id]),
  );
  const entryIds = mapUniqueIds(vault.entries, ({ title, username }) => `${title}\n${username}`);
  const cards = vault.entries.filter(({ type }) => type === "card");
  const cardIds = mapUniqueIds(cards, ({ title }) => title);

  function getCategoryId({ kind: itemKind, categoryName }: ImportRow): string | null {
    if (!categoryName) return null;
    const name = shortenCategoryName(categoryName);
    const key = `${itemKind}\n${foldText(name)}`;
    const existingId = categoryIds.get(key);
    if (existingId) return existingId;
    const category = createCategory(createUuid(), now, {
      name,
      itemKind,
      color: getCategoryColor(categoryIds.size),
    });
    newCategories.push(category);
    categoryIds.set(key, category.id);
    return category.id;
  }

  const items = rows.map((row) => {
    const categoryId = getCategoryId(row);
    if (row.kind === "entry") return createEntry(createUuid(), now, { ...row.values, categoryId });
    return createSubscription(createUuid(), now, {
      ...row.values,
      categoryId,
      linkedEntryId: entryIds.get(`${row.links.entryTitle}\n${row.links.entryUsername}`) ?? null,
      paymentCardId: cardIds.get(row.links.cardTitle) ?? null,
    });
  });
  return [...newCategories, ...items];
}

/** Of `uneditedIds`, returns those that no remaining item links to or uses as its category. */
export function selectUnreferencedIds(uneditedIds: string[], vaultItems: Item[]): string[] {
  const ids = new Set(uneditedIds);
  for (const item of vaultItems) {
    if (item.kind !== "subscription" || ids.has(item.id)) continue;
    ids.delete(item.linkedEntryId ?? "");
    ids.delete(item.paymentCardId ?? "");
  }
  // A second pass, because an entry that a link keeps also keeps its category.
  for (const item of vaultItems) {
    if (item.kind !== "category" && !ids.has(item.id)) ids.delete(item.categoryId ?? "");
  }
  return [...ids];
}
