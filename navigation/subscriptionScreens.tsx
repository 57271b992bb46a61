import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ScreenLayout } from "@/ui/ScreenLayout";

export function SubscriptionsTab(): ReactNode {
  const { t } = useTranslation();
  return <ScreenLayout title={t("common.tabs.subscriptions")}>{null}</ScreenLayout>;
}

export const subscriptionScreens = <></>;
