import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { type Backup, previewMerge } from "@/storage/backup";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";

const WARNING_NAMES = ["duplicated", "stillTrashed"] as const;

export function MergeSummary({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const { entries, subscriptions, categories, trashedItems } = useStore(useStores().vault);
  const counts = useMemo(
    () => previewMerge(backup, [...entries, ...subscriptions, ...categories, ...trashedItems]),
    [backup, entries, subscriptions, categories, trashedItems],
  );
  return (
    <Card>
      <ListRow title={t("backup.restore.effects.added")} value={counts.added.toLocaleString(locale)} />
      {WARNING_NAMES.filter((name) => counts[name] > 0).map((name) => (
        <ListRow
          key={name}
          title={t(`backup.restore.effects.${name}`)}
          titleColor="warning"
          value={counts[name].toLocaleString(locale)}
        />
      ))}
    </Card>
  );
}
