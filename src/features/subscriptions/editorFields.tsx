import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateRow } from "@/components/DateRow";
import { formatAmountInput, parseAmount } from "@/domain/subscriptions/amount";
import { getFractionDigitCount } from "@/domain/subscriptions/currency";
import type { SubscriptionFormValues } from "@/domain/subscriptions/subscriptionForm";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { FormTextField } from "@/ui/FormTextField";
import type { TextFieldProps } from "@/ui/TextField";

import { useErrorTranslation } from "./useErrorTranslation";

interface AmountFieldProps extends TextFieldProps {
  name: "amount" | `priceChanges.${number}.amount`;
}

/** Its hint repeats the amount as it was read, so that a mistyped separator is noticed. */
export function AmountField({ name, ...fieldProps }: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const translateError = useErrorTranslation();
  const { formatAmount } = useSubscriptionFormat();
  const { control } = useFormContext<SubscriptionFormValues>();
  const [text, currency, cycle] = useWatch({ control, name: [name, "currency", "cycle"] });
  const amount = text ? parseAmount(text, locale) : null;
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name={name}
      inputMode="decimal"
      placeholder={formatAmountInput((0).toFixed(getFractionDigitCount(currency)), locale)}
      hint={
        amount
          ? t(`subscriptions.pricePerCycle.${cycle}`, { amount: formatAmount(amount, currency) })
          : undefined
      }
      translateError={translateError}
    />
  );
}

interface DateFieldProps {
  name: "startDate" | "nextRenewal" | "endDate" | `priceChanges.${number}.effectiveDate`;
  label: string;
  isOptional?: boolean;
  onChanged?: () => void;
}

export function DateField({ name, label, isOptional, onChanged }: DateFieldProps): ReactNode {
  const translateError = useErrorTranslation();
  const { control, getValues, trigger } = useFormContext<SubscriptionFormValues>();
  const { field, fieldState } = useController({ control, name });
  const errorCode = fieldState.error?.message;

  function changeDate(date: string | null): void {
    field.onChange(date);
    onChanged?.();
    // Dates constrain each other, and Save cannot focus a date row, so their errors appear at once.
    const changeDateNames = getValues("priceChanges").map(
      (_, index) => `priceChanges.${index}.effectiveDate` as const,
    );
    void trigger(["nextRenewal", "endDate", ...changeDateNames]);
  }

  return (
    <DateRow
      label={label}
      value={field.value}
      onChange={changeDate}
      onClear={isOptional ? () => changeDate(null) : undefined}
      errorMessage={errorCode && translateError(errorCode)}
    />
  );
}
