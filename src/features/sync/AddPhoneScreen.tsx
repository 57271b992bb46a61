import CheckIcon from "lucide-react-native/icons/check";
import ClockIcon from "lucide-react-native/icons/clock";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { StatusCard } from "@/components/StatusCard";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useDraftState } from "@/hooks/useDraftState";
import type { ScreenProps } from "@/routes";
import { ignoreError } from "@/stores/store";
import type { PairingOffer } from "@/sync/pairingOffer";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenLayout } from "@/ui/ScreenLayout";

import { PairingCodeCard } from "./PairingCodeCard";
import { PairingSteps } from "./PairingSteps";
import { usePairingStatus } from "./usePairingStatus";
import { useSyncAction } from "./useSyncAction";

function PairingProgress({ offer, onRenew }: { offer: PairingOffer; onRenew: () => void }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const navigation = useAppNavigation();
  const status = usePairingStatus(offer);

  // Going back cancels the code. A lock unmounts the screen without this event, so the code stays valid.
  useEffect(
    () =>
      navigation.addListener(
        "beforeRemove",
        () => void sync.cancelPairing(offer.deviceId).catch(ignoreError),
      ),
    [navigation, offer.deviceId, sync],
  );

  if (status === "claimed") {
    return (
      <EmptyState
        icon={SmartphoneIcon}
        tone="accent"
        title={t("sync.addPhone.claimedTitle")}
        message={t("sync.addPhone.claimedMessage")}
      />
    );
  }
  if (status === "completed") {
    return (
      <EmptyState
        icon={CheckIcon}
        tone="success"
        title={t("sync.addPhone.completedTitle")}
        message={t("sync.addPhone.completedMessage")}
        action={{ label: t("common.done"), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (status === "expired") {
    return (
      <EmptyState
        icon={ClockIcon}
        tone="warning"
        title={t("sync.addPhone.expiredTitle")}
        message={t("sync.addPhone.expiredMessage")}
        action={{ label: t("sync.addPhone.renew"), onPress: onRenew }}
      />
    );
  }
  return <PairingCodeCard offer={offer} />;
}

export function AddPhoneScreen({ navigation }: ScreenProps<"AddPhone">): ReactNode {
  const { t } = useTranslation();
  const { sync } = useStores();
  const [offer, setOffer] = useDraftState<PairingOffer | null>(null);
  const [isConfirmingPin, setIsConfirmingPin] = useState(false);
  const [createOffer, isCreating] = useSyncAction(async () => {
    setOffer(null);
    setOffer(await sync.createPairingOffer());
  });

  return (
    <ScreenLayout title={t("sync.addPhone.title")} onBack={() => navigation.goBack()}>
      {offer ? (
        <PairingProgress offer={offer} onRenew={() => setIsConfirmingPin(true)} />
      ) : (
        <StatusCard
          icon={QrCodeIcon}
          tone="accent"
          title={t("sync.addPhone.introTitle")}
          message={t("sync.addPhone.introMessage")}
        >
          <Button
            label={t("sync.addPhone.showCode")}
            isLoading={isCreating}
            onPress={() => setIsConfirmingPin(true)}
          />
        </StatusCard>
      )}
      {!offer && <PairingSteps />}
      {isConfirmingPin && (
        <ConfirmPinSheet onConfirmed={createOffer} onClose={() => setIsConfirmingPin(false)} />
      )}
    </ScreenLayout>
  );
}
