import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { useCopySecret } from "@/hooks/useCopySecret";
import { useFormatLocale } from "@/hooks/useDateFormat";
import type { PairingOffer } from "@/sync/pairingOffer";
import { Button } from "@/ui/Button";
import { PaddedCard } from "@/ui/Card";
import { Paragraph } from "@/ui/Paragraph";
import { SecretText } from "@/ui/SecretText";
import { Text } from "@/ui/Text";
import { PAGE_COLORS, RADIUS, SPACING } from "@/ui/tokens";

const QR_CODE_SIZE = 216;

export function PairingCodeCard({ offer }: { offer: PairingOffer }): ReactNode {
  const { t } = useTranslation();
  const copySecret = useCopySecret();
  const time = new Date(offer.expiresAt).toLocaleTimeString(useFormatLocale(), {
    hour: "numeric",
    minute: "2-digit",
  });

  return (
    <>
      <Paragraph>{t("sync.addPhone.instructions")}</Paragraph>
      <PaddedCard>
        <View accessible role="img" aria-label={t("sync.addPhone.qrCode")} style={styles.qrCode}>
          <QRCode value={offer.code} size={QR_CODE_SIZE} />
        </View>
        <View style={styles.passcode}>
          <Text variant="label">{t("sync.join.passcode")}</Text>
          <SecretText variant="code" value={offer.passcode} />
        </View>
        <Button
          variant="secondary"
          icon={CopyIcon}
          label={t("sync.addPhone.copyCode")}
          onPress={() => copySecret(t("sync.join.code"), offer.code)}
        />
      </PaddedCard>
      <Text variant="secondary" style={styles.footnote}>
        {t("sync.addPhone.validity", { time })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // A scanner needs a light margin around the code, in dark mode too.
  qrCode: {
    alignSelf: "center",
    padding: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: PAGE_COLORS.light.card,
  },
  footnote: { paddingHorizontal: SPACING.xs },
  passcode: { alignItems: "center", marginBottom: SPACING.xs },
});
