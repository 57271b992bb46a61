import { yupResolver } from "@hookform/resolvers/yup";
import { lightFormat } from "date-fns/lightFormat";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { PasswordStrengthMeter } from "@/components/PasswordStrengthMeter";
import {
  type BackupPasswordError,
  backupPasswordSchema,
  type BackupPasswordValues,
} from "@/domain/backupPassword";
import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ScreenProps } from "@/routes";
import type { OutgoingFile } from "@/services/files";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { FormTextField } from "@/ui/FormTextField";
import { Paragraph } from "@/ui/Paragraph";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { useToast } from "@/ui/toast";

function createOutgoingFile(bytes: Uint8Array): OutgoingFile {
  return {
    name: `keydue-${lightFormat(Date.now(), "yyyy-MM-dd")}.keydue`,
    mimeType: "application/octet-stream",
    bytes,
  };
}

export function BackupScreen({ navigation }: ScreenProps<"Backup">): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { autoLock, backup } = useStores();
  const { formatDate } = useDateFormat();
  const { showToast } = useToast();
  const lastBackupAt = useStore(backup, (state) => state.lastBackupAt);
  const { control, handleSubmit } = useForm<BackupPasswordValues>({
    resolver: yupResolver(backupPasswordSchema),
    defaultValues: { password: "", repeatedPassword: "" },
  });
  const password = useWatch({ control, name: "password" });
  const [isConfirmingPin, setIsConfirmingPin] = useState(false);
  const [progress, setProgress] = useState(0);
  const [sharedFile, setSharedFile] = useState<OutgoingFile | null>(null);

  async function shareFile(file: OutgoingFile): Promise<void> {
    await autoLock.runWithSystemDialog(() => files.shareFile(file));
    setSharedFile(file);
  }

  const showFailure = (): void => showToast(t("backup.create.failed"));
  const [shareFileAgain] = useAsyncAction(shareFile, showFailure);
  const [createBackup, isCreating] = useAsyncAction(async () => {
    setProgress(0);
    await shareFile(createOutgoingFile(await backup.createBackup(password, setProgress)));
  }, showFailure);
  // The share sheet does not report a cancellation, so the user confirms that the file is saved.
  const [confirmSaved] = useAsyncAction(async () => {
    await backup.recordBackup();
    navigation.goBack();
  });

  const frameProps = {
    title: t("backup.create.title"),
    subtitle: lastBackupAt
      ? t("backup.create.lastBackup", { date: formatDate(lastBackupAt) })
      : t("backup.create.noBackup"),
    onBack: () => navigation.goBack(),
  };

  if (sharedFile) {
    return (
      <ScreenLayout title={frameProps.title} onBack={frameProps.onBack}>
        <EmptyState
          icon={CircleCheckIcon}
          tone="success"
          title={t("backup.create.doneTitle")}
          message={t("backup.create.doneMessage")}
          action={{ label: t("backup.create.confirmSaved"), onPress: confirmSaved }}
          secondaryAction={{
            label: t("backup.create.shareAgain"),
            onPress: () => shareFileAgain(sharedFile),
          }}
        />
      </ScreenLayout>
    );
  }

  const fieldProps = {
    control,
    isSecret: true,
    readOnly: isCreating,
    translateError: (errorCode: string) => t(`backup.create.errors.${errorCode as BackupPasswordError}`),
  };
  const footer = isCreating ? (
    <ProgressBar label={t("backup.create.progress")} progress={progress} />
  ) : (
    <Button label={t("backup.create.submit")} onPress={handleSubmit(() => setIsConfirmingPin(true))} />
  );
  return (
    <ScreenLayout {...frameProps} footer={footer}>
      <Paragraph>{t("backup.create.intro")}</Paragraph>
      <Section footnote={t("backup.create.passwordNote")}>
        <FormTextField {...fieldProps} name="password" label={t("backup.password")}>
          <PasswordStrengthMeter password={password} />
        </FormTextField>
        <FormTextField {...fieldProps} name="repeatedPassword" label={t("backup.create.repeatPassword")} />
      </Section>
      {isConfirmingPin && (
        <ConfirmPinSheet onConfirmed={createBackup} onClose={() => setIsConfirmingPin(false)} />
      )}
    </ScreenLayout>
  );
}
