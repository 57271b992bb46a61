import CloudIcon from "lucide-react-native/icons/cloud";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import ScanQrCodeIcon from "lucide-react-native/icons/scan-qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { StatusCard } from "@/components/StatusCard";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { IconTile } from "@/ui/Tile";

import { getDefaultDeviceName } from "./defaultDeviceName";
import { useSyncAction } from "./useSyncAction";

/** The three ways for a phone without a cloud copy to get one. */
export function SyncSetup(): ReactNode {
  const { t } = useTranslation();
  const { entitlement, sync } = useStores();
  const navigation = useAppNavigation();
  const isPremium = useStore(entitlement, (state) => state.tier === "premium");
  const [createCloudCopy, isCreating] = useSyncAction(() => sync.createCloudCopy(getDefaultDeviceName(t)));

  return (
    <>
      <StatusCard
        icon={CloudIcon}
        tone="accent"
        title={t("sync.status.off")}
        message={t("sync.setup.message")}
      >
        <Button label={t("sync.turnOn")} isLoading={isCreating} onPress={createCloudCopy} />
        {!isPremium && (
          <Text variant="secondary" isCentered>
            {t("sync.failures.premiumRequired")}
          </Text>
        )}
      </StatusCard>
      <Section label={t("sync.setup.existingVault")}>
        <ListRow
          hasChevron
          leading={<IconTile icon={ScanQrCodeIcon} />}
          title={t("sync.join.title")}
          subtitle={t("sync.setup.joinHint")}
          onPress={() => navigation.navigate("JoinVault")}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon={KeyRoundIcon} />}
          title={t("sync.restore.title")}
          subtitle={t("sync.setup.restoreHint")}
          onPress={() => navigation.navigate("RecoverFromCloud")}
        />
      </Section>
    </>
  );
}
