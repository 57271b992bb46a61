import { dequal } from "dequal/lite";

import type { Subscription } from "./subscription";

const FIELD_NAMES = [
  "name",
  "amount",
  "currency",
  "cycle",
  "startDate",
  "nextRenewal",
  "trialEndDate",
  "endDate",
  "priceChanges",
  "remindDaysBefore",
  "categoryId",
  "linkedEntryId",
  "paymentCardId",
  "active",
  "notes",
] as const satisfies (keyof Subscription)[];

const OPTIONAL_FIELD_DEFAULTS = { trialEndDate: null, endDate: null, priceChanges: [] };

/** Each name has a label at the message key `subscriptions.fields.<name>`. */
export function listChangedSubscriptionFields(
  previous: Subscription,
  current: Subscription,
): (typeof FIELD_NAMES)[number][] {
  const previousValues = { ...OPTIONAL_FIELD_DEFAULTS, ...previous };
  const currentValues = { ...OPTIONAL_FIELD_DEFAULTS, ...current };
  return FIELD_NAMES.filter((name) => !dequal(previousValues[name], currentValues[name]));
}
