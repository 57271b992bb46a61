import { useTranslation } from "react-i18next";

import { exportEntriesCsv } from "@/domain/export/entryCsv";
import { exportSubscriptionsCsv } from "@/domain/export/subscriptionCsv";
import { getLocalDate } from "@/domain/subscriptions/calendarDate";
import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useToast } from "@/ui/toast";

/** Each kind has its own file, since another password manager would read subscriptions as logins. */
export const EXPORT_KINDS = ["entries", "subscriptions"] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export function useCsvExport(): [exportCsv: (kind: ExportKind) => void, isExporting: boolean] {
  const { t } = useTranslation();
  const { files } = useServices();
  const { autoLock, vault } = useStores();
  const { showToast } = useToast();

  async function exportCsv(kind: ExportKind): Promise<void> {
    const { entries, subscriptions, categories } = vault.getState();
    const name = `keydue-${kind}-${getLocalDate(Date.now())}.csv`;
    const bytes =
      kind === "entries"
        ? exportEntriesCsv(entries, categories)
        : exportSubscriptionsCsv(subscriptions, categories, entries);
    const result = await autoLock.runWithSystemDialog(() =>
      files.savePlaintextFile({ name, mimeType: "text/csv", bytes }),
    );
    if (result === "saved") showToast(t("export.saved", { fileName: name }));
  }

  return useAsyncAction(exportCsv, () => showToast(t("export.failed")));
}
