import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import LockIcon from "lucide-react-native/icons/lock";
import PinIcon from "lucide-react-native/icons/rectangle-ellipsis";
import AutofillIcon from "lucide-react-native/icons/text-cursor-input";
import TimerIcon from "lucide-react-native/icons/timer";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ConfirmPinSheet } from "@/components/ConfirmPinSheet";
import { useStores } from "@/hooks/appContext";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { Banner } from "@/ui/Banner";
import { ListRow } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { Section } from "@/ui/Section";
import { SelectRow } from "@/ui/SelectRow";

import { LockMethodRow } from "./LockMethodRow";
import { LinkRow } from "./SettingsRows";

const AUTO_LOCK_DELAYS_IN_MINUTES = [0, 1, 5, 15];

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { autofill, recovery, session } = useStores();
  const autofillStatus = useStore(autofill, (state) => state.status);
  const autoLockSec = useStore(session, (state) => state.autoLockSec);
  const hasRecoveryKey = useStore(recovery, (state) => state.hasRecoveryKey);
  const [setAutoLockSec] = useAsyncAction(session.setAutoLockSec);
  const [isConfirmingPin, setIsConfirmingPin] = useState(false);
  const autoLockOptions = AUTO_LOCK_DELAYS_IN_MINUTES.map((count) => ({
    value: count * 60,
    label: count === 0 ? t("settings.autoLock.immediately") : t("settings.autoLock.minutes", { count }),
  }));

  return (
    <Section label={t("common.tabs.security")}>
      <LockMethodRow />
      <SelectRow
        leading={<RowIcon icon={TimerIcon} />}
        title={t("settings.autoLock.title")}
        options={autoLockOptions}
        value={autoLockSec}
        onChange={setAutoLockSec}
      >
        <Banner message={t("settings.autoLock.hint")} />
      </SelectRow>
      <LinkRow icon={PinIcon} title={t("settings.changePin")} onPress={() => setIsConfirmingPin(true)} />
      <LinkRow
        icon={LifeBuoyIcon}
        title={t("settings.recoveryKey")}
        value={t(hasRecoveryKey ? "common.on" : "settings.notSetUp")}
        onPress={() => navigation.navigate("RecoveryKey")}
      />
      <LinkRow
        icon={AutofillIcon}
        title={t("autofill.setup.title")}
        value={autofillStatus && t(autofillStatus.isEnabled ? "common.on" : "common.off")}
        onPress={() => navigation.navigate("AutofillSetup")}
      />
      <ListRow
        leading={<RowIcon icon={LockIcon} />}
        title={t("settings.lockNow")}
        onPress={session.lockVault}
      />
      {isConfirmingPin && (
        <ConfirmPinSheet
          onConfirmed={() => navigation.navigate("ChangePin")}
          onClose={() => setIsConfirmingPin(false)}
        />
      )}
    </Section>
  );
}
