import { selectionAsync } from "expo-haptics";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { CLIPBOARD_EXPIRY_MS } from "@/services/clipboard";
import { useToast } from "@/ui/toast";

import { useServices } from "./appContext";

/** Returns a function that copies `value` with an expiry and confirms it by `fieldLabel`. */
export function useCopySecret(): (fieldLabel: string, value: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showToast } = useToast();
  return useCallback(
    (fieldLabel, value) => {
      void selectionAsync();
      clipboard.copySecret(value, CLIPBOARD_EXPIRY_MS).then(
        () => showToast(t("common.copied", { field: fieldLabel })),
        () => showToast(t("common.copyFailed")),
      );
    },
    [clipboard, showToast, t],
  );
}
