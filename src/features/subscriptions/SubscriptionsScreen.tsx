import RepeatIcon from "lucide-react-native/icons/repeat";
import TagsIcon from "lucide-react-native/icons/tags";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { FREE_ITEM_LIMITS } from "@/domain/planLimits";
import { sumYearlySavings } from "@/domain/subscriptions/cancellation";
import { groupByStatus } from "@/domain/subscriptions/status";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { calculateTotals } from "@/domain/subscriptions/totals";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { SectionHeading } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { MissingRateBanner, RateDateNote } from "./RateNotices";
import { ReminderBanner } from "./ReminderBanner";
import { Suggestions } from "./Suggestions";
import { SwipeableSubscriptionRow } from "./SwipeableSubscriptionRow";
import { TotalsCard } from "./TotalsCard";
import { useAddSubscription } from "./useAddSubscription";
import { useConversion } from "./useConversion";

type GroupName = "billed" | "inactive";

type Row =
  | { type: "heading"; key: GroupName }
  | { type: "subscription"; key: string; subscription: Subscription; isFirst: boolean; isLast: boolean };

interface SummaryProps {
  subscriptions: Subscription[];
  today: string;
}

function listGroupRows(groupName: GroupName, subscriptions: Subscription[]): Row[] {
  if (subscriptions.length === 0) return [];
  const rows = subscriptions.map((subscription, rowIndex): Row => ({
    type: "subscription",
    key: subscription.id,
    subscription,
    isFirst: rowIndex === 0,
    isLast: rowIndex === subscriptions.length - 1,
  }));
  return [{ type: "heading", key: groupName }, ...rows];
}

function GroupHeading({
  groupName,
  subscriptions,
  today,
}: SummaryProps & { groupName: GroupName }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useSubscriptionFormat();
  const yearlySaving = sumYearlySavings(subscriptions, useConversion(), today);
  return (
    <View style={styles.heading}>
      <SectionHeading title={t(`subscriptions.groups.${groupName}`)} />
      {yearlySaving.gt(0) && (
        <Text variant="secondary" color="success" style={styles.saving}>
          {t("subscriptions.cancel.saving", { amount: formatAmount(yearlySaving) })}
        </Text>
      )}
    </View>
  );
}

function Summary({ subscriptions, today }: SummaryProps): ReactNode {
  const categories = useStore(useStores().vault, (state) => state.categories);
  const conversion = useConversion();
  const totals = useMemo(
    () => calculateTotals(subscriptions, categories, conversion, today),
    [subscriptions, categories, conversion, today],
  );
  return (
    <>
      <TotalsCard totals={totals} />
      <MissingRateBanner unconvertedCount={totals.unconvertedCount} />
    </>
  );
}

export function SubscriptionsScreen({ adBanner }: { adBanner: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entitlement, vault } = useStores();
  const today = useToday();
  const addSubscription = useAddSubscription();
  const isFreePlan = useStore(entitlement, (state) => state.tier === "free");
  const subscriptions = useStore(vault, (state) => state.subscriptions);
  const groups = useMemo(() => groupByStatus(subscriptions, today), [subscriptions, today]);
  const addAction = { label: t("subscriptions.add"), onPress: () => addSubscription() };
  const isEmpty = subscriptions.length === 0;
  const subtitle = isFreePlan
    ? t("subscriptions.freePlanUsage", { used: subscriptions.length, limit: FREE_ITEM_LIMITS.subscription })
    : t("subscriptions.activeCount", { count: groups.billed.length });

  const listHeader = isEmpty ? (
    <EmptyState
      icon={RepeatIcon}
      title={t("subscriptions.empty.title")}
      message={t("subscriptions.empty.message")}
      action={addAction}
    />
  ) : (
    <>
      {groups.billed.length > 0 && <ReminderBanner />}
      <Summary subscriptions={subscriptions} today={today} />
    </>
  );

  return (
    <ListScreenLayout
      title={t("common.tabs.subscriptions")}
      subtitle={isEmpty ? undefined : subtitle}
      actions={
        <IconButton
          icon={TagsIcon}
          label={t("subscriptions.editCategories")}
          onPress={() => navigation.navigate("Categories", { itemKind: "subscription" })}
        />
      }
      floatingAction={isEmpty ? undefined : addAction}
      listHeader={listHeader}
      data={[...listGroupRows("billed", groups.billed), ...listGroupRows("inactive", groups.inactive)]}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === "heading" ? (
          <GroupHeading groupName={row.key} subscriptions={groups[row.key]} today={today} />
        ) : (
          <View style={row.isLast && styles.lastRow}>
            <Card isFirst={row.isFirst} isLast={row.isLast}>
              <SwipeableSubscriptionRow subscription={row.subscription} today={today} />
            </Card>
          </View>
        )
      }
      listFooter={
        <>
          <Suggestions />
          {!isEmpty && adBanner}
          <RateDateNote />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
  saving: { paddingHorizontal: SPACING.xs },
  lastRow: { paddingBottom: SPACING.sm },
});
