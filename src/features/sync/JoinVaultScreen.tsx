import ScanQrCodeIcon from "lucide-react-native/icons/scan-qr-code";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useStore } from "zustand";

import { PasteButton } from "@/components/PasteButton";
import { useStores } from "@/hooks/appContext";
import { useDraftState } from "@/hooks/useDraftState";
import type { ScreenProps } from "@/routes";
import { type PairingInput, parsePairingCode, parsePasscode } from "@/sync/pairingCode";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Paragraph } from "@/ui/Paragraph";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { TextField } from "@/ui/TextField";

import { PairingScanSheet } from "./PairingScanSheet";
import { useEnrollment } from "./useEnrollment";

const PASSCODE_PLACEHOLDER = "XXXXX-XXXXX";

export function JoinVaultScreen({ navigation }: ScreenProps<"JoinVault">): ReactNode {
  const { t } = useTranslation();
  const { entitlement, sync } = useStores();
  const isPremium = useStore(entitlement, (state) => state.tier === "premium");
  const [input, setInput] = useDraftState<PairingInput>({ code: "", passcode: "" });
  const [isScanning, setIsScanning] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const codeInputRef = useRef<TextInput>(null);
  const passcodeInputRef = useRef<TextInput>(null);
  const { startEnrollment, isEnrolling, failure, clearFailure, confirmationSheets } = useEnrollment(
    (deviceName) => sync.joinVault(input, deviceName),
  );
  const codeError = parsePairingCode(input.code) ? undefined : t("sync.join.invalidCode");
  const passcodeError = parsePasscode(input.passcode) ? undefined : t("sync.join.invalidPasscode");

  function updateInput(changes: Partial<PairingInput>): void {
    setInput({ ...input, ...changes });
    setIsSubmitted(false);
    clearFailure();
  }

  function openPremium(): void {
    navigation.navigate("Premium", { reason: "sync" });
  }

  function submitInput(): void {
    setIsSubmitted(true);
    // Focusing scrolls the field and its error into view.
    if (codeError) codeInputRef.current?.focus();
    else if (passcodeError) passcodeInputRef.current?.focus();
    else if (isPremium) startEnrollment();
    else openPremium();
  }

  return (
    <ScreenLayout
      title={t("sync.join.title")}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {failure && <Banner tone="danger" message={t(`sync.failures.${failure}`)} />}
          <Button label={t("sync.join.submit")} isLoading={isEnrolling} onPress={submitInput} />
        </>
      }
    >
      {!isPremium && (
        <Banner
          tone="accent"
          message={t("sync.failures.premiumRequired")}
          action={{ label: t("sync.seePremium"), onPress: openPremium }}
        />
      )}
      <Paragraph>{t("sync.join.instructions")}</Paragraph>
      <Button
        variant="secondary"
        icon={ScanQrCodeIcon}
        label={t("sync.join.scan")}
        onPress={() => setIsScanning(true)}
      />
      <Card>
        <TextField
          isVerbatim
          ref={codeInputRef}
          label={t("sync.join.code")}
          placeholder={t("sync.join.codePlaceholder")}
          errorMessage={isSubmitted ? codeError : undefined}
          value={input.code}
          onChangeText={(code) => updateInput({ code })}
          trailing={<PasteButton label={t("sync.join.paste")} onPaste={(code) => updateInput({ code })} />}
        />
        <TextField
          isVerbatim
          autoCapitalize="characters"
          returnKeyType="done"
          ref={passcodeInputRef}
          label={t("sync.join.passcode")}
          placeholder={PASSCODE_PLACEHOLDER}
          hint={t("sync.join.passcodeHint")}
          errorMessage={isSubmitted ? passcodeError : undefined}
          value={input.passcode}
          onChangeText={(passcode) => updateInput({ passcode })}
          onSubmitEditing={submitInput}
        />
      </Card>
      {isScanning && (
        <PairingScanSheet onScan={(code) => updateInput({ code })} onClose={() => setIsScanning(false)} />
      )}
      {confirmationSheets}
    </ScreenLayout>
  );
}
