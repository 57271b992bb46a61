import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { isTrashed } from "@/domain/itemBase";
import type { Subscription } from "@/domain/subscriptions/subscription";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useItem } from "@/hooks/useItem";

/** Returns the screen's subscription, and closes the screen once it is deleted, here or on another phone. */
export function useRouteSubscription(subscriptionId: string): Subscription | undefined {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const subscription = useItem<Subscription>(subscriptionId);
  const shouldClose = isFocused && (!subscription || isTrashed(subscription));

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return subscription;
}
