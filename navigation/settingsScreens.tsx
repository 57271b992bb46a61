import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "@/ui/ScreenLayout";

import { Stack } from "./stack";

export function SettingsTab(): ReactNode {
  const { t } = useTranslation();
  return <ScreenLayout title={t("common.tabs.settings")}>{null}</ScreenLayout>;
}

export const settingsScreens = <></>;
export const lockScreens = <Stack.Screen name="Lock">{() => null}</Stack.Screen>;
export const onboardingScreens = <Stack.Screen name="Onboarding">{() => null}</Stack.Screen>;
