import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/routes";
import { Paragraph } from "@/ui/Paragraph";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { RecoveryOptions } from "./RecoveryOptions";

export function ForgotPinScreen({ navigation }: ScreenProps<"ForgotPin">): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t("lock.forgot.title")} onBack={() => navigation.goBack()}>
      <Paragraph>{t("lock.forgot.message")}</Paragraph>
      <RecoveryOptions />
    </ScreenLayout>
  );
}
