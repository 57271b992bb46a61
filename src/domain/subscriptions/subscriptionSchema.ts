import Big from "big.js";
import {
  array,
  boolean,
  mixed,
  number,
  object,
  type ObjectSchema,
  string,
  type StringSchema,
  type TestContext,
} from "yup";

import { parseAmount } from "./amount";
import { CURRENCY_CODES, getFractionDigitCount } from "./currency";
import { BILLING_CYCLES, MAX_REMIND_DAYS_BEFORE } from "./subscription";
import type { SubscriptionForm, SubscriptionFormValues } from "./subscriptionForm";

const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 50_000;
const THREE_DECIMALS_PATTERN = /\.\d{3}/;

export type SubscriptionErrorCode =
  | "nameRequired"
  | "textTooLong"
  | "amountRequired"
  | "amountInvalid"
  | "amountHasDecimals"
  | "amountTooPrecise"
  | "dateBeforeStart"
  | "dateDuplicated";

function getRootValues(context: TestContext): SubscriptionFormValues {
  return context.from?.at(-1)?.value as SubscriptionFormValues;
}

function findAmountError(text: string, digitCount: number, locale: string): SubscriptionErrorCode | null {
  if (text.trim() === "") return "amountRequired";
  const amount = parseAmount(text, locale);
  if (amount === null) return "amountInvalid";
  // Three decimals, as in "15.000", are more likely another locale's thousands.
  if (new Big(amount).round(digitCount).eq(amount) && !THREE_DECIMALS_PATTERN.test(amount)) return null;
  return digitCount === 0 ? "amountHasDecimals" : "amountTooPrecise";
}

function createAmountSchema(locale: string): StringSchema<string> {
  return string()
    .defined()
    .test((text, context) => {
      const message = findAmountError(text, getFractionDigitCount(getRootValues(context).currency), locale);
      return message === null || context.createError({ message });
    });
}

function isOnOrAfterStart(date: string | null, context: TestContext): boolean {
  return date === null || date >= getRootValues(context).startDate;
}

function isUniqueChangeDate(date: string, context: TestContext): boolean {
  return getRootValues(context).priceChanges.filter((change) => change.effectiveDate === date).length === 1;
}

/** Every message that the editor's controls can cause is a SubscriptionErrorCode. */
export function createSubscriptionSchema(locale: string): ObjectSchema<SubscriptionForm> {
  const dateSchema = string().defined().test("order", "dateBeforeStart", isOnOrAfterStart);
  const itemIdSchema = string().nullable().defined();
  return object({
    name: string().trim().required("nameRequired").max(MAX_NAME_LENGTH, "textTooLong"),
    amount: createAmountSchema(locale),
    currency: string().oneOf(CURRENCY_CODES).required(),
    cycle: string().oneOf(BILLING_CYCLES).required(),
    startDate: string().required(),
    nextRenewal: dateSchema,
    isRenewalSuggested: boolean().required(),
    isInTrial: boolean().required(),
    endDate: dateSchema.nullable(),
    priceChanges: array(
      object({
        effectiveDate: dateSchema.test("unique", "dateDuplicated", isUniqueChangeDate),
        amount: createAmountSchema(locale),
      }),
    ).required(),
    remindDaysBefore: number().integer().min(0).max(MAX_REMIND_DAYS_BEFORE).required(),
    categoryId: itemIdSchema,
    linkedEntryId: itemIdSchema,
    paymentCardId: itemIdSchema,
    active: boolean().required(),
    notes: string().defined().max(MAX_NOTES_LENGTH, "textTooLong"),
    initialValues: mixed<SubscriptionFormValues>().required(),
  });
}
