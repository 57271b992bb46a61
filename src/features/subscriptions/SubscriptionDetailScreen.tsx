import CreditCardIcon from "lucide-react-native/icons/credit-card";
import HistoryIcon from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ConflictBanner } from "@/components/ConflictBanner";
import { SubscriptionFields } from "@/components/SubscriptionFields";
import { getYearlySaving, RESUMPTION_CHANGES } from "@/domain/subscriptions/cancellation";
import { findRenewalAfterCardExpiry } from "@/domain/subscriptions/links";
import { getMonthlyCost, getYearlyCost } from "@/domain/subscriptions/prices";
import { getSubscriptionStatus } from "@/domain/subscriptions/status";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/routes";
import { ActionRow } from "@/ui/ActionSheet";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card, PaddedCard } from "@/ui/Card";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { ConvertedAmount } from "./Price";
import { Statistic } from "./Statistic";
import { SubscriptionIcon } from "./SubscriptionIcon";
import { useLinkedEntry } from "./useLinkedEntry";
import { useRouteSubscription } from "./useRouteSubscription";
import { useSubscriptionActions } from "./useSubscriptionActions";

const ICON_SIZE = 64;

interface DetailProps {
  subscription: Subscription;
  today: string;
}

function Header({ subscription, today }: DetailProps): ReactNode {
  const { formatStatus } = useSubscriptionFormat();
  const status = getSubscriptionStatus(subscription, today);
  const isRenewingSoon = status.state === "billed" && status.isRenewingSoon;
  return (
    <View>
      <View style={styles.icon}>
        <SubscriptionIcon subscription={subscription} size={ICON_SIZE} />
      </View>
      <Text role="heading" variant="title" isCentered>
        {subscription.name}
      </Text>
      <Text color={isRenewingSoon ? "warning" : "secondaryText"} isCentered>
        {formatStatus(status)}
      </Text>
    </View>
  );
}

function CardExpiryBanner({ subscription, today }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const card = useLinkedEntry(subscription.paymentCardId);
  const renewalDate = card && findRenewalAfterCardExpiry(subscription, card, today);
  if (!renewalDate) return null;
  return (
    <Banner
      tone="warning"
      icon={CreditCardIcon}
      message={t("subscriptions.detail.cardExpires", { card: card.title, date: formatDate(renewalDate) })}
    />
  );
}

function CostCard({ subscription, today }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSubscriptionFormat();
  const yearlyCost = getYearlyCost(subscription, today);
  const costs = [
    { label: t("subscriptions.totals.monthly"), amount: getMonthlyCost(yearlyCost) },
    { label: t("subscriptions.totals.yearly"), amount: yearlyCost },
  ];
  return (
    <PaddedCard style={styles.costs}>
      {costs.map(({ label, amount }) => (
        <View key={label} style={styles.cost}>
          <Statistic variant="title" label={label} value={formatAmount(amount, subscription.currency)} />
          <ConvertedAmount amount={amount} currency={subscription.currency} />
        </View>
      ))}
    </PaddedCard>
  );
}

function SubscriptionDetail({ subscription, today }: DetailProps): ReactNode {
  const { t } = useTranslation();
  const { vault } = useStores();
  const navigation = useAppNavigation();
  const { formatAmount } = useSubscriptionFormat();
  const { editAction, deleteAction } = useSubscriptionActions(subscription);
  const { id, active, cancellationDate, currency } = subscription;
  const yearlySaving = getYearlySaving(subscription, today);
  const [resumeSubscription] = useAsyncAction(() => vault.updateItems([id], RESUMPTION_CHANGES));
  return (
    <ScreenLayout
      onBack={() => navigation.goBack()}
      actions={<Button isCompact variant="secondary" label={editAction.label} onPress={editAction.onPress} />}
    >
      <Header subscription={subscription} today={today} />
      <ConflictBanner itemId={id} />
      <CardExpiryBanner subscription={subscription} today={today} />
      {cancellationDate && yearlySaving.gt(0) ? (
        <Banner
          tone="success"
          message={t("subscriptions.cancel.saving", {
            amount: formatAmount(yearlySaving, currency),
          })}
        />
      ) : null}
      <CostCard subscription={subscription} today={today} />
      {getSubscriptionStatus(subscription, today).state === "billed" && (
        <Button
          variant="secondary"
          label={t("subscriptions.cancel.open")}
          onPress={() => navigation.navigate("CancelSubscription", { subscriptionId: id })}
        />
      )}
      {!active && (
        <Button variant="secondary" label={t("subscriptions.detail.resume")} onPress={resumeSubscription} />
      )}
      <SubscriptionFields
        subscription={subscription}
        onOpenEntry={(entryId) => navigation.navigate("EntryDetail", { entryId })}
      />
      <Card>
        <ActionRow
          icon={HistoryIcon}
          label={t("common.history")}
          onPress={() => navigation.navigate("History", { itemId: id })}
        />
        <ActionRow {...deleteAction} />
      </Card>
    </ScreenLayout>
  );
}

export function SubscriptionDetailScreen({ route }: ScreenProps<"SubscriptionDetail">): ReactNode {
  const subscription = useRouteSubscription(route.params.subscriptionId);
  const today = useToday();
  return subscription && <SubscriptionDetail subscription={subscription} today={today} />;
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", paddingBottom: SPACING.sm },
  costs: { flexDirection: "row", flexWrap: "wrap" },
  cost: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
});
