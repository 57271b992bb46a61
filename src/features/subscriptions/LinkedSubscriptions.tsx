import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Entry } from "@/domain/entries/entry";
import { listLinkedSubscriptions, listRenewalsAfterCardExpiry } from "@/domain/subscriptions/links";
import { useStores } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useToday } from "@/hooks/useToday";
import { Banner } from "@/ui/Banner";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

import { SubscriptionRow } from "./SubscriptionRow";
import { useAddSubscription } from "./useAddSubscription";

/** The part of an entry's detail that lists a login's subscriptions, or what a card pays for. */
export function LinkedSubscriptions({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useDateFormat();
  const addSubscription = useAddSubscription();
  const subscriptions = useStore(useStores().vault, (state) => state.subscriptions);
  const linkedSubscriptions = listLinkedSubscriptions(subscriptions, entry.id);
  const unpaidRenewals = listRenewalsAfterCardExpiry(linkedSubscriptions, entry, today);
  const [firstUnpaidRenewal] = unpaidRenewals;
  if (linkedSubscriptions.length === 0 && entry.type !== "login") return null;
  return (
    <>
      {firstUnpaidRenewal && (
        <Banner
          tone="warning"
          message={t("subscriptions.linked.cardExpires", {
            count: unpaidRenewals.length,
            name: firstUnpaidRenewal.subscription.name,
            date: formatDate(firstUnpaidRenewal.date),
          })}
        />
      )}
      <Section
        label={t(entry.type === "card" ? "subscriptions.linked.cardTitle" : "common.tabs.subscriptions")}
      >
        {linkedSubscriptions.map((subscription) => (
          <SubscriptionRow key={subscription.id} subscription={subscription} today={today} />
        ))}
        {linkedSubscriptions.length === 0 && (
          <ListRow
            title={t("subscriptions.add")}
            leading={<IconTile icon={PlusIcon} />}
            onPress={() => addSubscription(entry.id)}
          />
        )}
      </Section>
    </>
  );
}
