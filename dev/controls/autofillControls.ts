import type { DevApp, DevControl } from "../devEnvironment";

export function listAutofillControls(_app: DevApp): DevControl[] {
  return [];
}
