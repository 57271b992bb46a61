import CheckIcon from "lucide-react-native/icons/check";
import CloudDownloadIcon from "lucide-react-native/icons/cloud-download";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import LockOpenIcon from "lucide-react-native/icons/lock-open";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { StatusCard } from "@/components/StatusCard";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDraftState } from "@/hooks/useDraftState";
import type { ScreenProps } from "@/routes";
import { Button } from "@/ui/Button";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { ListRow } from "@/ui/ListRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

import { CheckRecoveryKeySheet } from "./CheckRecoveryKeySheet";
import { RecoveryKeyDisplay } from "./RecoveryKeyDisplay";
import { RecoveryKeyWarning } from "./RecoveryKeyWarning";

export function RecoveryKeyScreen({ navigation }: ScreenProps<"RecoveryKey">): ReactNode {
  const { t } = useTranslation();
  const { recovery } = useStores();
  const { formatDateTime } = useDateFormat();
  const createdAt = useStore(recovery, (state) => state.createdAt);
  const [keyText, setKeyText] = useDraftState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<"replace" | "pin" | "check" | null>(null);
  const [createKey, isCreating] = useAsyncAction(async () => setKeyText(await recovery.createRecoveryKey()));
  const [confirmKeySaved, isConfirming] = useAsyncAction(async () => {
    await recovery.dismissPrompt();
    setKeyText(null);
  });
  const closeSheet = (): void => setOpenSheet(null);

  if (keyText) {
    return (
      <ScreenLayout
        title={t("recovery.display.title")}
        onBack={() => navigation.goBack()}
        footer={
          <Button label={t("recovery.display.confirm")} isLoading={isConfirming} onPress={confirmKeySaved} />
        }
      >
        <RecoveryKeyDisplay keyText={keyText} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={t("recovery.title")} onBack={() => navigation.goBack()}>
      {!isCreating && <RecoveryKeyWarning />}
      {createdAt === null ? (
        <StatusCard
          icon={KeyRoundIcon}
          tone="warning"
          title={t("recovery.missing.title")}
          message={t("recovery.missing.message")}
        >
          <Button
            label={t("recovery.missing.action")}
            isLoading={isCreating}
            onPress={() => setOpenSheet("pin")}
          />
        </StatusCard>
      ) : (
        <StatusCard
          icon={CheckIcon}
          tone="success"
          title={t("recovery.existing.title")}
          message={t("recovery.existing.message", { date: formatDateTime(createdAt) })}
        >
          <Button
            variant="secondary"
            label={t("recovery.check.title")}
            onPress={() => setOpenSheet("check")}
          />
          <Button
            variant="secondary"
            label={t("recovery.replace.action")}
            isLoading={isCreating}
            onPress={() => setOpenSheet("replace")}
          />
        </StatusCard>
      )}
      <Section label={t("recovery.uses.title")} footnote={t("recovery.uses.footnote")}>
        <ListRow
          leading={<IconTile icon={LockOpenIcon} />}
          title={t("recovery.uses.resetTitle")}
          subtitle={t("recovery.uses.resetMessage")}
        />
        <ListRow
          leading={<IconTile icon={CloudDownloadIcon} />}
          title={t("recovery.uses.restoreTitle")}
          subtitle={t("recovery.uses.restoreMessage")}
        />
      </Section>
      {openSheet === "replace" && (
        <ConfirmationSheet
          title={t("recovery.replace.title")}
          message={t("recovery.replace.message")}
          confirmLabel={t("recovery.replace.confirm")}
          onConfirm={() => setOpenSheet("pin")}
          onClose={closeSheet}
        />
      )}
      {openSheet === "pin" && <ConfirmPinSheet onConfirmed={createKey} onClose={closeSheet} />}
      {openSheet === "check" && <CheckRecoveryKeySheet onAccepted={confirmKeySaved} onClose={closeSheet} />}
    </ScreenLayout>
  );
}
