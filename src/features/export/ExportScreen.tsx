import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { UnlockPanel } from "@/components/UnlockPanel";
import { countFormulaCredentials } from "@/domain/export/entryCsv";
import { useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FieldRow } from "@/ui/FieldRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { SegmentedControl } from "@/ui/SegmentedControl";

import { EXPORT_KINDS, type ExportKind, useCsvExport } from "./useCsvExport";

export function ExportScreen({ navigation }: ScreenProps<"Export">): ReactNode {
  const { t } = useTranslation();
  const { entitlement, vault } = useStores();
  const isPremium = useStore(entitlement, (state) => state.tier === "premium");
  const [kind, setKind] = useState<ExportKind>("entries");
  const [isConfirming, setIsConfirming] = useState(false);
  const [exportCsv, isExporting] = useCsvExport();
  const itemCount = useStore(vault, (state) => state[kind].length);
  const entries = useStore(vault, (state) => state.entries);
  const formulaCount = useMemo(() => countFormulaCredentials(entries), [entries]);

  function confirmExport(): void {
    setIsConfirming(false);
    exportCsv(kind);
  }

  // Not a sheet: iOS cannot present the share sheet while a modal is being dismissed.
  if (isConfirming && isPremium) {
    return (
      <ScreenLayout title={t("lock.confirmTitle")} onBack={() => setIsConfirming(false)}>
        <UnlockPanel onConfirmed={confirmExport} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t("export.title")}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={t(`export.${kind}.action`)}
          isDisabled={!isPremium || itemCount === 0}
          isLoading={isExporting}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {isPremium ? (
        <Banner tone="warning" message={t("export.warning")} />
      ) : (
        <Banner
          tone="accent"
          message={t("export.needsPremium")}
          action={{
            label: t("export.upgrade"),
            onPress: () => navigation.navigate("Premium", { reason: "export" }),
          }}
        />
      )}
      <SegmentedControl
        label={t("export.contents")}
        options={EXPORT_KINDS.map((value) => ({ value, label: t(`export.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      {isPremium && kind === "entries" && formulaCount > 0 && (
        <Banner tone="warning" message={t("export.formulaWarning", { count: formulaCount })} />
      )}
      <Card>
        <FieldRow
          label={t("export.contents")}
          value={t(`export.${kind}.count`, { count: itemCount })}
          hint={t(`export.${kind}.contentsHint`)}
        />
        <FieldRow label={t("export.format")} value="CSV" hint={t(`export.${kind}.formatHint`)} />
        <FieldRow
          label={t("export.destination")}
          value={t("export.destinationValue")}
          hint={t("export.destinationHint")}
        />
      </Card>
    </ScreenLayout>
  );
}
