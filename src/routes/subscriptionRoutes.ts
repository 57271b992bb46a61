export type SubscriptionRoutes = {
  SubscriptionDetail: { subscriptionId: string };
  /** Without `subscriptionId` it adds a subscription, linked to `linkedEntryId` if that is given. */
  SubscriptionEditor: { subscriptionId?: string; linkedEntryId?: string } | undefined;
  CancelSubscription: { subscriptionId: string };
  Forecast: undefined;
};
