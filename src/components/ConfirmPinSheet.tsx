import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/ui/Sheet";

import { UnlockPanel } from "./UnlockPanel";

interface ConfirmPinSheetProps {
  /** Called after `onClose`. */
  onConfirmed: () => void;
  onClose: () => void;
}

/** Asks for the PIN or biometrics again before a sensitive action. */
export function ConfirmPinSheet({ onConfirmed, onClose }: ConfirmPinSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirmed();
  }

  return (
    <Sheet title={t("lock.confirmTitle")} onClose={onClose}>
      <UnlockPanel onConfirmed={confirmAction} />
    </Sheet>
  );
}
