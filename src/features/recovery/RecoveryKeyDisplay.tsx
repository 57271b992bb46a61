import { utf8fromString } from "@exodus/bytes/utf8.js";
import CopyIcon from "lucide-react-native/icons/copy";
import DownloadIcon from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useCopySecret } from "@/hooks/useCopySecret";
import { Button } from "@/ui/Button";
import { PaddedCard } from "@/ui/Card";
import { Paragraph } from "@/ui/Paragraph";
import { SecretText } from "@/ui/SecretText";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/toast";
import { SPACING } from "@/ui/tokens";

const FILE_NAME = "keydue-recovery-key.txt";

export function RecoveryKeyDisplay({ keyText }: { keyText: string }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { autoLock } = useStores();
  const { showToast } = useToast();
  const copySecret = useCopySecret();
  const groups = keyText.split("-");
  // Without the spaces, a screen reader pronounces each group as a word.
  const spelledKey = groups.map((group) => group.split("").join(" ")).join(", ");

  const [shareKey, isSharing] = useAsyncAction(
    () => {
      const bytes = utf8fromString(`${t("recovery.display.fileText")}\n\n${keyText}\n`);
      return autoLock.runWithSystemDialog(() =>
        files.shareFile({ name: FILE_NAME, mimeType: "text/plain", bytes }),
      );
    },
    () => showToast(t("recovery.display.shareFailed")),
  );

  return (
    <>
      <Paragraph>{t("recovery.display.instructions")}</Paragraph>
      <PaddedCard>
        <View accessible aria-label={spelledKey} style={styles.grid}>
          {groups.map((group, index) => (
            <View key={index} style={styles.group}>
              <SecretText variant="code" value={group} />
            </View>
          ))}
        </View>
      </PaddedCard>
      <Text variant="secondary" style={styles.footnote}>
        {t("recovery.display.warning")}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon={CopyIcon}
          label={t("common.copy")}
          onPress={() => copySecret(t("recovery.title"), keyText)}
        />
        <Button
          variant="secondary"
          icon={DownloadIcon}
          label={t("recovery.display.share")}
          isLoading={isSharing}
          onPress={shareKey}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  group: {
    minWidth: "33%",
    alignItems: "center",
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  footnote: { paddingHorizontal: SPACING.xs },
  buttons: { gap: SPACING.sm },
});
