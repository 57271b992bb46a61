import type { Category } from "../category";
import type { Entry } from "../entries/entry";
import type { Subscription } from "../subscriptions/subscription";
import { encodeCsv, formatListCell, formatTextCell } from "./csvCells";

export const SUBSCRIPTION_CSV_HEADER = [
  "name",
  "amount",
  "currency",
  "cycle",
  "start_date",
  "next_renewal",
  "remind_days_before",
  "category",
  "active",
  "notes",
  "trial_end_date",
  "end_date",
  "cancellation_date",
  "price_changes",
  "linked_entry",
  "linked_username",
  "linked_card",
  "created_at",
];

export function exportSubscriptionsCsv(
  subscriptions: Subscription[],
  categories: Category[],
  entries: Entry[],
): Uint8Array {
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  function formatSubscriptionLine(subscription: Subscription): string {
    const linkedEntry = entriesById.get(subscription.linkedEntryId ?? "");
    const linkedCard = entriesById.get(subscription.paymentCardId ?? "");
    return [
      formatTextCell(subscription.name),
      subscription.amount,
      subscription.currency,
      subscription.cycle,
      subscription.startDate,
      subscription.nextRenewal,
      subscription.remindDaysBefore,
      formatTextCell(categoryNames.get(subscription.categoryId ?? "") ?? ""),
      subscription.active,
      formatTextCell(subscription.notes),
      subscription.trialEndDate ?? "",
      subscription.endDate ?? "",
      subscription.cancellationDate ?? "",
      formatListCell(subscription.priceChanges ?? []),
      formatTextCell(linkedEntry?.title ?? ""),
      formatTextCell(linkedEntry?.username ?? ""),
      formatTextCell(linkedCard?.title ?? ""),
      new Date(subscription.createdAt).toISOString(),
    ].join();
  }

  return encodeCsv(SUBSCRIPTION_CSV_HEADER, subscriptions.map(formatSubscriptionLine));
}
