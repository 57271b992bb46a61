import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecoveryKeyField } from "@/components/RecoveryKeyField";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { useToast } from "@/ui/toast";

import { useRecoveryKeyCheck } from "./useRecoveryKeyCheck";

export function CheckRecoveryKeySheet({
  onAccepted,
  onClose,
}: {
  onAccepted: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { fieldProps, checkKey, isChecking } = useRecoveryKeyCheck(() => {
    onClose();
    onAccepted();
    showToast(t("recovery.check.accepted"));
  });

  return (
    <Sheet
      title={t("recovery.check.title")}
      onClose={onClose}
      footer={<Button label={t("recovery.check.submit")} isLoading={isChecking} onPress={checkKey} />}
    >
      <RecoveryKeyField {...fieldProps} />
    </Sheet>
  );
}
