import FileLockIcon from "lucide-react-native/icons/file-lock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices, useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { Backup } from "@/storage/backup";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Paragraph } from "@/ui/Paragraph";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { TextField } from "@/ui/TextField";
import { IconTile } from "@/ui/Tile";

const MAX_FILE_SIZE_MB = 500;

export function OpenBackupForm({ onOpened }: { onOpened: (backup: Backup) => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const { autoLock, backup } = useStores();
  const [file, setFile] = useState<{ name: string; bytes: Uint8Array } | null>(null);
  const [password, setPassword] = useState("");
  const [progress, setProgress] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const [pickFile] = useAsyncAction(
    async () => {
      const result = await autoLock.runWithSystemDialog(() => files.pickFile(MAX_FILE_SIZE_MB * 1_000_000));
      if (result.status === "picked") setFile(result);
      setErrorMessage(
        result.status === "tooLarge" ? t("backup.restore.tooLarge", { size: MAX_FILE_SIZE_MB }) : null,
      );
    },
    () => setErrorMessage(t("backup.restore.cantRead")),
  );

  const [openBackup, isOpening] = useAsyncAction(
    async () => {
      setErrorMessage(null);
      if (file) onOpened(await backup.openBackup(file.bytes, password, setProgress));
    },
    () => setErrorMessage(t("backup.restore.cantOpen")),
  );

  const footer = isOpening ? (
    <ProgressBar label={t("backup.restore.opening")} progress={progress} />
  ) : (
    <Button label={t("backup.restore.open")} isDisabled={!file || password === ""} onPress={openBackup} />
  );
  return (
    <ScreenLayout title={t("backup.restore.title")} onBack={() => navigation.goBack()} footer={footer}>
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <Paragraph>{t("backup.restore.intro")}</Paragraph>
      )}
      <Card>
        <ListRow
          title={file?.name ?? t("backup.restore.chooseFile")}
          subtitle={file ? t("backup.restore.changeFile") : undefined}
          leading={<IconTile icon={FileLockIcon} />}
          hasChevron
          onPress={pickFile}
        />
        <TextField
          isSecret
          label={t("backup.password")}
          value={password}
          onChangeText={setPassword}
          returnKeyType="go"
          onSubmitEditing={() => openBackup()}
        />
      </Card>
    </ScreenLayout>
  );
}
