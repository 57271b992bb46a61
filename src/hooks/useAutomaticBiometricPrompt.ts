import { useEffect, useEffectEvent, useRef } from "react";

import type { AppVisibility } from "@/services/appLifecycle";

import { useServices, useStores } from "./appContext";

/** Calls `showPrompt` once the app is active, and again after each return from the background. */
export function useAutomaticBiometricPrompt(showPrompt: () => void, isPromptOpen: boolean): void {
  const { appLifecycle } = useServices();
  const { autoLock, session } = useStores();
  // Right after "Lock now", a face prompt would unlock the vault again without a tap.
  const isPromptPendingRef = useRef(!autoLock.isLockedByUser());

  const handleVisibility = useEffectEvent((visibility: AppVisibility) => {
    // Android reports the prompt itself as "background", which must not reopen a cancelled prompt.
    if (visibility === "background" && !isPromptOpen) isPromptPendingRef.current = true;
    if (visibility !== "active" || !isPromptPendingRef.current) return;
    isPromptPendingRef.current = false;
    if (session.getState().biometricEnabled) showPrompt();
  });

  useEffect(() => {
    handleVisibility(appLifecycle.getVisibility());
    return appLifecycle.subscribe((visibility) => handleVisibility(visibility));
  }, [appLifecycle]);
}
