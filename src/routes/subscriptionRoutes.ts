export type SubscriptionRoutes = { SubscriptionDetail: { subscriptionId: string } };
