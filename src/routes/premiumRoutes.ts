export type PremiumRoutes = {
  Premium: { reason: "entryLimit" | "subscriptionLimit" | "sync" | "export" } | undefined;
};
