import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AccessibilityProps } from "react-native";

import { findRenewalAfterCardExpiry } from "@/domain/subscriptions/links";
import { getPriceOn } from "@/domain/subscriptions/prices";
import { getSubscriptionStatus } from "@/domain/subscriptions/status";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { ListRow } from "@/ui/ListRow";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { Price } from "./Price";
import { StatusBadges } from "./StatusBadges";
import { SubscriptionIcon } from "./SubscriptionIcon";
import { useLinkedEntry } from "./useLinkedEntry";

export interface SubscriptionRowProps extends AccessibilityProps {
  subscription: Subscription;
  today: string;
}

/** Shows the date and price of the next charge. */
export function SubscriptionRow({
  subscription,
  today,
  ...accessibilityProps
}: SubscriptionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatStatus } = useSubscriptionFormat();
  const isNarrow = useIsNarrowLayout();
  const login = useLinkedEntry(subscription.linkedEntryId);
  const card = useLinkedEntry(subscription.paymentCardId);
  const status = getSubscriptionStatus(subscription, today);
  const chargeDate = status.state === "billed" ? status.nextRenewal : today;
  return (
    <ListRow
      {...accessibilityProps}
      isTruncated={!isNarrow}
      isSubtitleTruncated={false}
      title={subscription.name}
      subtitle={`${formatStatus(status)} · ${t(`subscriptions.cycles.${subscription.cycle}`)}`}
      leading={<SubscriptionIcon subscription={subscription} />}
      value={
        <>
          <Price
            amount={getPriceOn(subscription, chargeDate)}
            currency={subscription.currency}
            isMuted={status.state !== "billed"}
          />
          <StatusBadges
            status={status}
            isCardExpiring={card && findRenewalAfterCardExpiry(subscription, card, today) === chargeDate}
            isLinkRemoved={Boolean(subscription.linkedEntryId) && !login}
          />
        </>
      }
      onPress={() => navigation.navigate("SubscriptionDetail", { subscriptionId: subscription.id })}
    />
  );
}
