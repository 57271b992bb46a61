import { dequal } from "dequal/lite";

import type { Entry } from "../entries/entry";
import type { ItemBase } from "../itemBase";
import { formatAmountInput, parseAmount } from "./amount";
import { addCalendarDays, compareDates, getLaterDate } from "./calendarDate";
import type { CurrencyCode } from "./currency";
import { addCycles, findNextRenewal, isInTrial } from "./renewals";
import {
  createSubscription,
  DEFAULT_REMIND_DAYS_BEFORE,
  type PriceChange,
  type Subscription,
} from "./subscription";
import { findServiceName } from "./suggestions";

type EditableFields = Required<
  Omit<Subscription, keyof ItemBase | "kind" | "cancellationDate" | "rescheduledAt">
>;

/** Amounts are text as the user typed it. */
export interface SubscriptionFormValues extends Omit<EditableFields, "trialEndDate"> {
  /** Makes `nextRenewal` the day on which the trial ends. */
  isInTrial: boolean;
  /** True until the user picks `nextRenewal`. Meanwhile it follows the start date and the cycle. */
  isRenewalSuggested: boolean;
}

export interface SubscriptionForm extends SubscriptionFormValues {
  /** The values when editing began. They are part of the form so that a restored draft keeps them. */
  initialValues: SubscriptionFormValues;
}

export function getNewFormValues(
  currency: CurrencyCode,
  today: string,
  login?: Entry,
): SubscriptionFormValues {
  return {
    name: login ? (findServiceName(login) ?? login.title) : "",
    amount: "",
    currency,
    cycle: "monthly",
    startDate: today,
    nextRenewal: addCycles(today, "monthly", 1),
    isRenewalSuggested: true,
    isInTrial: false,
    endDate: null,
    priceChanges: [],
    remindDaysBefore: DEFAULT_REMIND_DAYS_BEFORE,
    categoryId: null,
    linkedEntryId: login?.id ?? null,
    paymentCardId: null,
    active: true,
    notes: "",
  };
}

export function getFormValues(
  subscription: Subscription,
  today: string,
  locale: string,
): SubscriptionFormValues {
  return {
    name: subscription.name,
    amount: formatAmountInput(subscription.amount, locale),
    currency: subscription.currency,
    cycle: subscription.cycle,
    startDate: subscription.startDate,
    nextRenewal:
      findNextRenewal({ ...subscription, active: true, endDate: null }, today) ?? subscription.nextRenewal,
    isRenewalSuggested: false,
    isInTrial: isInTrial(subscription, today),
    endDate: subscription.endDate ?? null,
    priceChanges: (subscription.priceChanges ?? []).map((change) => ({
      ...change,
      amount: formatAmountInput(change.amount, locale),
    })),
    remindDaysBefore: subscription.remindDaysBefore,
    categoryId: subscription.categoryId,
    linkedEntryId: subscription.linkedEntryId,
    paymentCardId: subscription.paymentCardId,
    active: subscription.active,
    notes: subscription.notes,
  };
}

/**
 * The renewal that follows from the start date and cycle. A subscription that starts today is already paid.
 * A trial is assumed to last a week, so that a date left unchecked gives an early reminder, not a late one.
 */
export function suggestNextRenewal(
  { startDate, cycle: billingCycle, isInTrial: hasTrial }: SubscriptionFormValues,
  today: string,
): string {
  const cycle = hasTrial ? "weekly" : billingCycle;
  const fromDate = startDate === today || hasTrial ? addCalendarDays(today, 1) : today;
  const schedule = { active: true, deletedAt: null, cycle, startDate, nextRenewal: startDate };
  return findNextRenewal(schedule, fromDate) ?? startDate;
}

/** Starts at the next renewal, or one cycle after the latest change. */
export function createPriceChange({ nextRenewal, cycle, priceChanges }: SubscriptionFormValues): PriceChange {
  const effectiveDate = priceChanges
    .map((change) => addCycles(change.effectiveDate, cycle, 1))
    .reduce(getLaterDate, nextRenewal);
  return { effectiveDate, amount: "" };
}

function parseValidAmount(text: string, locale: string): string {
  const amount = parseAmount(text, locale);
  if (amount === null)
    throw new Error(`amount is not a number in locale "${locale}"; validate the form first`);
  return amount;
}

/** `values` must have passed the form's schema. */
function parseFormValues(values: SubscriptionFormValues, locale: string): EditableFields {
  const { isInTrial: hasTrial, isRenewalSuggested: _isRenewalSuggested, ...fields } = values;
  return {
    ...fields,
    amount: parseValidAmount(fields.amount, locale),
    trialEndDate: hasTrial ? fields.nextRenewal : null,
    priceChanges: fields.priceChanges
      .map((change) => ({ ...change, amount: parseValidAmount(change.amount, locale) }))
      .sort((first, second) => compareDates(first.effectiveDate, second.effectiveDate)),
  };
}

export function createSubscriptionFromForm(
  id: string,
  { initialValues: _initialValues, ...values }: SubscriptionForm,
  locale: string,
  now: number,
): Subscription {
  return createSubscription(id, now, parseFormValues(values, locale));
}

/**
 * Only the fields that the user edited. An untouched schedule therefore keeps its anchor, and a change
 * that sync brought in while the form was open survives.
 */
export function getFormChanges(
  subscription: Subscription,
  { initialValues, ...values }: SubscriptionForm,
  locale: string,
  now: number,
): Partial<Subscription> {
  const { trialEndDate, ...fields } = parseFormValues(values, locale);
  const isEdited = (name: keyof SubscriptionFormValues): boolean =>
    !dequal(initialValues[name], values[name]);
  const editedNames = (Object.keys(fields) as (keyof typeof fields)[]).filter(isEdited);
  const changes: Partial<Subscription> = Object.fromEntries(editedNames.map((name) => [name, fields[name]]));
  // The start date can be the anchor, and a new one must not move the renewal that the form shows.
  const isRenewalMoved =
    isEdited("startDate") &&
    findNextRenewal({ ...subscription, ...changes }, fields.nextRenewal) !== fields.nextRenewal;
  if (isEdited("cycle") || isEdited("isInTrial") || isRenewalMoved) changes.nextRenewal = fields.nextRenewal;
  if (values.isInTrial || initialValues.isInTrial) changes.trialEndDate = trialEndDate;
  if (isEdited("active")) changes.cancellationDate = null;
  if (isEdited("nextRenewal") || isEdited("remindDaysBefore")) changes.rescheduledAt = now;
  return changes;
}
