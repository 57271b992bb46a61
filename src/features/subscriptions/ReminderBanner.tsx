import BellIcon from "lucide-react-native/icons/bell";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Banner } from "@/ui/Banner";
import { useToast } from "@/ui/toast";

/** Says why reminders will not arrive, with the step that fixes it. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useStores();
  const { showToast } = useToast();
  const permission = useStore(reminders, (state) => state.permission);
  const hasSchedulingFailed = useStore(reminders, (state) => state.hasSchedulingFailed);
  const [openSystemSettings] = useAsyncAction(
    () => Linking.openSettings(),
    () => showToast(t("subscriptions.reminders.openSettingsFailed")),
  );

  if (permission === "undetermined") {
    return (
      <Banner
        tone="accent"
        icon={BellIcon}
        message={t("subscriptions.reminders.undetermined")}
        action={{
          label: t("subscriptions.reminders.allow"),
          onPress: () => void reminders.requestPermission(),
        }}
      />
    );
  }
  if (permission === "denied") {
    return (
      <Banner
        tone="warning"
        icon={BellOffIcon}
        message={t("subscriptions.reminders.denied")}
        action={{ label: t("common.openSystemSettings"), onPress: openSystemSettings }}
      />
    );
  }
  if (!hasSchedulingFailed) return null;
  return (
    <Banner
      tone="warning"
      icon={BellOffIcon}
      message={t("subscriptions.reminders.failed")}
      action={{ label: t("common.tryAgain"), onPress: () => void reminders.reconcileReminders() }}
    />
  );
}
