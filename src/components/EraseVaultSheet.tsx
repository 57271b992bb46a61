import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Paragraph } from "@/ui/Paragraph";
import { Sheet } from "@/ui/Sheet";
import { SwitchRow } from "@/ui/SwitchRow";
import { useToast } from "@/ui/toast";

/** The switch makes erasing take two distinct taps, since the lock screen offers it without a PIN. */
export function EraseVaultSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { session } = useStores();
  const { showToast } = useToast();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [eraseVault, isErasing] = useAsyncAction(session.eraseVault, () => showToast(t("lock.erase.failed")));

  return (
    <Sheet title={t("lock.erase.title")} onClose={onClose}>
      <Paragraph>{t("lock.erase.message")}</Paragraph>
      <Card>
        <SwitchRow title={t("lock.erase.acknowledge")} value={isAcknowledged} onChange={setIsAcknowledged} />
      </Card>
      <Button
        variant="danger"
        label={t("lock.erase.confirm")}
        isDisabled={!isAcknowledged}
        isLoading={isErasing}
        onPress={eraseVault}
      />
      <Button variant="text" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}
