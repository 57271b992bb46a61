import KeyRoundIcon from "lucide-react-native/icons/key-round";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Banner } from "@/ui/Banner";

/** The Vault tab's banner about the recovery key. It renders `children` when it has nothing to show. */
export function RecoveryKeyPrompt({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { recovery, vault } = useStores();
  const navigation = useAppNavigation();
  const prompt = useStore(recovery, (state) => state.prompt);
  const hasEntries = useStore(vault, (state) => state.entries.length > 0);
  const [dismissPrompt] = useAsyncAction(recovery.dismissPrompt);

  if (prompt === "none" || (prompt === "offer" && !hasEntries)) return children;
  return (
    <Banner
      tone={prompt === "offer" ? "accent" : "warning"}
      icon={KeyRoundIcon}
      message={t(`recovery.prompt.${prompt}`)}
      action={{
        label: t(prompt === "offer" ? "recovery.prompt.offerAction" : "recovery.prompt.reviewAction"),
        onPress: () => navigation.navigate("RecoveryKey"),
      }}
      onDismiss={dismissPrompt}
    />
  );
}
