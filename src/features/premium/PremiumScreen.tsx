import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";

import { getPlanPeriod } from "@/domain/premiumPlans";
import { useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";

import { PremiumOffer } from "./PremiumOffer";
import { ActiveStatus, InactiveStatus } from "./PremiumStatus";

export function PremiumScreen({ route }: ScreenProps<"Premium">): ReactNode {
  const { entitlement, usageEvents } = useStores();
  const activePeriod = useStore(entitlement, (state) => getPlanPeriod(state.productId));
  const inactiveReason = useStore(entitlement, (state) => state.inactiveReason);
  // StoreKit reports a pending purchase once and does not list it afterwards.
  const [isPurchasePending, setIsPurchasePending] = useState(false);

  useEffect(() => usageEvents.recordEvent("premium_viewed"), [usageEvents]);

  if (activePeriod) return <ActiveStatus period={activePeriod} />;
  if (inactiveReason) return <InactiveStatus reason={inactiveReason} />;
  if (isPurchasePending) return <InactiveStatus reason="pending" />;
  return <PremiumOffer reason={route.params?.reason} onPurchasePending={() => setIsPurchasePending(true)} />;
}
