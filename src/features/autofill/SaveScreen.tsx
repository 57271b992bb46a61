import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Credentials } from "@/domain/autofill/request";
import { getSaveOffer } from "@/domain/autofill/saveOffer";
import type { AutofillTarget } from "@/domain/autofill/target";
import { useStores } from "@/hooks/appContext";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { NewLoginScreen } from "./NewLoginScreen";
import { usePicker } from "./pickerContext";
import { UpdateLoginScreen } from "./UpdateLoginScreen";
import { usePickerHeader } from "./usePickerHeader";

interface SaveScreenProps {
  target: AutofillTarget;
  credentials: Credentials;
}

export function SaveScreen({ target, credentials }: SaveScreenProps): ReactNode {
  const { t } = useTranslation();
  const header = usePickerHeader(target);
  const { closePicker } = usePicker();
  const { vault } = useStores();
  // Decided once, so that saving does not switch to "already saved" while the picker closes.
  const [offer, setOffer] = useState(() => getSaveOffer(vault.getState().entries, target, credentials));

  if (offer.kind === "create") return <NewLoginScreen target={target} credentials={credentials} />;
  if (offer.kind === "update") {
    return (
      <UpdateLoginScreen
        target={target}
        entries={offer.entries}
        password={credentials.password}
        onSaveAsNew={() => setOffer({ kind: "create" })}
      />
    );
  }
  return (
    <ScreenLayout title={t("autofill.save.title")} {...header}>
      <EmptyState
        icon={CircleCheckIcon}
        tone="success"
        title={t("autofill.save.alreadySavedTitle")}
        message={t("autofill.save.alreadySavedMessage", { title: offer.entry.title })}
        action={{ label: t("common.done"), onPress: closePicker }}
      />
    </ScreenLayout>
  );
}
