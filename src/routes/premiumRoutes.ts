export type UpgradeReason = "entryLimit" | "subscriptionLimit" | "sync" | "export";

export type PremiumRoutes = {
  Premium: { reason: UpgradeReason } | undefined;
};
