import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import TextCursorInputIcon from "lucide-react-native/icons/text-cursor-input";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { EmptyState } from "@/ui/EmptyState";
import { useToast } from "@/ui/toast";

export function AutofillStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { autofill } = useStores();
  const status = useStore(autofill, (state) => state.status);
  const [openSystemSettings] = useAsyncAction(autofill.openSystemSettings, () =>
    showToast(t("autofill.setup.openFailed")),
  );

  if (!status) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        tone="warning"
        title={t("autofill.setup.statusFailed")}
        action={{ label: t("common.openSystemSettings"), onPress: openSystemSettings }}
      />
    );
  }
  if (!status.isSupported) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={t("autofill.setup.unsupportedTitle")}
        message={t("autofill.setup.unsupportedMessage")}
      />
    );
  }
  if (status.isEnabled) {
    return (
      <EmptyState
        icon={CircleCheckIcon}
        tone="success"
        title={t("autofill.setup.onTitle")}
        message={t("autofill.setup.onMessage")}
      />
    );
  }
  return (
    <EmptyState
      icon={TextCursorInputIcon}
      title={t("autofill.setup.offTitle")}
      message={t("autofill.setup.offMessage")}
      action={{ label: t("autofill.setup.turnOn"), onPress: openSystemSettings }}
    />
  );
}
