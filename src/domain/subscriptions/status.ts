import { countDaysBetween } from "./calendarDate";
import { findNextRenewal, isInTrial } from "./renewals";
import type { Subscription } from "./subscription";

const RENEWING_SOON_DAY_COUNT = 7;

export interface BilledStatus {
  state: "billed";
  nextRenewal: string;
  remainingDayCount: number;
  isRenewingSoon: boolean;
  isInTrial: boolean;
}

export type SubscriptionStatus =
  | BilledStatus
  | { state: "cancelled" | "ending" | "ended"; date: string }
  | { state: "inactive" };

export function getSubscriptionStatus(subscription: Subscription, today: string): SubscriptionStatus {
  const { active, cancellationDate, endDate, remindDaysBefore, cycle } = subscription;
  const nextRenewal = findNextRenewal(subscription, today);
  if (nextRenewal) {
    const remainingDayCount = countDaysBetween(today, nextRenewal);
    // With a short cycle, a long reminder period would keep the badge on all the time.
    const isReminderDue = cycle === "yearly" && remainingDayCount <= remindDaysBefore;
    return {
      state: "billed",
      nextRenewal,
      remainingDayCount,
      isRenewingSoon: remainingDayCount <= RENEWING_SOON_DAY_COUNT || isReminderDue,
      isInTrial: isInTrial(subscription, today),
    };
  }
  if (active && endDate) return { state: endDate > today ? "ending" : "ended", date: endDate };
  return cancellationDate ? { state: "cancelled", date: cancellationDate } : { state: "inactive" };
}

/** `billed` is ordered by next renewal; ties and `inactive` keep the order of `subscriptions`. */
export function groupByStatus(
  subscriptions: Subscription[],
  today: string,
): { billed: Subscription[]; inactive: Subscription[] } {
  const renewals: { subscription: Subscription; remainingDayCount: number }[] = [];
  const inactive: Subscription[] = [];
  for (const subscription of subscriptions) {
    const status = getSubscriptionStatus(subscription, today);
    if (status.state === "billed")
      renewals.push({ subscription, remainingDayCount: status.remainingDayCount });
    else inactive.push(subscription);
  }
  renewals.sort((first, second) => first.remainingDayCount - second.remainingDayCount);
  return { billed: renewals.map(({ subscription }) => subscription), inactive };
}
