import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { RecoveryKeyField } from "@/components/RecoveryKeyField";
import { useStores } from "@/hooks/appContext";
import { useDraftState } from "@/hooks/useDraftState";
import type { ScreenProps } from "@/routes";
import { parseRecoveryKey } from "@/sync/recoveryKey";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Paragraph } from "@/ui/Paragraph";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { useToast } from "@/ui/toast";

import { useEnrollment } from "./useEnrollment";

export function RecoverFromCloudScreen({ navigation }: ScreenProps<"RecoverFromCloud">): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { showToast } = useToast();
  const [text, setText] = useDraftState("");
  const [isMistyped, setIsMistyped] = useState(false);
  const recoveryKey = parseRecoveryKey(text);
  const { startEnrollment, isEnrolling, failure, clearFailure, confirmationSheets } = useEnrollment(
    async (deviceName) => {
      if (!recoveryKey) throw new Error("recoveryKey is null: startEnrollment requires a valid key");
      await sync.restoreFromCloud(recoveryKey, deviceName);
      showToast(t("sync.restore.started"));
    },
  );

  function updateText(value: string): void {
    setText(value);
    setIsMistyped(false);
    clearFailure();
  }

  function submitKey(): void {
    if (recoveryKey) startEnrollment();
    else setIsMistyped(true);
  }

  return (
    <ScreenLayout
      title={t("sync.restore.title")}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {failure && <Banner tone="danger" message={t(`sync.failures.${failure}`)} />}
          <Button label={t("sync.restore.submit")} isLoading={isEnrolling} onPress={submitKey} />
        </>
      }
    >
      <Paragraph>{t("sync.restore.instructions")}</Paragraph>
      <RecoveryKeyField
        value={text}
        error={isMistyped ? "mistyped" : null}
        onChange={updateText}
        onSubmit={submitKey}
      />
      {confirmationSheets}
    </ScreenLayout>
  );
}
