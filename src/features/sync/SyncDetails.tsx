import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDateFormat, useFormatLocale } from "@/hooks/useDateFormat";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { SwitchRow } from "@/ui/SwitchRow";

import { useSyncAction } from "./useSyncAction";

export function SyncDetails(): ReactNode {
  const { t } = useTranslation();
  const { recovery, sync } = useStores();
  const navigation = useAppNavigation();
  const locale = useFormatLocale();
  const { formatDateTime } = useDateFormat();
  const { isEnabled, lastSyncAt, pendingChangeCount } = useStore(sync);
  const hasRecoveryKey = useStore(recovery, (state) => state.hasRecoveryKey);
  const [setSyncEnabled] = useSyncAction(sync.setSyncEnabled);

  return (
    <Card>
      <SwitchRow title={t("sync.details.enabled")} value={isEnabled} onChange={setSyncEnabled} />
      <ListRow
        title={t("sync.details.lastSync")}
        value={lastSyncAt === null ? t("sync.details.never") : formatDateTime(lastSyncAt)}
      />
      <ListRow
        title={t("sync.details.changesWaiting")}
        value={
          pendingChangeCount === 0 ? t("sync.details.noChanges") : pendingChangeCount.toLocaleString(locale)
        }
      />
      <ListRow
        hasChevron
        title={t("recovery.title")}
        value={
          hasRecoveryKey ? (
            t("sync.details.hasKey")
          ) : (
            <Badge tone="warning" label={t("sync.details.hasNoKey")} />
          )
        }
        onPress={() => navigation.navigate("RecoveryKey")}
      />
    </Card>
  );
}
