import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { isBackupReminderDue } from "@/domain/backupReminder";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Banner } from "@/ui/Banner";

/** Renders `children` when no reminder is due. */
export function BackupReminder({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { backup, sync, vault } = useStores();
  const { loadedAt, ...backupTimes } = useStore(backup);
  // While sync is paused, the last run may have been a download only.
  const lastSyncAt = useStore(sync, (state) =>
    state.isPaused && state.pendingChangeCount > 0 ? null : state.lastSyncAt,
  );
  const { entries, subscriptions } = useStore(vault);
  const [dismissReminder] = useAsyncAction(backup.dismissReminder);

  const isDue =
    loadedAt !== null &&
    [entries, subscriptions].some((items) =>
      isBackupReminderDue(items, { ...backupTimes, lastSyncAt }, loadedAt),
    );
  if (!isDue) return children;
  return (
    <Banner
      tone="warning"
      message={t("backup.reminder.message")}
      action={{ label: t("backup.reminder.action"), onPress: () => navigation.navigate("Backup") }}
      onDismiss={dismissReminder}
    />
  );
}
