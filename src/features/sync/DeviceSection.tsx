import PlusIcon from "lucide-react-native/icons/plus";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDateFormat } from "@/hooks/useDateFormat";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Spinner } from "@/ui/Spinner";
import { IconTile } from "@/ui/Tile";

import { DeviceSheet } from "./DeviceSheet";
import { useDevices } from "./useDevices";

export function DeviceSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const { deviceId: ownDeviceId, isEnabled } = useStore(useStores().sync);
  const { devices, hasFailed, reloadDevices } = useDevices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedDevice = devices?.find((device) => device.id === selectedId);

  return (
    <>
      <Section label={t("sync.devices.title")}>
        {!devices && !hasFailed && <Spinner />}
        {devices?.map(({ id, name, lastSeenAt }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<IconTile icon={SmartphoneIcon} />}
            title={name ?? t("sync.devices.unnamed")}
            subtitle={
              id === ownDeviceId
                ? t("sync.devices.thisPhone")
                : t("sync.devices.lastSeen", { date: formatDateTime(lastSeenAt) })
            }
            onPress={() => setSelectedId(id)}
          />
        ))}
        {!devices && hasFailed && (
          <ListRow
            leading={<IconTile icon={RefreshCwIcon} tone="warning" />}
            title={t("sync.devices.loadFailed")}
            subtitle={t("common.tryAgain")}
            onPress={() => void reloadDevices()}
          />
        )}
        {isEnabled && (
          <ListRow
            hasChevron
            leading={<IconTile icon={PlusIcon} tone="accent" />}
            title={t("sync.addPhone.title")}
            onPress={() => navigation.navigate("AddPhone")}
          />
        )}
      </Section>
      {selectedDevice && (
        <DeviceSheet
          device={selectedDevice}
          isOwnDevice={selectedDevice.id === ownDeviceId}
          isOnlyDevice={devices?.length === 1}
          onChanged={reloadDevices}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
