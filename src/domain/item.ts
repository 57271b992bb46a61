import type { Category } from "./category";
import type { Entry } from "./entries/entry";
import type { Subscription } from "./subscriptions/subscription";

export type Item = Entry | Subscription | Category;

export function getItemName(item: Item): string {
  return item.kind === "entry" ? item.title : item.name;
}
