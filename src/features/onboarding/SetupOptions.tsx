import ChartIcon from "lucide-react-native/icons/chart-no-axes-column";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useBiometricMethod } from "@/hooks/useBiometricMethod";
import type { VaultSourceRoute } from "@/routes/settingsRoutes";
import { ignoreError } from "@/stores/store";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { RowIcon } from "@/ui/RowIcon";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";

interface SetupOptionsProps {
  pin: string;
  nextRoute?: VaultSourceRoute;
  onBack: () => void;
}

/** The last step of setup: it asks for the two opt-ins and creates the vault. */
export function SetupOptions({ pin, nextRoute, onBack }: SetupOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { autoLock, routeRequests, session, settings, usageEvents } = useStores();
  const biometricMethod = useBiometricMethod();
  const [shouldUseBiometrics, setShouldUseBiometrics] = useState(false);
  const [analyticsConsent, setAnalyticsConsent] = useState(false);

  const [finishSetup, isFinishing] = useAsyncAction(async () => {
    await settings.updateSettings({ analyticsConsent });
    routeRequests.setLastTab("Vault");
    await session.createVault(pin);

    // The session is now unlocked, which unmounts this screen, so the rest uses only stores.
    if (nextRoute) routeRequests.requestRoute({ name: nextRoute });
    usageEvents.recordEvent("onboarding_completed");
    if (shouldUseBiometrics) {
      // A cancelled prompt leaves the PIN as the only lock method.
      await autoLock
        .runWithSystemDialog(() => session.enableBiometrics(t("lock.confirmTitle")))
        .catch(ignoreError);
    }
  });

  return (
    <ScreenLayout
      title={t("onboarding.options.title")}
      subtitle={t("onboarding.options.subtitle")}
      onBack={onBack}
      footer={<Button label={t("onboarding.options.finish")} isLoading={isFinishing} onPress={finishSetup} />}
    >
      {biometricMethod && (
        <Section footnote={t("onboarding.options.biometricsHint")}>
          <SwitchRow
            leading={<RowIcon icon={biometricMethod.icon} />}
            title={biometricMethod.label}
            value={shouldUseBiometrics}
            onChange={setShouldUseBiometrics}
          />
        </Section>
      )}
      <Section footnote={t("settings.switches.analyticsConsent.hint")}>
        <SwitchRow
          leading={<RowIcon icon={ChartIcon} />}
          title={t("settings.switches.analyticsConsent.title")}
          value={analyticsConsent}
          onChange={setAnalyticsConsent}
        />
      </Section>
      <Banner message={t("onboarding.options.pinNotice")} />
    </ScreenLayout>
  );
}
