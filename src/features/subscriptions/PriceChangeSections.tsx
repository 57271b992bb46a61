import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createPriceChange, type SubscriptionFormValues } from "@/domain/subscriptions/subscriptionForm";
import { ActionRow } from "@/ui/ActionSheet";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Section } from "@/ui/Section";

import { AmountField, DateField } from "./editorFields";

export function PriceChangeSections(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<SubscriptionFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "priceChanges" });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Section key={id} label={index === 0 ? t("subscriptions.fields.priceChanges") : undefined}>
          <AmountField
            name={`priceChanges.${index}.amount`}
            label={t("subscriptions.editor.newPrice")}
            trailing={
              <IconButton
                variant="plain"
                icon={XIcon}
                label={t("subscriptions.editor.removePriceChange")}
                onPress={() => remove(index)}
              />
            }
          />
          <DateField
            name={`priceChanges.${index}.effectiveDate`}
            label={t("subscriptions.editor.effectiveDate")}
          />
        </Section>
      ))}
      <Card>
        <ActionRow
          icon={TrendingUpIcon}
          label={t("subscriptions.editor.addPriceChange")}
          onPress={() =>
            append(createPriceChange(getValues()), { focusName: `priceChanges.${fields.length}.amount` })
          }
        />
      </Card>
    </>
  );
}
