import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useServices, useStores } from "@/hooks/appContext";
import type { ScreenProps } from "@/routes";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { ConflictSection } from "./ConflictSection";
import { DeleteCloudCopyButton } from "./DeleteCloudCopyButton";
import { DeviceSection } from "./DeviceSection";
import { SyncDetails } from "./SyncDetails";
import { SyncSetup } from "./SyncSetup";
import { SyncStatusCard } from "./SyncStatusCard";

export function SyncScreen({ navigation }: ScreenProps<"Sync">): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t("sync.title")} onBack={() => navigation.goBack()}>
      <SyncContent />
    </ScreenLayout>
  );
}

function SyncContent(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const { sync } = useStores();
  const isConnected = useStore(sync, (state) => state.deviceId !== null);
  const isRevoked = useStore(sync, (state) => state.problem === "unauthorized");

  if (!apiUrl) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title={t("sync.unavailable.title")}
        message={t("sync.unavailable.message")}
      />
    );
  }
  if (!isConnected) return <SyncSetup />;
  return (
    <>
      <SyncStatusCard />
      <ConflictSection />
      <SyncDetails />
      {!isRevoked && <DeviceSection />}
      {!isRevoked && <DeleteCloudCopyButton />}
    </>
  );
}
