import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { IconButton } from "@/ui/IconButton";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { LegalLinks } from "./LegalLinks";

/** What the Premium sheet shows in every state. */
export function PremiumLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      title={t("premium.title")}
      actions={<IconButton icon={XIcon} label={t("common.close")} onPress={() => navigation.goBack()} />}
      footer={footer}
    >
      {children}
      <View style={styles.footnotes}>
        <LegalLinks />
        <Text variant="secondary" isCentered>
          {t("premium.footnote")}
        </Text>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ footnotes: { marginTop: "auto", paddingHorizontal: SPACING.lg } });
