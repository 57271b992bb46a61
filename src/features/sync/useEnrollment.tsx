import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { FailureReason } from "@/sync/syncError";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";

import { getDefaultDeviceName } from "./defaultDeviceName";
import { useSyncAction } from "./useSyncAction";

interface Enrollment {
  /** Asks for a confirmation and the PIN first when this phone has items or a recovery key of its own. */
  startEnrollment: () => void;
  isEnrolling: boolean;
  failure: FailureReason | null;
  clearFailure: () => void;
  confirmationSheets: ReactNode;
}

/** What joining by pairing code and by recovery key share. Success leads to the Sync screen. */
export function useEnrollment(enroll: (deviceName: string) => Promise<void>): Enrollment {
  const { t } = useTranslation();
  const { recovery, vault } = useStores();
  const navigation = useAppNavigation();
  const [failure, setFailure] = useState<FailureReason | null>(null);
  const [warning, setWarning] = useState<"items" | "itemsAndKey" | null>(null);
  const [isConfirmingPin, setIsConfirmingPin] = useState(false);

  const [runEnrollment, isEnrolling] = useSyncAction(async () => {
    setFailure(null);
    await enroll(getDefaultDeviceName(t));
    if (navigation.isFocused()) navigation.popTo("Sync");
  }, setFailure);

  function startEnrollment(): void {
    const { entries, subscriptions, trashedItems } = vault.getState();
    Keyboard.dismiss();
    if (recovery.getState().hasRecoveryKey) setWarning("itemsAndKey");
    else if (entries.length + subscriptions.length + trashedItems.length > 0) setWarning("items");
    else runEnrollment();
  }

  const confirmationSheets = (
    <>
      {warning && (
        <ConfirmationSheet
          isDestructive={false}
          title={t("sync.merge.title")}
          message={t(`sync.merge.${warning}`)}
          confirmLabel={t("sync.merge.confirm")}
          onConfirm={() => setIsConfirmingPin(true)}
          onClose={() => setWarning(null)}
        />
      )}
      {/* Joining sends every item to the other vault, so it is guarded like an export. */}
      {isConfirmingPin && (
        <ConfirmPinSheet onConfirmed={runEnrollment} onClose={() => setIsConfirmingPin(false)} />
      )}
    </>
  );

  return { startEnrollment, isEnrolling, failure, clearFailure: () => setFailure(null), confirmationSheets };
}
