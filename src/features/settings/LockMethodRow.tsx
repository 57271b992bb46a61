import LockKeyholeIcon from "lucide-react-native/icons/lock-keyhole";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useBiometricMethod } from "@/hooks/useBiometricMethod";
import { Banner } from "@/ui/Banner";
import type { Option } from "@/ui/OptionSheet";
import { RowIcon } from "@/ui/RowIcon";
import { SelectRow } from "@/ui/SelectRow";
import { useToast } from "@/ui/toast";

export function LockMethodRow(): ReactNode {
  const { t } = useTranslation();
  const { autoLock, session } = useStores();
  const { showToast } = useToast();
  const biometricEnabled = useStore(session, (state) => state.biometricEnabled);
  const biometricMethod = useBiometricMethod();
  const [isConfirmingPin, setIsConfirmingPin] = useState(false);
  const [disableBiometrics] = useAsyncAction(session.disableBiometrics);
  const [enableBiometrics] = useAsyncAction(
    () => autoLock.runWithSystemDialog(() => session.enableBiometrics(t("lock.confirmTitle"))),
    () => showToast(t("settings.lockMethod.enableFailed")),
  );

  const options: Option<boolean>[] = [{ value: false, label: t("settings.lockMethod.pin") }];
  if (biometricMethod) options.push({ value: true, label: t(`settings.lockMethod.${biometricMethod.name}`) });

  function selectMethod(shouldUseBiometrics: boolean): void {
    if (shouldUseBiometrics === biometricEnabled) return;
    // Biometrics can reset the PIN, so enabling them requires it.
    if (shouldUseBiometrics) setIsConfirmingPin(true);
    else disableBiometrics();
  }

  return (
    <>
      <SelectRow
        leading={<RowIcon icon={biometricMethod?.icon ?? LockKeyholeIcon} />}
        title={t("settings.lockMethod.title")}
        options={options}
        value={biometricEnabled && biometricMethod !== null}
        onChange={selectMethod}
      >
        {!biometricMethod && <Banner message={t("settings.lockMethod.notEnrolled")} />}
      </SelectRow>
      {isConfirmingPin && (
        <ConfirmPinSheet onConfirmed={enableBiometrics} onClose={() => setIsConfirmingPin(false)} />
      )}
    </>
  );
}
