import type { Tier } from "@/domain/planLimits";

export interface Billing {
  getEntitlement: () => Promise<{ tier: Tier }>;
}
