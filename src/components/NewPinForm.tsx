import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from "@/domain/pin";
import { isPredictablePin } from "@/domain/predictablePin";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { usePinError } from "@/hooks/usePinError";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";

import { PinPad } from "./PinPad";

interface NewPinFormProps {
  /** Called once both inputs match. The form shows progress until it settles, and an error if it rejects. */
  onSubmit: (pin: string) => Promise<void> | void;
}

/** Takes a new PIN twice. It fills the remaining height of a ScreenLayout. */
export function NewPinForm({ onSubmit }: NewPinFormProps): ReactNode {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [predictablePin, setPredictablePin] = useState<string | null>(null);
  const { errorMessage, showError, clearError } = usePinError();

  function restartForm(message: string): void {
    setFirstPin(null);
    showError(message);
  }

  const [savePin, isSaving] = useAsyncAction(
    async (pin: string) => onSubmit(pin),
    () => restartForm(t("lock.newPin.saveFailed")),
  );

  function acceptFirstPin(pin: string): void {
    setFirstPin(pin);
    AccessibilityInfo.announceForAccessibility(t("lock.newPin.repeat"));
  }

  function submitPin(pin: string): void {
    clearError();
    if (pin === firstPin) savePin(pin);
    else if (firstPin !== null) restartForm(t("lock.newPin.mismatch"));
    else if (isPredictablePin(pin)) setPredictablePin(pin);
    else acceptFirstPin(pin);
  }

  return (
    <>
      <PinPad
        message={
          firstPin === null
            ? t("lock.newPin.choose", { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })
            : t("lock.newPin.repeat")
        }
        errorMessage={errorMessage}
        submitLabel={t("common.continue")}
        isBusy={isSaving}
        onSubmit={submitPin}
      />
      {predictablePin !== null && (
        <ConfirmationSheet
          title={t("lock.predictablePin.title")}
          message={t("lock.predictablePin.message")}
          confirmLabel={t("lock.predictablePin.confirm")}
          cancelLabel={t("lock.predictablePin.cancel")}
          onConfirm={() => acceptFirstPin(predictablePin)}
          onClose={() => setPredictablePin(null)}
        />
      )}
    </>
  );
}
