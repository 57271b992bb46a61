import { CameraView, useCameraPermissions } from "expo-camera";
import CameraIcon from "lucide-react-native/icons/camera";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet } from "react-native";

import { useServices, useStores } from "@/hooks/appContext";
import type { QrScannerProps } from "@/services/nativeViews";
import { EmptyState } from "@/ui/EmptyState";
import { RADIUS } from "@/ui/tokens";

export function QrScanner({ onScan }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { autoLock } = useStores();
  const { appLifecycle } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The user may return from the system settings with the permission granted.
  useEffect(() => appLifecycle.subscribe(() => void refreshPermission()), [appLifecycle, refreshPermission]);

  if (!permission) return null;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t("ui.allowCamera"), onPress: () => void autoLock.runWithSystemDialog(requestPermission) }
      : { label: t("common.openSystemSettings"), onPress: () => void Linking.openSettings() };
    return <EmptyState icon={CameraIcon} title={t("ui.cameraNeeded")} action={action} />;
  }
  return (
    <CameraView
      aria-label={t("ui.cameraPreview")}
      style={styles.camera}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden" },
});
