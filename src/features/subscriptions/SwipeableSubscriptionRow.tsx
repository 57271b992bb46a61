import type { ReactNode } from "react";

import { getAccessibilityActionProps, SwipeableRow } from "@/ui/SwipeableRow";

import { SubscriptionRow, type SubscriptionRowProps } from "./SubscriptionRow";
import { useSubscriptionActions } from "./useSubscriptionActions";

export function SwipeableSubscriptionRow({ subscription, today }: SubscriptionRowProps): ReactNode {
  const { editAction, deleteAction } = useSubscriptionActions(subscription);
  const actions = [editAction, deleteAction];
  return (
    <SwipeableRow rowKey={subscription.id} actions={actions}>
      <SubscriptionRow subscription={subscription} today={today} {...getAccessibilityActionProps(actions)} />
    </SwipeableRow>
  );
}
