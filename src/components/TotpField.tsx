import { selectionAsync } from "expo-haptics";
import ScanQrCodeIcon from "lucide-react-native/icons/scan-qr-code";
import { type ReactNode, useState } from "react";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { formatTotpInput, parseTotpInput, type TotpErrorCause } from "@/domain/totp/totpInput";
import { useServices } from "@/hooks/appContext";
import { Banner } from "@/ui/Banner";
import { IconButton } from "@/ui/IconButton";
import { Paragraph } from "@/ui/Paragraph";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

interface TotpScanSheetProps {
  onScan: (totpInput: string) => void;
  onClose: () => void;
}

function TotpScanSheet({ onScan, onClose }: TotpScanSheetProps): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useServices();
  const [errorCause, setErrorCause] = useState<TotpErrorCause | null>(null);

  function handleScan(text: string): void {
    // The words of an unrelated QR code would pass as a base32 secret.
    if (!text.includes("://")) return setErrorCause("unsupportedUri");
    const result = parseTotpInput(text);
    if (result.status === "invalid") return setErrorCause(result.cause);
    void selectionAsync();
    onScan(formatTotpInput(result.parameters));
    onClose();
  }

  return (
    <Sheet title={t("totp.scan")} onClose={onClose}>
      {errorCause ? (
        <Banner tone="danger" message={t(`totp.errors.${errorCause}`)} />
      ) : (
        <Paragraph>{t("totp.scanHint")}</Paragraph>
      )}
      <QrScanner onScan={handleScan} />
    </Sheet>
  );
}

interface TotpFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A string field that holds `parseTotpInput`'s text. Its error message must be a TotpErrorCause. */
  name: FieldPath<Values>;
}

/** A row of a Card that takes a two-factor setup key, pasted or scanned. */
export function TotpField<Values extends FieldValues>({ control, name }: TotpFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const errorCause = fieldState.error?.message as TotpErrorCause | undefined;

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  return (
    <>
      <TextField
        ref={ref}
        isSecret
        label={t("totp.setupKey")}
        hint={t("totp.setupKeyHint")}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        errorMessage={errorCause && t(`totp.errors.${errorCause}`)}
        trailing={
          <IconButton variant="plain" icon={ScanQrCodeIcon} label={t("totp.scan")} onPress={openScanner} />
        }
      />
      {isScanning && <TotpScanSheet onScan={onChange} onClose={() => setIsScanning(false)} />}
    </>
  );
}
