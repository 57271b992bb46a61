import { useCallback, useEffect, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { ignoreError } from "@/stores/store";

import { useServices, useStores } from "./appContext";

const POLL_INTERVAL_MS = 250;

/** The seconds until the next PIN attempt is allowed, or 0. */
export function useLockoutSeconds(): number {
  const { appLifecycle } = useServices();
  const { session } = useStores();
  const lockoutUntil = useStore(session, (state) => state.lockoutUntil);

  useEffect(
    () =>
      appLifecycle.subscribe((visibility) => {
        if (visibility === "active") session.reloadLockout().catch(ignoreError);
      }),
    [appLifecycle, session],
  );

  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = lockoutUntil === null ? undefined : setInterval(onTick, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [lockoutUntil],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil(((lockoutUntil ?? 0) - Date.now()) / 1000)),
  );
}
