import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewPinForm } from "@/components/NewPinForm";
import { RecoveryKeyField } from "@/components/RecoveryKeyField";
import { useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";
import { Button } from "@/ui/Button";
import { Paragraph } from "@/ui/Paragraph";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { useToast } from "@/ui/toast";

import { useRecoveryKeyCheck } from "./useRecoveryKeyCheck";

export function ResetPinScreen({ navigation }: ScreenProps<"ResetPinWithRecoveryKey">): ReactNode {
  const { t } = useTranslation();
  const { recovery } = useStores();
  const { showToast } = useToast();
  const [recoveryKey, setRecoveryKey] = useState<Uint8Array | null>(null);
  const { fieldProps, checkKey, isChecking } = useRecoveryKeyCheck(setRecoveryKey);

  if (recoveryKey) {
    return (
      <ScreenLayout title={t("recovery.reset.newPinTitle")} onBack={() => navigation.goBack()}>
        <NewPinForm
          onSubmit={async (pin) => {
            await recovery.resetPin(recoveryKey, pin);
            showToast(t("recovery.reset.done"));
          }}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t("recovery.reset.title")}
      onBack={() => navigation.goBack()}
      footer={<Button label={t("common.continue")} isLoading={isChecking} onPress={checkKey} />}
    >
      <Paragraph>{t("recovery.reset.instructions")}</Paragraph>
      <RecoveryKeyField {...fieldProps} />
    </ScreenLayout>
  );
}
