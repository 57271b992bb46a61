import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "@/ui/ScreenLayout";

export function VaultTab(): ReactNode {
  const { t } = useTranslation();
  return <ScreenLayout title={t("common.tabs.vault")}>{null}</ScreenLayout>;
}

export const entryScreens = <></>;
