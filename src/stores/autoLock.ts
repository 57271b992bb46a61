import type { Services } from "@/services";

import type { SessionStore } from "./sessionStore";

/** The longest that a system dialog can keep the vault open beyond the auto-lock setting. */
const SYSTEM_DIALOG_TIMEOUT_MS = 120_000;

export interface AutoLock {
  /**
   * Wrap a file picker, share sheet, store, permission or biometric dialog in this.
   * Android reports them as "background", which would otherwise lock at once under "Immediately".
   */
  runWithSystemDialog: <Result>(showDialog: () => Promise<Result>) => Promise<Result>;
  /** For a root that can render before the "active" event arrives. */
  lockIfExpired: () => void;
  /** True from "Lock now" until the app next goes to the background. */
  isLockedByUser: () => boolean;
}

interface BackgroundPeriod {
  /** In uptime, because whoever holds the phone can set the wall clock back. */
  deadlineMs: number;
  timer: ReturnType<typeof setTimeout>;
}

export function createAutoLock(session: SessionStore, { appLifecycle, getUptimeMs }: Services): AutoLock {
  let openDialogCount = 0;
  let backgroundPeriod: BackgroundPeriod | null = null;
  let isLockedByUser = false;

  function lockIfExpired(): void {
    if (backgroundPeriod && getUptimeMs() >= backgroundPeriod.deadlineMs) session.lockVault();
  }

  function startBackgroundPeriod(): BackgroundPeriod {
    const timeoutMs = Math.max(
      session.getState().autoLockSec * 1000,
      openDialogCount > 0 ? SYSTEM_DIALOG_TIMEOUT_MS : 0,
    );
    // The timer fires only if the system keeps JavaScript running; the check on return covers the rest.
    const timer = setTimeout(session.lockVault, timeoutMs);
    return { deadlineMs: getUptimeMs() + timeoutMs, timer };
  }

  session.subscribe((state, previousState) => {
    if (state.status === previousState.status) return;
    isLockedByUser = previousState.status === "unlocked" && !backgroundPeriod;
    // An unlock can complete after the app has left the foreground. The other listeners see it first.
    if (state.status === "unlocked") queueMicrotask(lockIfExpired);
  });

  appLifecycle.subscribe((visibility) => {
    if (visibility === "background") {
      isLockedByUser = false;
      backgroundPeriod ??= startBackgroundPeriod();
    }
    lockIfExpired();
    if (visibility === "active") {
      clearTimeout(backgroundPeriod?.timer);
      backgroundPeriod = null;
    }
  });

  return {
    async runWithSystemDialog(showDialog) {
      openDialogCount += 1;
      try {
        return await showDialog();
      } finally {
        openDialogCount -= 1;
      }
    },
    lockIfExpired,
    isLockedByUser: () => isLockedByUser,
  };
}
