import { CameraView, useCameraPermissions } from "expo-camera";
import CameraIcon from "lucide-react-native/icons/camera";
import CameraOffIcon from "lucide-react-native/icons/camera-off";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { useServices, useStores } from "@/hooks/appContext";
import type { QrScannerProps } from "@/services/nativeViews";
import { EmptyState } from "@/ui/EmptyState";
import { RADIUS } from "@/ui/tokens";

export function QrScanner({ onScan }: QrScannerProps): ReactNode {
  const { t } = useTranslation();
  const { autoLock } = useStores();
  const { appLifecycle } = useServices();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasMountError, setHasMountError] = useState(false);

  // The user may return from the system settings with the permission granted.
  useEffect(() => appLifecycle.subscribe(() => void refreshPermission()), [appLifecycle, refreshPermission]);

  if (!permission) return null;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t("ui.allowCamera"), onPress: () => void autoLock.runWithSystemDialog(requestPermission) }
      : { label: t("common.openSystemSettings"), onPress: () => void Linking.openSettings() };
    return <EmptyState icon={CameraIcon} title={t("ui.cameraNeeded")} action={action} />;
  }
  if (hasMountError) {
    return (
      <EmptyState
        icon={CameraOffIcon}
        tone="warning"
        title={t("totp.cameraFailed")}
        message={t("totp.cameraFailedHint")}
        action={{ label: t("common.tryAgain"), onPress: () => setHasMountError(false) }}
      />
    );
  }
  return (
    <View style={styles.preview}>
      <CameraView
        accessible
        aria-label={t("ui.cameraPreview")}
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasMountError(true)}
      />
      <View style={styles.viewfinder} />
    </View>
  );
}

// The camera's image is the same in both themes, so these colors are too.
const styles = StyleSheet.create({
  preview: { aspectRatio: 1, borderRadius: RADIUS.card, overflow: "hidden", backgroundColor: "black" },
  viewfinder: {
    flex: 1,
    margin: "12%",
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: "white",
    pointerEvents: "none",
  },
});
