import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type AutofillTarget, getLinkUrl } from "@/domain/autofill/target";
import type { Entry } from "@/domain/entries/entry";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";

import { useFillLogin } from "./useFillLogin";

function getWarning(t: TFunction, target: AutofillTarget): string {
  const { name } = target;
  if (target.kind === "site") {
    return t(target.isHttps ? "autofill.picker.confirmSite" : "autofill.picker.confirmInsecure", { name });
  }
  const { packageName } = target;
  return t(target.kind === "app" ? "autofill.fill.confirmApp" : "autofill.fill.confirmUnverified", {
    name,
    packageName,
  });
}

interface FillConfirmationSheetProps {
  entry: Entry;
  target: AutofillTarget;
  onClose: () => void;
}

/** Asks before filling a login that is not saved for `target`. */
export function FillConfirmationSheet({ entry, target, onClose }: FillConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const fillLogin = useFillLogin();
  const linkUrl = getLinkUrl(target);
  return (
    <Sheet title={t("autofill.picker.confirmTitle", { title: entry.title })} onClose={onClose}>
      <Banner tone="warning" message={getWarning(t, target)} />
      {linkUrl !== null && (
        <Button
          // Every app starts unlinked, but an unknown site is a sign of phishing.
          variant={target.kind === "app" ? "primary" : "secondary"}
          label={t("autofill.fill.fillAndRemember")}
          onPress={() => fillLogin(entry, linkUrl)}
        />
      )}
      <Button variant="secondary" label={t("autofill.picker.fillOnce")} onPress={() => fillLogin(entry)} />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
