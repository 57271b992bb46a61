import { type EntryFieldName, listChangedEntryFields } from "./entries/entryFields";
import type { Item } from "./item";
import { isTrashed } from "./itemBase";
import { listChangedSubscriptionFields } from "./subscriptions/changedFields";

export type ChangedField =
  | { kind: "entry"; name: EntryFieldName }
  | { kind: "subscription"; name: ReturnType<typeof listChangedSubscriptionFields>[number] };

type VersionChange =
  | { type: "created" | "trashed" | "restored" | "saved" }
  | { type: "edited"; fields: ChangedField[] };

export function listChangedFields(previous: Item, current: Item): ChangedField[] {
  if (previous.kind === "entry" && current.kind === "entry") {
    return listChangedEntryFields(previous, current).map((name) => ({ kind: "entry", name }));
  }
  if (previous.kind === "subscription" && current.kind === "subscription") {
    return listChangedSubscriptionFields(previous, current).map((name) => ({ kind: "subscription", name }));
  }
  return [];
}

/** What the save that turned `parent` into `item` did. "saved" means that no field that users see differs. */
export function getVersionChange(parent: Item | undefined, item: Item): VersionChange {
  if (!parent) return { type: "created" };
  if (isTrashed(item) !== isTrashed(parent)) return { type: isTrashed(item) ? "trashed" : "restored" };
  const fields = listChangedFields(parent, item);
  return fields.length > 0 ? { type: "edited", fields } : { type: "saved" };
}
