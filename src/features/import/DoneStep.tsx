import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isMalformedRow } from "@/domain/import/importResult";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useRemainingCapacity } from "@/hooks/usePlanLimit";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { useToast } from "@/ui/toast";

import { OverLimitBanner } from "./OverLimitBanner";
import { PreviewCounts } from "./PreviewCounts";
import { undoImport } from "./undoImport";
import type { ImportOutcome } from "./useImportFlow";

interface DoneStepProps {
  outcome: ImportOutcome;
  onImportRest: () => void;
  onUndone: () => void;
  onDone: () => void;
}

export function DoneStep({ outcome, onImportRest, onUndone, onDone }: DoneStepProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useStores();
  const { showToast } = useToast();
  const { preview, importedCount, importedIds } = outcome;
  const { kind } = preview;
  const hasCapacity = useRemainingCapacity(kind) > 0;
  const overLimitCount = preview.newRows.length - importedCount;
  const isFileStillNeeded = overLimitCount > 0 || preview.skippedRows.some(isMalformedRow);

  const [runUndo, isUndoing] = useAsyncAction(async () => {
    const keptCount = await undoImport(session.getVault(), importedIds);
    showToast(
      keptCount > 0 ? t(`import.${kind}.partlyUndone`, { count: keptCount }) : t("import.done.undone"),
    );
    onUndone();
  });

  return (
    <ScreenLayout
      title={t(`import.${kind}.added`, { count: importedCount })}
      footer={
        <>
          <Button label={t("common.done")} isDisabled={isUndoing} onPress={onDone} />
          <Button label={t("import.done.undo")} variant="text" isLoading={isUndoing} onPress={runUndo} />
        </>
      }
    >
      <PreviewCounts preview={preview} addedCount={importedCount} addedTitle={t("import.counts.added")} />
      {overLimitCount > 0 && !hasCapacity && <OverLimitBanner kind={kind} count={overLimitCount} />}
      {overLimitCount > 0 && hasCapacity && (
        <Banner
          tone="success"
          message={t("import.done.hasRoom")}
          action={{ label: t("import.done.importRest"), onPress: onImportRest }}
        />
      )}
      {isFileStillNeeded && <Banner tone="warning" message={t("import.done.keepFile")} />}
      {!isFileStillNeeded && <Banner tone="warning" message={t(`import.${kind}.deleteFile`)} />}
    </ScreenLayout>
  );
}
