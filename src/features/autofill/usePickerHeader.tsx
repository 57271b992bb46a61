import XIcon from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import type { AutofillTarget } from "@/domain/autofill/target";
import { IconButton } from "@/ui/IconButton";
import type { ScreenFrameProps } from "@/ui/ScreenFrame";

import { usePicker } from "./pickerContext";

/** An app chooses its own name, so its package name is shown too. */
function formatTarget(target: AutofillTarget): string {
  return target.kind === "site" ? target.name : `${target.name} · ${target.packageName}`;
}

/** What every screen of the picker has in its header: who is asking, and a close button. */
export function usePickerHeader(target?: AutofillTarget): Pick<ScreenFrameProps, "subtitle" | "actions"> {
  const { t } = useTranslation();
  const { closePicker } = usePicker();
  return {
    subtitle: target && formatTarget(target),
    actions: <IconButton icon={XIcon} label={t("common.close")} onPress={closePicker} />,
  };
}
