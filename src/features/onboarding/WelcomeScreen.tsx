import EyeOffIcon from "lucide-react-native/icons/eye-off";
import GlobeIcon from "lucide-react-native/icons/globe";
import LockKeyholeIcon from "lucide-react-native/icons/lock-keyhole";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/routes";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Logo } from "@/ui/Logo";
import { RowIcon } from "@/ui/RowIcon";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { useIsShortLayout } from "@/ui/useIsShortLayout";

import { ExistingVaultSheet } from "./ExistingVaultSheet";

const PRIVACY_POINTS = [
  { name: "encrypted", icon: LockKeyholeIcon },
  { name: "offline", icon: WifiOffIcon },
  { name: "noTracking", icon: EyeOffIcon },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<"Onboarding">): ReactNode {
  const { t } = useTranslation();
  const isShort = useIsShortLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const footer = (
    <>
      <Button label={t("onboarding.getStarted")} onPress={() => navigation.navigate("Setup")} />
      <Button
        isCompact
        variant="text"
        label={t("onboarding.existingVault.open")}
        onPress={() => setIsSheetOpen(true)}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <View style={[styles.header, !isShort && styles.tallHeader]}>
        <Logo size={isShort ? 48 : 72} />
        <Text role="heading" variant={isShort ? "title" : "pageTitle"} maxFontSizeMultiplier={1.2}>
          {t("onboarding.title")}
        </Text>
        <Text color="bodyText">{t("onboarding.tagline")}</Text>
      </View>
      <Card>
        {PRIVACY_POINTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<RowIcon icon={icon} />}
            title={t(`onboarding.privacy.${name}.title`)}
            subtitle={t(`onboarding.privacy.${name}.message`)}
          />
        ))}
        <ListRow
          hasChevron
          leading={<RowIcon icon={GlobeIcon} />}
          title={t("onboarding.privacy.details")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Card>
      {isSheetOpen && (
        <ExistingVaultSheet
          onSelect={(nextRoute) => navigation.navigate("Setup", { nextRoute })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg },
  tallHeader: { paddingTop: 48, paddingBottom: SPACING.sm },
});
