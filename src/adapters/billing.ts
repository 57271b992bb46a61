import { requireNativeModule } from "expo";

import type { Billing } from "@/services/billing";

export const billing = requireNativeModule<Billing>("KeydueBilling");
