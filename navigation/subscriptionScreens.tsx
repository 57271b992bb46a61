import { CancelSubscriptionScreen } from "@/features/subscriptions/CancelSubscriptionScreen";
import { ForecastScreen } from "@/features/subscriptions/ForecastScreen";
import { SubscriptionDetailScreen } from "@/features/subscriptions/SubscriptionDetailScreen";
import { SubscriptionEditorScreen } from "@/features/subscriptions/SubscriptionEditorScreen";

import { SHEET_SCREEN_OPTIONS, Stack } from "./stack";

export { SubscriptionsScreen as SubscriptionsTab } from "@/features/subscriptions/SubscriptionsScreen";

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
