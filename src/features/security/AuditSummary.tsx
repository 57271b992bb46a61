import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { type AuditReport, countFinding, type Finding } from "@/domain/audit/auditReport";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePlanLimitGuard } from "@/hooks/usePlanLimit";
import { Banner } from "@/ui/Banner";
import { PaddedCard } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { ProgressBar } from "@/ui/ProgressBar";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";

import { BreachCheckCard } from "./BreachCheckCard";
import { FindingTiles } from "./FindingTiles";

/** Subscribes by itself, so that progress does not render the list again. */
export function AuditProgress(): ReactNode {
  const { t } = useTranslation();
  const { audit } = useStores();
  const progress = useStore(audit, (state) => state.auditProgress);
  const hasReport = useStore(audit, (state) => state.report !== null);
  if (progress === null) return hasReport ? null : <Spinner />;
  return (
    <PaddedCard>
      <ProgressBar label={t("security.auditing")} progress={progress} />
      <Text variant="secondary">{t("security.auditingHint")}</Text>
    </PaddedCard>
  );
}

interface AuditSummaryProps {
  report: AuditReport;
  selectedFinding: Finding | null;
  onSelect: (finding: Finding | null) => void;
}

export function AuditSummary({ report, selectedFinding, onSelect }: AuditSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guardPlanLimit = usePlanLimitGuard("entry");
  const isScoring = useStore(useStores().audit, (state) => state.auditProgress !== null);

  if (report.auditedCount === 0) {
    // The report predates the passwords that are being scored.
    if (isScoring) return null;
    return (
      <EmptyState
        icon={ShieldCheckIcon}
        title={t("security.empty.title")}
        message={t("security.empty.message")}
        action={{
          label: t("security.empty.action"),
          onPress: () => guardPlanLimit(() => navigation.navigate("EntryEditor", { type: "login" })),
        }}
      />
    );
  }

  return (
    <>
      <FindingTiles report={report} selectedFinding={selectedFinding} onSelect={onSelect} />
      {(selectedFinding === null || selectedFinding === "breached") && <BreachCheckCard report={report} />}
      {selectedFinding === null && report.flaggedCount === 0 && (
        <Banner tone="success" message={t("security.noFindings")} />
      )}
      {selectedFinding !== null && countFinding(report, selectedFinding) === 0 && (
        <Banner tone="success" message={t(`security.findings.${selectedFinding}.none`)} />
      )}
    </>
  );
}
