import type { DevApp, DevControl } from "../devEnvironment";
import { listAutofillControls } from "./autofillControls";
import { listBillingControls } from "./billingControls";
import { listVaultControls } from "./vaultControls";

export function listControls(app: DevApp): DevControl[] {
  return [...listVaultControls(app), ...listBillingControls(app), ...listAutofillControls(app)];
}
