import { selectionAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/appContext";
import { parsePairingCode } from "@/sync/pairingCode";
import { Banner } from "@/ui/Banner";
import { Sheet } from "@/ui/Sheet";

interface PairingScanSheetProps {
  onScan: (code: string) => void;
  onClose: () => void;
}

export function PairingScanSheet({ onScan, onClose }: PairingScanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    if (!parsePairingCode(text)) return setHasScannedOtherCode(true);
    void selectionAsync();
    onScan(text);
    onClose();
  }

  return (
    <Sheet title={t("sync.join.scan")} onClose={onClose}>
      {hasScannedOtherCode && <Banner tone="danger" message={t("sync.join.otherQrCode")} />}
      <QrScanner onScan={handleScan} />
    </Sheet>
  );
}
