import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { Button } from "@/ui/Button";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { useToast } from "@/ui/toast";

import { useSyncAction } from "./useSyncAction";

export function DeleteCloudCopyButton(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { showToast } = useToast();
  const isUpToDate = useStore(sync, (state) => state.status === "idle");
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteCloudCopy, isDeleting] = useSyncAction(async () =>
    showToast(t(`sync.deleteCopy.${await sync.deleteCloudCopy()}`)),
  );

  return (
    <>
      <Button
        variant="danger"
        label={t("sync.deleteCopy.action")}
        isLoading={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t("sync.deleteCopy.title")}
          message={t(isUpToDate ? "sync.deleteCopy.message" : "sync.deleteCopy.outdatedMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={deleteCloudCopy}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
