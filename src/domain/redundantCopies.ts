import { dequal } from "dequal/lite";

import { groupByKey, takeMatch } from "./candidateGroups";
import type { Entry } from "./entries/entry";
import type { Item } from "./item";
import { isTrashed } from "./itemBase";
import type { Subscription } from "./subscriptions/subscription";

type ContentItem = Entry | Subscription;

/** These differ between two copies that were added separately. */
const IGNORED_FIELDS = {
  id: null,
  createdAt: null,
  updatedAt: null,
  passwordChangedAt: null,
  rescheduledAt: null,
};

function listContentItems(items: Item[]): ContentItem[] {
  return items
    .filter((item) => item.kind === "entry" || item.kind === "subscription")
    .filter((item) => !isTrashed(item));
}

function getCandidateKey(item: ContentItem): string {
  return item.kind === "entry" ? [item.title, item.username, item.password].join("\n") : item.name;
}

/**
 * Finds the items of a backup that add nothing to the vault: it has the same content under another id, and in the
 * backup they have no history and no links to them. `backupVersions` holds every version of every item.
 */
export function findRedundantCopyIds(backupVersions: Item[], vaultItems: Item[]): Set<string> {
  if (vaultItems.length === 0) return new Set();
  const versionsById = groupByKey(backupVersions, (item) => item.id);
  const vaultIds = new Set(vaultItems.map((item) => item.id));
  const linkedIds = new Set(
    backupVersions
      .filter((item) => item.kind === "subscription")
      .flatMap((item) => [item.linkedEntryId, item.paymentCardId]),
  );
  const categoryNames = new Map<string | null, string>(
    [...backupVersions, ...vaultItems]
      .filter((item) => item.kind === "category")
      .map(({ id, name }) => [id, name]),
  );
  const candidatesByKey = groupByKey(
    listContentItems(vaultItems).filter(({ id }) => !versionsById.has(id)),
    getCandidateKey,
  );

  function getContent(item: ContentItem): object {
    return { ...item, ...IGNORED_FIELDS, categoryId: categoryNames.get(item.categoryId) };
  }

  function isRedundant(item: ContentItem): boolean {
    if (vaultIds.has(item.id) || linkedIds.has(item.id) || versionsById.get(item.id)?.size !== 1)
      return false;
    return takeMatch(candidatesByKey.get(getCandidateKey(item)), (candidate) =>
      dequal(getContent(candidate), getContent(item)),
    );
  }

  return new Set(
    listContentItems(backupVersions)
      .filter(isRedundant)
      .map((item) => item.id),
  );
}
