import { useTranslation } from "react-i18next";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { type FailureReason, getFailureReason } from "@/sync/syncError";
import { useToast } from "@/ui/toast";

/** `useAsyncAction` that opens Premium when the action needs it. Other failures show a toast, or call `onFailure`. */
export function useSyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  onFailure?: (reason: FailureReason) => void,
): ReturnType<typeof useAsyncAction<Arguments>> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useAppNavigation();
  return useAsyncAction(action, (error) => {
    const reason = getFailureReason(error);
    if (reason === "premiumRequired") navigation.navigate("Premium", { reason: "sync" });
    else if (onFailure) onFailure(reason);
    else showToast(t(`sync.failures.${reason}`));
  });
}
