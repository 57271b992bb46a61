import type { DevApp, DevControl } from "../devEnvironment";
import { FAKE_BILLING_MODES } from "../fakeBilling";

export function listBillingControls({ services: { ads, billing }, stores }: DevApp): DevControl[] {
  const tierControls = (["free", "premium"] as const).map((tier) => ({
    name: `Plan: ${tier}`,
    async run() {
      await billing.setTier(tier);
      await stores.entitlement.verifyEntitlement();
    },
  }));
  return [
    ...tierControls,
    ...FAKE_BILLING_MODES.map((mode) => ({ name: `Billing: ${mode}`, run: () => billing.setMode(mode) })),
    { name: "Purchase: approve", run: () => billing.updatePurchase("purchased") },
    { name: "Purchase: suspend", run: () => billing.updatePurchase("suspended") },
    { name: "Ads: normal", run: () => ads.setIsFailing(false) },
    { name: "Ads: failing", run: () => ads.setIsFailing(true) },
  ];
}
