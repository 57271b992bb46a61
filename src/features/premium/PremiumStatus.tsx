import BadgeCheckIcon from "lucide-react-native/icons/badge-check";
import CirclePauseIcon from "lucide-react-native/icons/circle-pause";
import ClockIcon from "lucide-react-native/icons/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StatusCard, type StatusCardProps } from "@/components/StatusCard";
import type { InactiveReason } from "@/domain/entitlement";
import type { PlanPeriod } from "@/domain/premiumPlans";
import { useServices } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Button } from "@/ui/Button";
import { useToast } from "@/ui/toast";

import { Benefits } from "./Benefits";
import { PremiumLayout } from "./PremiumLayout";
import { RestoreButton } from "./RestoreButton";

function PremiumStatus({ children, ...cardProps }: StatusCardProps): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  const [openSubscriptionSettings, isOpening] = useAsyncAction(
    () => billing.openSubscriptionSettings(),
    () => showToast(t("premium.manage.failed")),
  );
  return (
    <PremiumLayout footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}>
      <StatusCard {...cardProps}>
        <Button
          isCompact
          variant="secondary"
          label={t("premium.manage.action")}
          isLoading={isOpening}
          onPress={openSubscriptionSettings}
        />
        {children}
      </StatusCard>
      <Benefits />
    </PremiumLayout>
  );
}

export function ActiveStatus({ period }: { period: PlanPeriod }): ReactNode {
  const { t } = useTranslation();
  return (
    <PremiumStatus
      icon={BadgeCheckIcon}
      tone="success"
      title={t("premium.active")}
      message={t(`premium.plans.${period}.active`)}
    />
  );
}

/** Offers no plan: Google Play would bill a second subscription in addition to the inactive one. */
export function InactiveStatus({ reason }: { reason: InactiveReason }): ReactNode {
  const { t } = useTranslation();
  return (
    <PremiumStatus
      icon={reason === "pending" ? ClockIcon : CirclePauseIcon}
      tone="warning"
      title={t(`premium.${reason}.title`)}
      message={t(`premium.${reason}.message`)}
    >
      <RestoreButton />
    </PremiumStatus>
  );
}
