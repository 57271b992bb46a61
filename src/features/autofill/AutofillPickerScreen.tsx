import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { UnlockPanel } from "@/components/UnlockPanel";
import { type AutofillTarget, resolveTarget } from "@/domain/autofill/target";
import { useStores } from "@/hooks/appContext";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { FillScreen } from "./FillScreen";
import { usePicker } from "./pickerContext";
import { SaveScreen } from "./SaveScreen";
import { usePickerHeader } from "./usePickerHeader";

function LockedScreen({ target }: { target: AutofillTarget }): ReactNode {
  const { t } = useTranslation();
  const header = usePickerHeader(target);
  return (
    <ScreenLayout title={t("lock.title")} {...header}>
      <UnlockPanel />
    </ScreenLayout>
  );
}

function UnavailableScreen({ cause }: { cause: "expired" | "noVault" }): ReactNode {
  const { t } = useTranslation();
  const header = usePickerHeader();
  return (
    <ScreenLayout title={t("autofill.setup.title")} {...header}>
      <EmptyState
        icon={CircleAlertIcon}
        title={t(`autofill.unavailable.${cause}Title`)}
        message={t(`autofill.unavailable.${cause}Message`)}
      />
    </ScreenLayout>
  );
}

export function AutofillPickerScreen(): ReactNode {
  const { request } = usePicker();
  const status = useStore(useStores().session, (state) => state.status);
  const target = useMemo(() => request && resolveTarget(request.caller), [request]);

  if (!request || !target) return <UnavailableScreen cause="expired" />;
  if (status === "locked") return <LockedScreen target={target} />;
  if (status !== "unlocked") return <UnavailableScreen cause="noVault" />;
  if (request.credentials) return <SaveScreen target={target} credentials={request.credentials} />;
  return <FillScreen target={target} />;
}
