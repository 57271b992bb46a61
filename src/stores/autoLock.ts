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

export function createAutoLock(session: SessionStore, { appLifecycle, getUptimeMs }: Services): AutoLock {
  let openDialogCount = 0;
  // Null in the foreground. In uptime, because whoever holds the phone can set the wall clock back.
  let deadlineMs: number | null = null;
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  let isLockedByUser = false;

  function lockIfExpired(): void {
    if (deadlineMs !== null && getUptimeMs() >= deadlineMs) session.lockVault();
  }

  function getTimeoutMs(): number {
    return Math.max(
      session.getState().autoLockSec * 1000,
      openDialogCount > 0 ? SYSTEM_DIALOG_TIMEOUT_MS : 0,
    );
  }

  /** The timer fires only if the system keeps JavaScript running; the check on return covers the rest. */
  function updateLockTimer(): void {
    clearTimeout(lockTimer);
    if (deadlineMs === null || session.getState().status !== "unlocked") return;
    lockTimer = setTimeout(session.lockVault, Math.max(deadlineMs - getUptimeMs(), 0));
  }

  session.subscribe((state, previousState) => {
    if (state.status === previousState.status) return;
    isLockedByUser = previousState.status === "unlocked" && deadlineMs === null;
    updateLockTimer();
    // An unlock can complete after the app has left the foreground. The other listeners see it first.
    if (state.status === "unlocked") queueMicrotask(lockIfExpired);
  });

  appLifecycle.subscribe((visibility) => {
    if (visibility === "background") {
      isLockedByUser = false;
      deadlineMs ??= getUptimeMs() + getTimeoutMs();
    }
    lockIfExpired();
    if (visibility === "active") deadlineMs = null;
    updateLockTimer();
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
