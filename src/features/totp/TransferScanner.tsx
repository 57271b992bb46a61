import { selectionAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  addTransferPart,
  listMissingPartNumbers,
  type TransferErrorCause,
  type TransferPart,
} from "@/domain/totp/transferCode";
import { useServices } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { PaddedCard } from "@/ui/Card";
import { ProgressBar } from "@/ui/ProgressBar";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";

interface TransferScannerProps {
  parts: TransferPart[];
  onChange: (parts: TransferPart[]) => void;
}

export function TransferScanner({ parts, onChange }: TransferScannerProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const navigation = useAppNavigation();
  const [errorCause, setErrorCause] = useState<TransferErrorCause | null>(null);
  const [firstPart] = parts;

  function handleScan(text: string): void {
    const result = addTransferPart(parts, text);
    setErrorCause(result.status === "rejected" ? result.cause : null);
    if (result.status !== "added") return;
    void selectionAsync();
    onChange(result.parts);
  }

  function discardParts(): void {
    setErrorCause(null);
    onChange([]);
  }

  return (
    <ScreenLayout
      title={t("totp.transfer.title")}
      subtitle={t("totp.transfer.source")}
      onBack={() => navigation.goBack()}
      actions={
        firstPart && (
          <Button isCompact variant="secondary" label={t("totp.transfer.startOver")} onPress={discardParts} />
        )
      }
    >
      {/* The camera comes first, so that no message moves it or pushes it off a small screen. */}
      <QrScanner onScan={handleScan} />
      {errorCause && <Banner tone="danger" message={t(`totp.transfer.errors.${errorCause}`)} />}
      <PaddedCard>
        {firstPart ? (
          <>
            <ProgressBar
              label={t("totp.transfer.progress", { scannedCount: parts.length, count: firstPart.partCount })}
              progress={parts.length / firstPart.partCount}
            />
            <Text>{t("totp.transfer.nextPart", { partNumber: listMissingPartNumbers(parts)[0] })}</Text>
          </>
        ) : (
          <Text color="bodyText">{t("totp.transfer.instructions")}</Text>
        )}
      </PaddedCard>
      {!firstPart && <Banner message={t("totp.transfer.samePhoneHint")} />}
    </ScreenLayout>
  );
}
