import type { Category } from "./category";
import type { Entry } from "./entries/entry";
import type { Subscription } from "./subscriptions/subscription";

export type Item = Entry | Subscription | Category;

export function getItemName(item: Item): string {
  return item.kind === "entry" ? item.title : item.name;
}

export type ItemChanges = Partial<Entry> | Partial<Subscription> | Partial<Category>;

/** A changed password also sets `passwordChangedAt`, unless `changes` has its own. */
export function applyItemChanges(item: Item, changes: ItemChanges, now: number): Item {
  const isPasswordChanged =
    item.kind === "entry" && "password" in changes && changes.password !== item.password;
  return { ...item, ...(isPasswordChanged && { passwordChangedAt: now }), ...changes } as Item;
}
