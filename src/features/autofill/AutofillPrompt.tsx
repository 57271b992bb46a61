import TextCursorInputIcon from "lucide-react-native/icons/text-cursor-input";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { isFillableEntry } from "@/domain/autofill/matchRule";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Banner } from "@/ui/Banner";

/** Offers autofill once, after the first login is saved. It renders `children` otherwise. */
export function AutofillPrompt({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { autofill, vault } = useStores();
  const { status, isPromptDismissed } = useStore(autofill);
  const hasLogin = useStore(vault, (state) => state.entries.some(isFillableEntry));

  function openSetup(): void {
    autofill.dismissPrompt();
    navigation.navigate("AutofillSetup");
  }

  if (isPromptDismissed || !hasLogin || !status?.isSupported || status.isEnabled) return children;
  return (
    <Banner
      tone="accent"
      icon={TextCursorInputIcon}
      message={t("autofill.prompt.message")}
      action={{ label: t("autofill.prompt.action"), onPress: openSetup }}
      onDismiss={autofill.dismissPrompt}
    />
  );
}
