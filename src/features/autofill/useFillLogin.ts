import type { Entry } from "@/domain/entries/entry";
import { generateTotpCode } from "@/domain/totp/totpCode";
import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { CLIPBOARD_EXPIRY_MS } from "@/services/clipboard";
import { ignoreError } from "@/stores/store";

import { usePicker } from "./pickerContext";

/** Returns a function that fills `entry` and copies its two-factor code. It first adds `linkUrl` to the entry, if given. */
export function useFillLogin(): (entry: Entry, linkUrl?: string) => void {
  const { clipboard } = useServices();
  const { vault } = useStores();
  const { completeFill } = usePicker();

  const [fillLogin] = useAsyncAction(async (entry: Entry, linkUrl?: string) => {
    if (linkUrl) await vault.updateItems([entry.id], { urls: [...entry.urls, linkUrl] });
    const totpCode = generateTotpCode(entry, Date.now());
    // A clipboard failure must not block the login; the code is still in the app.
    if (totpCode) await clipboard.copySecret(totpCode, CLIPBOARD_EXPIRY_MS).catch(ignoreError);
    await completeFill(entry);
  });
  return fillLogin;
}
