import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NewPinForm } from "@/components/NewPinForm";
import type { ScreenProps } from "@/routes";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { SetupOptions } from "./SetupOptions";

/** Both steps are one route, because route params must not hold the PIN. */
export function SetupScreen({ navigation, route }: ScreenProps<"Setup">): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState<string | null>(null);

  if (pin !== null) {
    return <SetupOptions pin={pin} nextRoute={route.params?.nextRoute} onBack={() => setPin(null)} />;
  }
  return (
    <ScreenLayout
      title={t("onboarding.pin.title")}
      subtitle={t("onboarding.pin.subtitle")}
      onBack={() => navigation.goBack()}
    >
      <NewPinForm onSubmit={setPin} />
    </ScreenLayout>
  );
}
