import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/appContext";
import { Text } from "@/ui/Text";
import { useToast } from "@/ui/toast";
import { SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

function LegalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (
    <Touchable
      role="link"
      onPress={() => void Linking.openURL(url).catch(() => showToast(t("premium.links.failed")))}
      style={styles.link}
    >
      <Text variant="secondary" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { privacy, terms } = useServices().billing.legalUrls;
  return (
    <View style={styles.links}>
      {privacy !== null && <LegalLink label={t("premium.links.privacy")} url={privacy} />}
      {terms !== null && <LegalLink label={t("premium.links.terms")} url={terms} />}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.xl },
  link: { flexShrink: 1, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
