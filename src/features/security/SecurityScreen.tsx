import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { Finding } from "@/domain/audit/auditReport";
import type { Entry } from "@/domain/entries/entry";
import { listStillBilledSubscriptions } from "@/domain/subscriptions/links";
import { useStores } from "@/hooks/appContext";
import { useItem } from "@/hooks/useItem";
import { useToday } from "@/hooks/useToday";
import { Banner } from "@/ui/Banner";
import { ListScreenLayout } from "@/ui/ListScreenLayout";

import { AuditListRow } from "./AuditListRow";
import { listAuditRows } from "./auditRows";
import { AuditProgress, AuditSummary } from "./AuditSummary";
import { FixPasswordSheet } from "./FixPasswordSheet";
import { SecurityTools } from "./SecurityTools";

function useBilledEntryIds(): Set<string | null> {
  const subscriptions = useStore(useStores().vault, (state) => state.subscriptions);
  const today = useToday();
  return useMemo(() => {
    const linkedEntryIds = subscriptions.flatMap((subscription) => subscription.linkedEntryId ?? []);
    const billedSubscriptions = listStillBilledSubscriptions(subscriptions, linkedEntryIds, today);
    return new Set(billedSubscriptions.map((subscription) => subscription.linkedEntryId));
  }, [subscriptions, today]);
}

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const report = useStore(useStores().audit, (state) => state.report);
  const billedEntryIds = useBilledEntryIds();
  const [selectedFinding, setSelectedFinding] = useState<Finding | null>(null);
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);
  const selectedEntry = useItem<Entry>(selectedEntryId);
  const rows = useMemo(
    () => (report ? listAuditRows(report, selectedFinding, billedEntryIds) : []),
    [report, selectedFinding, billedEntryIds],
  );
  const hasBilledRow = rows.some((row) => row.type === "entry" && row.isBilled);

  function formatSubtitle(): string | undefined {
    if (!report?.auditedCount) return undefined;
    if (report.flaggedCount > 0) return t("security.summary.flagged", { count: report.flaggedCount });
    return t("security.summary.audited", { count: report.auditedCount });
  }

  return (
    <>
      <ListScreenLayout
        title={t("common.tabs.security")}
        subtitle={formatSubtitle()}
        actions={<SecurityTools />}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <AuditListRow row={item} onSelectEntry={setSelectedEntryId} />}
        listHeader={
          <>
            <AuditProgress />
            {report && (
              <AuditSummary report={report} selectedFinding={selectedFinding} onSelect={setSelectedFinding} />
            )}
          </>
        }
        listFooter={hasBilledRow && <Banner message={t("security.billedFirst")} />}
      />
      {selectedEntry && <FixPasswordSheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />}
    </>
  );
}
