import type { ReactNode } from "react";

import { AdBanner } from "@/features/premium/AdBanner";
import { CancelSubscriptionScreen } from "@/features/subscriptions/CancelSubscriptionScreen";
import { ForecastScreen } from "@/features/subscriptions/ForecastScreen";
import { SubscriptionDetailScreen } from "@/features/subscriptions/SubscriptionDetailScreen";
import { SubscriptionEditorScreen } from "@/features/subscriptions/SubscriptionEditorScreen";
import { SubscriptionsScreen } from "@/features/subscriptions/SubscriptionsScreen";

import { SHEET_SCREEN_OPTIONS, Stack } from "./stack";

export function SubscriptionsTab(): ReactNode {
  return <SubscriptionsScreen adBanner={<AdBanner />} />;
}

export const subscriptionScreens = (
  <>
    <Stack.Screen name="SubscriptionDetail" component={SubscriptionDetailScreen} />
    <Stack.Screen
      name="SubscriptionEditor"
      component={SubscriptionEditorScreen}
      options={SHEET_SCREEN_OPTIONS}
    />
    <Stack.Screen name="CancelSubscription" component={CancelSubscriptionScreen} />
    <Stack.Screen name="Forecast" component={ForecastScreen} />
  </>
);
