import { createItemBase, type ItemBase } from "../itemBase";
import type { CurrencyCode } from "./currency";

export const BILLING_CYCLES = ["weekly", "monthly", "quarterly", "yearly"] as const;
export type BillingCycle = (typeof BILLING_CYCLES)[number];

export const DEFAULT_REMIND_DAYS_BEFORE = 3;
export const MAX_REMIND_DAYS_BEFORE = 30;

export interface PriceChange {
  /** Charges on or after this date cost `amount`. */
  effectiveDate: string;
  amount: string;
}

/** Dates are ISO calendar dates ("2027-01-31") and amounts are exact decimal strings ("9.99"). */
export interface Subscription extends ItemBase {
  kind: "subscription";
  name: string;
  /** The price before the first of `priceChanges`. */
  amount: string;
  currency: CurrencyCode;
  cycle: BillingCycle;
  startDate: string;
  /** As last entered, so it can be in the past. `findNextRenewal` gives the current one. */
  nextRenewal: string;
  remindDaysBefore: number;
  categoryId: string | null;
  /** Kept while the entry is in the trash, so that restoring the entry restores the link. */
  linkedEntryId: string | null;
  paymentCardId: string | null;
  active: boolean;
  notes: string;
  /** The day of the first charge after a free trial. */
  trialEndDate?: string | null;
  /** Nothing is charged on or after this date. */
  endDate?: string | null;
  /** The day on which the user cancelled. It is set only while `active` is false. */
  cancellationDate?: string | null;
  /** When the user last edited `nextRenewal` or `remindDaysBefore`, in epoch milliseconds. */
  rescheduledAt?: number;
  /** Oldest first. */
  priceChanges?: PriceChange[];
}

type RequiredValues = Pick<
  Subscription,
  "name" | "amount" | "currency" | "cycle" | "startDate" | "nextRenewal"
>;

export function createSubscription(
  id: string,
  now: number,
  values: RequiredValues & Partial<Subscription>,
): Subscription {
  return {
    ...createItemBase(id, now),
    kind: "subscription",
    remindDaysBefore: DEFAULT_REMIND_DAYS_BEFORE,
    categoryId: null,
    linkedEntryId: null,
    paymentCardId: null,
    active: true,
    notes: "",
    trialEndDate: null,
    endDate: null,
    cancellationDate: null,
    priceChanges: [],
    ...values,
  };
}
