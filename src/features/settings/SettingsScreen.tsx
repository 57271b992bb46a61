import Constants from "expo-constants";
import BellIcon from "lucide-react-native/icons/bell";
import ChartIcon from "lucide-react-native/icons/chart-no-axes-column";
import EraserIcon from "lucide-react-native/icons/eraser";
import GlobeIcon from "lucide-react-native/icons/globe";
import ImageIcon from "lucide-react-native/icons/image";
import InfoIcon from "lucide-react-native/icons/info";
import ScaleIcon from "lucide-react-native/icons/scale";
import ShieldAlertIcon from "lucide-react-native/icons/shield-alert";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { EraseVaultSheet } from "@/components/EraseVaultSheet";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Badge } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";

import { DataSections } from "./DataSections";
import { PreferencesSection } from "./PreferencesSection";
import { SecuritySection } from "./SecuritySection";
import { LinkRow, SettingSwitchRow } from "./SettingsRows";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPremium = useStore(useStores().entitlement, (state) => state.tier === "premium");
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);

  return (
    <ScreenLayout title={t("common.tabs.settings")}>
      <Section>
        <ListRow
          hasChevron
          leading={<RowIcon icon={SparklesIcon} tone="accent" />}
          title={t("settings.premium.title")}
          subtitle={isPremium ? undefined : t("settings.premium.benefits")}
          value={isPremium && <Badge tone="success" label={t("settings.premium.active")} />}
          onPress={() => navigation.navigate("Premium")}
        />
      </Section>
      <SecuritySection />
      <PreferencesSection />
      <DataSections />
      <Section label={t("settings.sections.privacy")}>
        <SettingSwitchRow name="showReminderDetails" icon={BellIcon} />
        <SettingSwitchRow name="showSiteIcons" icon={ImageIcon} />
        <SettingSwitchRow name="checkBreachesAutomatically" icon={ShieldAlertIcon} />
        <SettingSwitchRow name="analyticsConsent" icon={ChartIcon} />
        <LinkRow
          icon={GlobeIcon}
          title={t("settings.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </Section>
      <Section label={t("settings.sections.about")}>
        <ListRow
          leading={<RowIcon icon={InfoIcon} />}
          title={t("settings.version")}
          value={Constants.expoConfig?.version}
        />
        <LinkRow
          icon={ScaleIcon}
          title={t("settings.licenses.title")}
          onPress={() => navigation.navigate("Licenses")}
        />
      </Section>
      <Section>
        <ListRow
          leading={<RowIcon icon={EraserIcon} tone="danger" />}
          title={t("settings.eraseVault")}
          titleColor="danger"
          onPress={() => setIsEraseSheetOpen(true)}
        />
      </Section>
      {isEraseSheetOpen && <EraseVaultSheet onClose={() => setIsEraseSheetOpen(false)} />}
    </ScreenLayout>
  );
}
