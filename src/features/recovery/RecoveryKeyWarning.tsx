import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { Banner } from "@/ui/Banner";

/** The most urgent reason why the user's copy of the key might not work, if there is one. */
export function RecoveryKeyWarning(): ReactNode {
  const { t } = useTranslation();
  const { recovery, sync } = useStores();
  const prompt = useStore(recovery, (state) => state.prompt);
  const { isEnabled, isRecoveryKeyPending, problem } = useStore(sync);

  if (problem === "recoveryConflict") {
    return <Banner tone="warning" message={t("sync.failures.recoveryConflict")} />;
  }
  if (prompt === "unconfirmed" || prompt === "replaced") {
    return <Banner tone="warning" message={t(`recovery.existing.${prompt}`)} />;
  }
  if (isRecoveryKeyPending && (!isEnabled || problem !== null)) {
    return <Banner tone="warning" message={t("recovery.existing.notUploaded")} />;
  }
  return null;
}
