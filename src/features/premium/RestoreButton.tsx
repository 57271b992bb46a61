import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Button } from "@/ui/Button";
import { useToast } from "@/ui/toast";

export function RestoreButton({ isDisabled }: { isDisabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { entitlement } = useStores();
  const { showToast } = useToast();
  const [restorePurchases, isRestoring] = useAsyncAction(
    async () => {
      const { tier } = await entitlement.restorePurchases();
      showToast(t(tier === "premium" ? "premium.restore.restored" : "premium.restore.notFound"));
    },
    () => showToast(t("premium.restore.failed")),
  );
  return (
    <Button
      isCompact
      variant="secondary"
      label={t("premium.restore.action")}
      isDisabled={isDisabled}
      isLoading={isRestoring}
      onPress={restorePurchases}
    />
  );
}
