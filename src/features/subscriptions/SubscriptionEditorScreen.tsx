import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactNode, useMemo, useState } from "react";
import { Controller, FormProvider, useForm, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CurrencySelectRow } from "@/components/CurrencySelectRow";
import { EditorScreen } from "@/components/EditorScreen";
import type { Subscription } from "@/domain/subscriptions/subscription";
import {
  createSubscriptionFromForm,
  getFormChanges,
  getFormValues,
  getNewFormValues,
  type SubscriptionForm,
  type SubscriptionFormValues,
} from "@/domain/subscriptions/subscriptionForm";
import { createSubscriptionSchema } from "@/domain/subscriptions/subscriptionSchema";
import { useServices, useStores } from "@/hooks/appContext";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { useItem } from "@/hooks/useItem";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/routes";
import { Card } from "@/ui/Card";
import { FormTextField } from "@/ui/FormTextField";
import { SwitchRow } from "@/ui/SwitchRow";

import { AmountField } from "./editorFields";
import { LinkSection } from "./LinkSection";
import { PriceChangeSections } from "./PriceChangeSections";
import { ScheduleSection } from "./ScheduleSection";
import { useErrorTranslation } from "./useErrorTranslation";
import { useLinkedEntry } from "./useLinkedEntry";

function PriceSection({ focusedName }: { focusedName?: "name" | "amount" }): ReactNode {
  const { t } = useTranslation();
  const translateError = useErrorTranslation();
  const { control, setFocus } = useFormContext<SubscriptionFormValues>();
  const hasPriceChanges = useWatch({ control, name: "priceChanges" }).length > 0;
  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t("subscriptions.fields.name")}
        autoFocus={focusedName === "name"}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("amount")}
        translateError={translateError}
      />
      <AmountField
        name="amount"
        label={t(hasPriceChanges ? "subscriptions.editor.firstPrice" : "subscriptions.fields.amount")}
        autoFocus={focusedName === "amount"}
      />
      <Controller
        control={control}
        name="currency"
        render={({ field }) => (
          <CurrencySelectRow
            title={t("subscriptions.fields.currency")}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}

export function SubscriptionEditorScreen({ route }: ScreenProps<"SubscriptionEditor">): ReactNode {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const { reminders, settings, usageEvents, vault } = useStores();
  const locale = useFormatLocale();
  const today = useToday();
  const translateError = useErrorTranslation();
  const subscription = useItem<Subscription>(route.params?.subscriptionId);
  const login = useLinkedEntry(route.params?.linkedEntryId);
  const [initialValues] = useState(() =>
    subscription
      ? getFormValues(subscription, today, locale)
      : getNewFormValues(settings.getState().homeCurrency, today, login),
  );
  const resolver = useMemo(() => yupResolver(createSubscriptionSchema(locale)), [locale]);
  const form = useForm<SubscriptionForm>({ defaultValues: { ...initialValues, initialValues }, resolver });

  /** If another phone deleted the subscription meanwhile, saving restores it or adds it again. */
  async function saveValues(values: SubscriptionForm): Promise<void> {
    if (subscription) {
      const changes = getFormChanges(subscription, values, locale, Date.now());
      await vault.updateItems([subscription.id], { ...changes, deletedAt: null });
      return;
    }
    await vault.saveItems([
      createSubscriptionFromForm(cryptography.createUuid(), values, locale, Date.now()),
    ]);
    usageEvents.recordEvent("subscription_created");
    if (values.active) void reminders.requestPermission();
  }

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t(subscription ? "subscriptions.editor.editTitle" : "subscriptions.editor.newTitle")}
        form={form}
        saveValues={saveValues}
      >
        <PriceSection
          focusedName={(["name", "amount"] as const).find((name) => initialValues[name] === "")}
        />
        <ScheduleSection />
        <PriceChangeSections />
        <LinkSection />
        <Card>
          <Controller
            control={form.control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                title={t("subscriptions.fields.active")}
                subtitle={t("subscriptions.editor.activeHint")}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormTextField
            multiline
            control={form.control}
            name="notes"
            label={t("subscriptions.fields.notes")}
            translateError={translateError}
          />
        </Card>
      </EditorScreen>
    </FormProvider>
  );
}
