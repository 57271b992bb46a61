import ExternalLinkIcon from "lucide-react-native/icons/external-link";
import PiggyBankIcon from "lucide-react-native/icons/piggy-bank";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { EntryFields } from "@/components/EntryFields";
import { TotpCard } from "@/components/TotpCard";
import type { Entry } from "@/domain/entries/entry";
import { getDisplayHost, parseSiteUrl } from "@/domain/siteUrl";
import {
  getCancellationChanges,
  getYearlySaving,
  RESUMPTION_CHANGES,
} from "@/domain/subscriptions/cancellation";
import { getPriceOn } from "@/domain/subscriptions/prices";
import { findNextRenewal } from "@/domain/subscriptions/renewals";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSubscriptionFormat } from "@/hooks/useSubscriptionFormat";
import { useToday } from "@/hooks/useToday";
import type { ScreenProps } from "@/routes";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { useToast } from "@/ui/toast";

import { EntrySelectRow } from "./EntrySelectRow";
import { useLinkedEntry } from "./useLinkedEntry";
import { useRouteSubscription } from "./useRouteSubscription";

interface StepProps {
  subscription: Subscription;
  onUpdate: (changes: Partial<Subscription>) => void;
}

/** Cancelling on a site usually takes longer than the auto-lock delay, and a lock closes every screen. */
function useReopenAfterLock(subscriptionId: string): void {
  const { routeRequests, session } = useStores();
  useEffect(
    () =>
      session.subscribe(({ status }, previous) => {
        if (status === "locked" && previous.status === "unlocked") {
          routeRequests.requestRoute({ name: "CancelSubscription", params: { subscriptionId } });
        }
      }),
    [routeRequests, session, subscriptionId],
  );
}

function OpenSiteButton({ login }: { login: Entry }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const site = login.urls.map(parseSiteUrl).find(Boolean);
  if (!site) return null;
  return (
    <Button
      icon={ExternalLinkIcon}
      label={t("subscriptions.cancel.openSite", { site: getDisplayHost(site) })}
      onPress={() => void Linking.openURL(site.href).catch(() => showToast(t("entries.openSiteFailed")))}
    />
  );
}

function InstructionStep({ subscription, onUpdate }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDate } = useDateFormat();
  const { formatAmount } = useSubscriptionFormat();
  const login = useLinkedEntry(subscription.linkedEntryId);
  const nextRenewal = findNextRenewal(subscription, today) ?? today;
  useReopenAfterLock(subscription.id);
  return (
    <ScreenLayout
      title={t("subscriptions.cancel.title", { name: subscription.name })}
      subtitle={t("subscriptions.cancel.nextCharge", {
        amount: formatAmount(getPriceOn(subscription, nextRenewal), subscription.currency),
        date: formatDate(nextRenewal),
      })}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          variant="secondary"
          label={t("subscriptions.cancel.confirm")}
          onPress={() => onUpdate(getCancellationChanges(today))}
        />
      }
    >
      <Banner message={t("subscriptions.cancel.instructions")} />
      {login ? (
        <>
          <OpenSiteButton login={login} />
          <EntryFields entry={login} />
          <TotpCard entry={login} />
        </>
      ) : (
        <Section footnote={t("subscriptions.editor.loginFootnote")}>
          <EntrySelectRow
            title={t("subscriptions.fields.linkedEntryId")}
            entryType="login"
            value={subscription.linkedEntryId}
            onChange={(linkedEntryId) => onUpdate({ linkedEntryId })}
          />
        </Section>
      )}
    </ScreenLayout>
  );
}

function SavingStep({ subscription, onUpdate }: StepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatAmount } = useSubscriptionFormat();
  const yearlySaving = getYearlySaving(subscription, useToday());
  return (
    <ScreenLayout onBack={() => navigation.goBack()}>
      <EmptyState
        icon={PiggyBankIcon}
        tone="success"
        title={t("subscriptions.cancel.doneTitle", {
          amount: formatAmount(yearlySaving, subscription.currency),
        })}
        message={t("subscriptions.cancel.doneMessage", { name: subscription.name })}
        action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
        secondaryAction={{ label: t("common.undo"), onPress: () => onUpdate(RESUMPTION_CHANGES) }}
      />
    </ScreenLayout>
  );
}

export function CancelSubscriptionScreen({ route }: ScreenProps<"CancelSubscription">): ReactNode {
  const { vault } = useStores();
  const { subscriptionId } = route.params;
  const subscription = useRouteSubscription(subscriptionId);
  const [updateSubscription] = useAsyncAction((changes: Partial<Subscription>) =>
    vault.updateItems([subscriptionId], changes),
  );
  if (!subscription) return null;
  const Step = subscription.active ? InstructionStep : SavingStep;
  return <Step subscription={subscription} onUpdate={updateSubscription} />;
}
