import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CategorySelectRow } from "@/components/CategorySelectRow";
import type { SubscriptionFormValues } from "@/domain/subscriptions/subscriptionForm";
import { Section } from "@/ui/Section";

import { EntrySelectRow } from "./EntrySelectRow";

export function LinkSection(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<SubscriptionFormValues>();
  const { field: category } = useController({ control, name: "categoryId" });
  const { field: login } = useController({ control, name: "linkedEntryId" });
  const { field: card } = useController({ control, name: "paymentCardId" });
  const name = useWatch({ control, name: "name" });
  return (
    <Section footnote={t("subscriptions.editor.loginFootnote")}>
      <CategorySelectRow itemKind="subscription" value={category.value} onChange={category.onChange} />
      <EntrySelectRow
        title={t("subscriptions.fields.paymentCardId")}
        entryType="card"
        value={card.value}
        onChange={card.onChange}
      />
      <EntrySelectRow
        title={t("subscriptions.fields.linkedEntryId")}
        entryType="login"
        suggestionQuery={name}
        value={login.value}
        onChange={login.onChange}
      />
    </Section>
  );
}
