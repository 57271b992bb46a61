import ChartIcon from "lucide-react-native/icons/chart-no-axes-column";
import CloudIcon from "lucide-react-native/icons/cloud";
import CoinsIcon from "lucide-react-native/icons/coins";
import ImageIcon from "lucide-react-native/icons/image";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import ShieldAlertIcon from "lucide-react-native/icons/shield-alert";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Paragraph } from "@/ui/Paragraph";
import { RowIcon } from "@/ui/RowIcon";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

/** Lists every kind of network request. A new kind must be added here. */
export function PrivacyScreen({ navigation }: ScreenProps<"Privacy">): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const settings = useStore(stores.settings);
  const isSyncEnabled = useStore(stores.sync, (state) => state.status !== "off");
  const requestKinds = [
    { name: "breachCheck", icon: ShieldAlertIcon, isEnabled: settings.checkBreachesAutomatically },
    { name: "siteIcons", icon: ImageIcon, isEnabled: settings.showSiteIcons },
    { name: "rates", icon: CoinsIcon, isEnabled: null },
    { name: "sync", icon: CloudIcon, isEnabled: isSyncEnabled },
    { name: "analytics", icon: ChartIcon, isEnabled: settings.analyticsConsent },
    { name: "purchases", icon: SparklesIcon, isEnabled: null },
    { name: "ads", icon: MegaphoneIcon, isEnabled: null },
  ] as const;

  return (
    <ScreenLayout title={t("settings.privacy.title")} onBack={() => navigation.goBack()}>
      <Paragraph>{t("settings.privacy.summary")}</Paragraph>
      {requestKinds.map(({ name, icon, isEnabled }) => (
        <Card key={name}>
          <ListRow
            leading={<RowIcon icon={icon} />}
            title={t(`settings.privacy.${name}.title`)}
            subtitle={t(`settings.privacy.${name}.recipient`)}
            value={
              isEnabled !== null && (
                <Badge
                  tone={isEnabled ? "success" : "neutral"}
                  label={t(isEnabled ? "common.on" : "common.off")}
                />
              )
            }
          />
          <Text color="bodyText" style={styles.details}>
            {t(`settings.privacy.${name}.details`)}
          </Text>
        </Card>
      ))}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ details: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });
