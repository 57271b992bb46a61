import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "@/ui/ScreenLayout";

export function SecurityTab(): ReactNode {
  const { t } = useTranslation();
  return <ScreenLayout title={t("common.tabs.security")}>{null}</ScreenLayout>;
}

export const securityScreens = <></>;
