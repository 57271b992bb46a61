import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewPinForm } from "@/components/NewPinForm";
import { useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { useToast } from "@/ui/toast";

export function ChangePinScreen({ navigation }: ScreenProps<"ChangePin">): ReactNode {
  const { t } = useTranslation();
  const { session } = useStores();
  const { showToast } = useToast();

  async function changePin(pin: string): Promise<void> {
    await session.changePin(pin);
    if (navigation.isFocused()) navigation.goBack();
    showToast(t("lock.changePin.changed"));
  }

  return (
    <ScreenLayout title={t("lock.changePin.title")} onBack={() => navigation.goBack()}>
      <NewPinForm onSubmit={changePin} />
    </ScreenLayout>
  );
}
