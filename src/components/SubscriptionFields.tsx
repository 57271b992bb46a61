import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Category } from "@/domain/category";
import type { Entry } from "@/domain/entries/entry";
import { getEntrySummary } from "@/domain/entries/entrySummary";
import { isTrashed } from "@/domain/itemBase";
import { getPriceOn, listPricePeriods } from "@/domain/subscriptions/prices";
import { getSubscriptionStatus } from "@/domain/subscriptions/status";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useItem } from "@/hooks/useItem";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import { Card } from "@/ui/Card";
import { ColorDot } from "@/ui/ColorDot";
import { FieldRow } from "@/ui/FieldRow";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

interface SubscriptionFieldsProps {
  subscription: Subscription;
  /** Makes the linked login and card pressable. */
  onOpenEntry?: (entryId: string) => void;
}

interface LinkRowProps extends Pick<SubscriptionFieldsProps, "onOpenEntry"> {
  title: string;
  entryId: string | null;
}

function LinkRow({ title, entryId, onOpenEntry }: LinkRowProps): ReactNode {
  const { t } = useTranslation();
  const entry = useItem<Entry>(entryId);
  if (!entryId) return null;
  if (!entry || isTrashed(entry)) return <ListRow title={title} value={t("subscriptions.linkRemoved")} />;
  return (
    <ListRow
      title={title}
      subtitle={getEntrySummary(entry)}
      value={entry.title}
      hasChevron={Boolean(onOpenEntry)}
      onPress={onOpenEntry && (() => onOpenEntry(entryId))}
    />
  );
}

function PriceHistory({ subscription }: SubscriptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormat();
  const { formatAmount } = useSubscriptionFormat();
  if (!subscription.priceChanges?.length) return null;
  return (
    <Section label={t("subscriptions.fields.priceChanges")}>
      {listPricePeriods(subscription, today).map(({ amount, effectiveDate, status }) => (
        <ListRow
          key={effectiveDate ?? "first"}
          title={t(`subscriptions.prices.${status}`)}
          subtitle={t("subscriptions.prices.fromDate", {
            date: formatDate(effectiveDate ?? subscription.startDate),
          })}
          value={formatAmount(amount, subscription.currency)}
        />
      ))}
    </Section>
  );
}

/** Every field but the name, read-only, as cards that the parent spaces. */
export function SubscriptionFields({ subscription, onOpenEntry }: SubscriptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormat();
  const { formatAmount, formatReminder, formatStatus } = useSubscriptionFormat();
  const category = useItem<Category>(subscription.categoryId);
  const status = getSubscriptionStatus(subscription, today);
  const { currency, cycle, remindDaysBefore, linkedEntryId, paymentCardId, notes } = subscription;
  return (
    <>
      <Card>
        <ListRow
          title={t("subscriptions.fields.amount")}
          value={formatAmount(getPriceOn(subscription, today), currency)}
        />
        <ListRow title={t("subscriptions.fields.cycle")} value={t(`subscriptions.cycles.${cycle}`)} />
        {status.state === "billed" ? (
          <>
            <ListRow title={t("subscriptions.fields.nextRenewal")} value={formatDate(status.nextRenewal)} />
            <ListRow
              title={t("subscriptions.fields.remindDaysBefore")}
              value={formatReminder(remindDaysBefore)}
            />
          </>
        ) : (
          <ListRow title={t("subscriptions.status.label")} value={formatStatus(status)} />
        )}
        {(["startDate", "trialEndDate", "endDate"] as const).map((name) => {
          const date = subscription[name];
          return date ? (
            <ListRow key={name} title={t(`subscriptions.fields.${name}`)} value={formatDate(date)} />
          ) : null;
        })}
        {category && !isTrashed(category) && (
          <ListRow
            title={t("subscriptions.fields.categoryId")}
            value={category.name}
            trailing={<ColorDot color={category.color} />}
          />
        )}
      </Card>
      {Boolean(linkedEntryId ?? paymentCardId) && (
        <Card>
          <LinkRow
            title={t("subscriptions.fields.linkedEntryId")}
            entryId={linkedEntryId}
            onOpenEntry={onOpenEntry}
          />
          <LinkRow
            title={t("subscriptions.fields.paymentCardId")}
            entryId={paymentCardId}
            onOpenEntry={onOpenEntry}
          />
        </Card>
      )}
      <PriceHistory subscription={subscription} />
      {notes ? (
        <Card>
          <FieldRow label={t("subscriptions.fields.notes")} value={notes} />
        </Card>
      ) : null}
    </>
  );
}
