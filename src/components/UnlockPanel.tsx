import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { formatCountdown } from "@/domain/countdown";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useAutomaticBiometricPrompt } from "@/hooks/useAutomaticBiometricPrompt";
import { useBiometricMethod } from "@/hooks/useBiometricMethod";
import { useLockoutSeconds } from "@/hooks/useLockoutSeconds";
import { usePinError } from "@/hooks/usePinError";
import { Button, type ButtonAction } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { SPACING } from "@/ui/tokens";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { PinPad } from "./PinPad";

function BiometricButton({ onPress }: { onPress: () => void }): ReactNode {
  const method = useBiometricMethod();
  const isNarrow = useIsNarrowLayout();
  if (!method) return null;
  if (isNarrow) return <IconButton icon={method.icon} label={method.label} onPress={onPress} />;
  return <Button isCompact variant="text" icon={method.icon} label={method.label} onPress={onPress} />;
}

interface UnlockPanelProps {
  /** For a vault that is already unlocked. Unlocking remounts the tree, so it needs no callback. */
  onConfirmed?: () => void;
  /** A text button below the keypad. */
  secondaryAction?: ButtonAction;
}

/** Takes the PIN or biometrics under the lockout rules. It fills the remaining height and needs no navigator. */
export function UnlockPanel({ onConfirmed, secondaryAction }: UnlockPanelProps): ReactNode {
  const { t } = useTranslation();
  const { autoLock, session, usageEvents } = useStores();
  const { status, biometricEnabled } = useStore(session);
  const lockoutSeconds = useLockoutSeconds();
  const { errorMessage, showError, clearError } = usePinError();
  const isUnlocking = status !== "unlocked";

  function reportSuccess(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    if (isUnlocking) usageEvents.recordEvent("app_unlocked");
    onConfirmed?.();
  }

  function reportReadFailure(): void {
    showError(t("lock.checkFailed"));
  }

  const [submitPin, isCheckingPin] = useAsyncAction(async (pin: string) => {
    clearError();
    const result = await session.submitPin(pin);
    if (result.status === "accepted") reportSuccess();
    else if (result.status === "keysUnavailable") reportReadFailure();
    else if (result.status === "lockedOut") showError(t("lock.wrongPinAfterLockout"));
    else showError(t("lock.wrongPin", { count: result.remainingAttemptCount }));
  }, reportReadFailure);

  const [showPrompt, isPromptOpen] = useAsyncAction(async () => {
    const promptMessage = t(isUnlocking ? "lock.unlockPrompt" : "lock.confirmTitle");
    const result = await autoLock.runWithSystemDialog(() => session.submitBiometrics(promptMessage));
    if (result === "accepted") reportSuccess();
    else if (result === "keysUnavailable") reportReadFailure();
    else if (result === "invalidated") showError(t("lock.biometrics.invalidated"));
  }, reportReadFailure);

  useAutomaticBiometricPrompt(showPrompt, isPromptOpen);

  return (
    <View style={styles.panel}>
      <PinPad
        message={t("lock.enterPin")}
        errorMessage={
          lockoutSeconds > 0 ? t("lock.lockedOut", { time: formatCountdown(lockoutSeconds) }) : errorMessage
        }
        submitLabel={t(isUnlocking ? "lock.unlock" : "common.continue")}
        isDisabled={lockoutSeconds > 0}
        isBusy={isCheckingPin}
        onSubmit={submitPin}
      />
      <View style={styles.actions}>
        {biometricEnabled && <BiometricButton onPress={showPrompt} />}
        {secondaryAction && <Button isCompact variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: SPACING.md },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-evenly" },
});
