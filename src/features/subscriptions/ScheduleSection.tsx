import type { ReactNode } from "react";
import { Controller, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BILLING_CYCLES, MAX_REMIND_DAYS_BEFORE } from "@/domain/subscriptions/subscription";
import { type SubscriptionFormValues, suggestNextRenewal } from "@/domain/subscriptions/subscriptionForm";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SelectRow } from "@/ui/SelectRow";
import { SwitchRow } from "@/ui/SwitchRow";

import { DateField } from "./editorFields";

export function ScheduleSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatReminder } = useSubscriptionFormat();
  const { control, getValues, setValue } = useFormContext<SubscriptionFormValues>();
  const [isInTrial, endDate] = useWatch({ control, name: ["isInTrial", "endDate"] });
  const cycleOptions = BILLING_CYCLES.map((value) => ({ value, label: t(`subscriptions.cycles.${value}`) }));
  const reminderOptions = Array.from({ length: MAX_REMIND_DAYS_BEFORE + 1 }, (_, value) => ({
    value,
    label: formatReminder(value),
  }));

  function updateSuggestedRenewal(): void {
    const values = getValues();
    if (values.isRenewalSuggested) setValue("nextRenewal", suggestNextRenewal(values, today));
  }

  return (
    <>
      <Controller
        control={control}
        name="cycle"
        render={({ field }) => (
          <SegmentedControl
            label={t("subscriptions.fields.cycle")}
            options={cycleOptions}
            value={field.value}
            onChange={(cycle) => {
              field.onChange(cycle);
              updateSuggestedRenewal();
            }}
          />
        )}
      />
      <Section footnote={endDate ? t("subscriptions.editor.endDateFootnote") : undefined}>
        <Controller
          control={control}
          name="isInTrial"
          render={({ field }) => (
            <SwitchRow
              title={t("subscriptions.status.freeTrial")}
              subtitle={field.value ? t("subscriptions.editor.trialHint") : undefined}
              value={field.value}
              onChange={(hasTrial) => {
                field.onChange(hasTrial);
                updateSuggestedRenewal();
              }}
            />
          )}
        />
        <DateField
          name="startDate"
          label={t("subscriptions.fields.startDate")}
          onChanged={updateSuggestedRenewal}
        />
        <DateField
          name="nextRenewal"
          label={t(isInTrial ? "subscriptions.fields.trialEndDate" : "subscriptions.fields.nextRenewal")}
          onChanged={() => setValue("isRenewalSuggested", false)}
        />
        <DateField isOptional name="endDate" label={t("subscriptions.fields.endDate")} />
        <Controller
          control={control}
          name="remindDaysBefore"
          render={({ field }) => (
            <SelectRow
              title={t("subscriptions.fields.remindDaysBefore")}
              options={reminderOptions}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </>
  );
}
