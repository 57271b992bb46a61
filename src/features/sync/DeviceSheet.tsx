import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useStores } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { type Device, MAX_DEVICE_NAME_LENGTH } from "@/sync/devices";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ConfirmationSheet } from "@/ui/ConfirmationSheet";
import { FieldRow } from "@/ui/FieldRow";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";
import { useToast } from "@/ui/toast";

import { useSyncAction } from "./useSyncAction";

interface DeviceSheetProps {
  device: Device;
  isOwnDevice: boolean;
  isOnlyDevice: boolean;
  onChanged: () => Promise<void>;
  onClose: () => void;
}

export function DeviceSheet({
  device,
  isOwnDevice,
  isOnlyDevice,
  onChanged,
  onClose,
}: DeviceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const { showToast } = useToast();
  const { formatDateTime } = useDateFormat();
  const name = device.name ?? t("sync.devices.unnamed");
  const [typedName, setTypedName] = useState(name);
  const [isConfirming, setIsConfirming] = useState(false);
  const newName = typedName.trim();

  const [renameDevice, isRenaming] = useSyncAction(async () => {
    await sync.renameDevice(device.id, newName);
    await onChanged();
    onClose();
  });

  const [removeDevice, isRemoving] = useSyncAction(async () => {
    if (isOwnDevice) {
      await sync.leaveVault();
    } else {
      await sync.revokeDevice(device.id);
      await onChanged();
    }
    onClose();
    showToast(t("sync.devices.removed", { name }));
  });

  if (isConfirming) {
    const ownDeviceMessage = t(
      isOnlyDevice ? "sync.devices.removeOnlyMessage" : "sync.devices.removeOwnMessage",
    );
    return (
      <ConfirmationSheet
        title={t("sync.devices.removeTitle", { name })}
        message={isOwnDevice ? ownDeviceMessage : t("sync.devices.removeOtherMessage")}
        confirmLabel={t("sync.devices.removeConfirm")}
        onConfirm={removeDevice}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Card>
        <TextField
          label={t("sync.devices.name")}
          maxLength={MAX_DEVICE_NAME_LENGTH}
          returnKeyType="done"
          value={typedName}
          onChangeText={setTypedName}
        />
        <FieldRow label={t("sync.devices.added")} value={formatDateTime(device.createdAt)} />
      </Card>
      {newName !== name && (
        <Button
          label={t("common.save")}
          isDisabled={!newName}
          isLoading={isRenaming}
          onPress={renameDevice}
        />
      )}
      <Button
        variant="danger"
        label={t("sync.devices.remove")}
        isLoading={isRemoving}
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
