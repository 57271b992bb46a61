import type { LucideIcon } from "lucide-react-native";
import FingerprintIcon from "lucide-react-native/icons/fingerprint-pattern";
import ScanFaceIcon from "lucide-react-native/icons/scan-face";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { BiometricType } from "@/services/biometrics";

import { useServices } from "./appContext";

const ICONS = { face: ScanFaceIcon, fingerprint: FingerprintIcon };
const IOS_NAMES = { face: "faceId", fingerprint: "touchId" } as const;

interface BiometricMethod {
  name: BiometricType | "faceId" | "touchId";
  icon: LucideIcon;
  /** Such as "Use Face ID". */
  label: string;
}

/** The phone's enrolled biometric method, or null. It is read again when the app returns to the foreground. */
export function useBiometricMethod(): BiometricMethod | null {
  const { t } = useTranslation();
  const { appLifecycle, biometrics } = useServices();
  const [type, setType] = useState<BiometricType | null>(null);

  useEffect(() => {
    function readEnrolledType(): void {
      biometrics.getEnrolledType().then(setType, () => setType(null));
    }
    readEnrolledType();
    return appLifecycle.subscribe((visibility) => {
      if (visibility === "active") readEnrolledType();
    });
  }, [appLifecycle, biometrics]);

  if (!type) return null;
  const name = Platform.OS === "ios" ? IOS_NAMES[type] : type;
  return { name, icon: ICONS[type], label: t(`lock.biometrics.${name}`) };
}
