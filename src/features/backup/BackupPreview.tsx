import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat, useFormatLocale } from "@/hooks/useDateFormat";
import { type Backup, countBackupContents, type RestoreMode } from "@/storage/backup";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { ListRow } from "@/ui/ListRow";
import { Paragraph } from "@/ui/Paragraph";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { useToast } from "@/ui/toast";

import { MergeSummary } from "./MergeSummary";

const COUNT_NAMES = ["entries", "subscriptions", "trashedItems", "earlierVersions"] as const;
const RESTORE_MODES: RestoreMode[] = ["merge", "replace"];

export function BackupPreview({ openedBackup }: { openedBackup: Backup }): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const { backup, vault } = useStores();
  const { showToast } = useToast();
  const locale = useFormatLocale();
  const { formatDateTime } = useDateFormat();
  const counts = useMemo(() => countBackupContents(openedBackup), [openedBackup]);
  const isVaultEmpty = useStore(
    vault,
    (state) => state.entries.length + state.subscriptions.length + state.trashedItems.length === 0,
  );
  const [mode, setMode] = useState<RestoreMode>("merge");
  const [isConfirming, setIsConfirming] = useState(false);
  const [progress, setProgress] = useState(0);

  const [restoreBackup, isRestoring] = useAsyncAction(async () => {
    await backup.restoreBackup(openedBackup, mode, setProgress);
    navigation.popTo("Tabs", { screen: "Vault" });
    // Not `t`, which is bound to the language from before the backup's settings were applied.
    showToast(i18n.t("backup.restore.done"));
  });

  const footer = isRestoring ? (
    <ProgressBar label={t("backup.restore.progress")} progress={progress} />
  ) : (
    <Button
      label={t("backup.restore.submit")}
      onPress={mode === "replace" ? () => setIsConfirming(true) : restoreBackup}
    />
  );
  return (
    <ScreenLayout
      title={t("backup.restore.title")}
      subtitle={t("backup.restore.contents", { date: formatDateTime(openedBackup.createdAt) })}
      onBack={() => navigation.goBack()}
      footer={footer}
    >
      <Card>
        {COUNT_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`backup.restore.${name}`)}
            value={counts[name].toLocaleString(locale)}
          />
        ))}
      </Card>
      {!isVaultEmpty && (
        <>
          <SegmentedControl
            label={t("backup.restore.mode")}
            options={RESTORE_MODES.map((value) => ({ value, label: t(`backup.restore.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
          <Paragraph>{t(`backup.restore.${mode}Note`)}</Paragraph>
          {mode === "merge" && !isRestoring && <MergeSummary backup={openedBackup} />}
        </>
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t("backup.restore.confirmReplace")}
          message={t("backup.restore.replaceNote")}
          confirmLabel={t("backup.restore.replace")}
          onConfirm={restoreBackup}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScreenLayout>
  );
}
