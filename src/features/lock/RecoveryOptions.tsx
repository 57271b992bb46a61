import EraserIcon from "lucide-react-native/icons/eraser";
import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { EraseVaultSheet } from "@/components/EraseVaultSheet";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useBiometricMethod } from "@/hooks/useBiometricMethod";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { useToast } from "@/ui/toast";

/** The ways to open or replace a vault without its PIN, least destructive first. */
export function RecoveryOptions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { autoLock, recovery, routeRequests, session } = useStores();
  const { showToast } = useToast();
  // `biometricEnabled` is lost together with the PIN slot, while the biometric item can still exist.
  const canTryBiometrics = useStore(
    session,
    (state) => state.biometricEnabled || state.status === "keysUnavailable",
  );
  const hasRecoveryKey = useStore(recovery, (state) => state.hasRecoveryKey);
  const biometricMethod = useBiometricMethod();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  const [resetPinWithBiometrics] = useAsyncAction(
    async () => {
      const result = await autoLock.runWithSystemDialog(() =>
        session.submitBiometrics(t("lock.unlockPrompt")),
      );
      if (result === "accepted") routeRequests.requestRoute({ name: "ChangePin" });
      else if (result !== "cancelled") showToast(t("lock.forgot.biometricsUnavailable"));
    },
    () => showToast(t("lock.checkFailed")),
  );

  return (
    <>
      <Card>
        {canTryBiometrics && biometricMethod && (
          <ListRow
            hasChevron
            leading={<RowIcon icon={biometricMethod.icon} />}
            title={biometricMethod.label}
            subtitle={t("lock.forgot.biometricsHint")}
            onPress={resetPinWithBiometrics}
          />
        )}
        <ListRow
          hasChevron={hasRecoveryKey}
          leading={<RowIcon icon={LifeBuoyIcon} />}
          title={t(hasRecoveryKey ? "lock.forgot.recoveryKey" : "lock.forgot.noRecoveryKey")}
          subtitle={t(hasRecoveryKey ? "lock.forgot.recoveryKeyHint" : "lock.forgot.noRecoveryKeyHint")}
          onPress={hasRecoveryKey ? () => navigation.navigate("ResetPinWithRecoveryKey") : undefined}
        />
      </Card>
      <Card>
        <ListRow
          leading={<RowIcon icon={EraserIcon} tone="danger" />}
          title={t("lock.forgot.erase")}
          titleColor="danger"
          subtitle={t("lock.forgot.eraseHint")}
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </Card>
      {isEraseSheetOpen && <EraseVaultSheet onClose={() => setIsEraseSheetOpen(false)} />}
    </>
  );
}
