import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices, useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { ScreenProps } from "@/routes";
import { Badge } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { IconTile } from "@/ui/Tile";
import { useToast } from "@/ui/toast";

import { AutofillStatusCard } from "./AutofillStatusCard";

function ChromeSection({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const [openChromeSettings] = useAsyncAction(useStores().autofill.openChromeSettings, () =>
    showToast(t("autofill.setup.chromeOpenFailed")),
  );
  return (
    <Section footnote={isEnabled ? undefined : t("autofill.setup.chromeHint")}>
      <ListRow
        hasChevron
        title={t("autofill.setup.chrome")}
        value={
          isEnabled ? (
            <Badge tone="success" label={t("common.on")} />
          ) : (
            <Badge tone="warning" label={t("common.off")} />
          )
        }
        onPress={openChromeSettings}
      />
    </Section>
  );
}

function QuickTypeSection(): ReactNode {
  const { t } = useTranslation();
  const { settings } = useStores();
  const isShown = useStore(settings, (state) => state.showQuickTypeSuggestions);
  const [updateSettings] = useAsyncAction(settings.updateSettings);
  return (
    <Section footnote={t("autofill.setup.quickTypeHint")}>
      <SwitchRow
        title={t("autofill.setup.quickType")}
        value={isShown}
        onChange={(showQuickTypeSuggestions) => updateSettings({ showQuickTypeSuggestions })}
      />
    </Section>
  );
}

export function AutofillSetupScreen({ navigation }: ScreenProps<"AutofillSetup">): ReactNode {
  const { t } = useTranslation();
  const hasExtension = useServices().autofill.extension !== null;
  const status = useStore(useStores().autofill, (state) => state.status);
  return (
    <ScreenLayout title={t("autofill.setup.title")} onBack={() => navigation.goBack()}>
      <AutofillStatusCard />
      {status?.isEnabled && status.isEnabledInChrome !== null && (
        <ChromeSection isEnabled={status.isEnabledInChrome} />
      )}
      {status?.isEnabled && hasExtension && <QuickTypeSection />}
      {status?.isSupported && (
        <Section label={t("autofill.setup.howItWorks")}>
          <ListRow
            leading={<IconTile icon={ShieldCheckIcon} />}
            title={t("autofill.setup.matchingTitle")}
            subtitle={t("autofill.setup.matchingMessage")}
          />
          <ListRow
            leading={<IconTile icon={ClipboardCheckIcon} />}
            title={t("autofill.setup.codeTitle")}
            subtitle={t("autofill.setup.codeMessage")}
          />
          {!hasExtension && (
            <ListRow
              leading={<IconTile icon={KeyRoundIcon} />}
              title={t("autofill.setup.saveTitle")}
              subtitle={t("autofill.setup.saveMessage")}
            />
          )}
        </Section>
      )}
    </ScreenLayout>
  );
}
