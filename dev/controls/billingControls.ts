import type { DevApp, DevControl } from "../devEnvironment";

export function listBillingControls({ services, stores }: DevApp): DevControl[] {
  return (["free", "premium"] as const).map((tier) => ({
    name: `Plan: ${tier}`,
    async run() {
      await services.billing.setTier(tier);
      await stores.entitlement.verifyEntitlement();
    },
  }));
}
