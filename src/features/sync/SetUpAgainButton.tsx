import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { Button } from "@/ui/Button";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";

import { useSyncAction } from "./useSyncAction";

/** Lets a revoked phone forget its credentials, which brings back the setup choices. */
export function SetUpAgainButton(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [leaveVault, isLeaving] = useSyncAction(useStores().sync.leaveVault);
  return (
    <>
      <Button
        label={t("sync.setUpAgain.action")}
        isLoading={isLeaving}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive={false}
          title={t("sync.setUpAgain.title")}
          message={t("sync.setUpAgain.message")}
          confirmLabel={t("common.continue")}
          onConfirm={leaveVault}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
