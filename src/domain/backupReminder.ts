import { millisecondsInDay } from "date-fns/constants";

import type { ItemBase } from "./itemBase";

const REMINDER_INTERVAL_MS = 30 * millisecondsInDay;

interface ReminderTimes {
  lastBackupAt: number | null;
  lastSyncAt: number | null;
  reminderDismissedAt: number | null;
}

/** True when a change has gone 30 days without a backup or sync. Dismissing the reminder postpones it as long. */
export function isBackupReminderDue(items: ItemBase[], times: ReminderTimes, now: number): boolean {
  const cutoffTime = now - REMINDER_INTERVAL_MS;
  if ((times.reminderDismissedAt ?? 0) > cutoffTime) return false;
  const lastCopiedAt = Math.max(times.lastBackupAt ?? 0, times.lastSyncAt ?? 0);
  return (
    lastCopiedAt < cutoffTime &&
    items.some((item) => item.updatedAt > lastCopiedAt && item.updatedAt <= cutoffTime)
  );
}
