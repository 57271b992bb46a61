import type { TFunction } from "i18next";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FREE_ITEM_LIMITS } from "@/domain/planLimits";
import type { PlanPeriod } from "@/domain/premiumPlans";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { UpgradeReason } from "@/routes/premiumRoutes";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { PaddedCard } from "@/ui/Card";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";

import { Benefits } from "./Benefits";
import { PlanPicker } from "./PlanPicker";
import { PremiumLayout } from "./PremiumLayout";
import { RestoreButton } from "./RestoreButton";
import { usePlans } from "./usePlans";

interface PremiumOfferProps {
  reason?: UpgradeReason;
  onPurchasePending: () => void;
}

function formatReason(t: TFunction, reason: UpgradeReason): string {
  switch (reason) {
    case "entryLimit":
      return t("premium.reasons.entryLimit", { count: FREE_ITEM_LIMITS.entry });
    case "subscriptionLimit":
      return t("premium.reasons.subscriptionLimit", { count: FREE_ITEM_LIMITS.subscription });
    default:
      return t(`premium.reasons.${reason}`);
  }
}

/** The sheet for a store account without a subscription. */
export function PremiumOffer({ reason, onPurchasePending }: PremiumOfferProps): ReactNode {
  const { t } = useTranslation();
  const { entitlement, usageEvents } = useStores();
  const { plans, reloadPlans } = usePlans();
  const [selectedPeriod, setSelectedPeriod] = useState<PlanPeriod>("yearly");
  const [notice, setNotice] = useState<"cancelled" | "purchaseFailed" | null>(null);
  const selectedPlan = plans?.find(({ period }) => period === selectedPeriod) ?? plans?.[0];

  const [purchaseProduct, isPurchasing] = useAsyncAction(
    async (productId: string) => {
      setNotice(null);
      const { status } = await entitlement.purchaseProduct(productId);
      if (status === "purchased") usageEvents.recordEvent("premium_purchased");
      else if (status === "pending") onPurchasePending();
      else setNotice("cancelled");
    },
    () => setNotice("purchaseFailed"),
  );

  const footer = selectedPlan && (
    <>
      {notice && (
        <Text role="alert" variant="secondary" color={notice === "cancelled" ? "text" : "danger"} isCentered>
          {t(`premium.${notice}`)}
        </Text>
      )}
      <Button
        label={t(`premium.plans.${selectedPlan.period}.subscribe`, { price: selectedPlan.displayPrice })}
        isLoading={isPurchasing}
        onPress={() => purchaseProduct(selectedPlan.productId)}
      />
    </>
  );

  return (
    <PremiumLayout footer={footer}>
      {reason && <Banner tone="accent" message={formatReason(t, reason)} />}
      <Benefits />
      {plans === null && (
        <PaddedCard>
          <Spinner />
          <Text variant="secondary" isCentered>
            {t("premium.plans.loading")}
          </Text>
        </PaddedCard>
      )}
      {plans?.length === 0 && (
        <Banner
          tone="warning"
          message={t("premium.plans.unavailable")}
          action={{ label: t("common.tryAgain"), onPress: reloadPlans }}
        />
      )}
      {plans && selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          isDisabled={isPurchasing}
          onSelect={({ period }) => setSelectedPeriod(period)}
        />
      )}
      <RestoreButton isDisabled={isPurchasing} />
    </PremiumLayout>
  );
}
