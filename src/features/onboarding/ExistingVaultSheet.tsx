import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";
import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { VaultSourceRoute } from "@/routes/settingsRoutes";
import { ListRow } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

const VAULT_SOURCES = [
  { name: "backup", route: "RestoreBackup", icon: ArchiveRestoreIcon },
  { name: "otherPhone", route: "JoinVault", icon: SmartphoneIcon },
  { name: "recoveryKey", route: "RecoverFromCloud", icon: LifeBuoyIcon },
] as const;

interface ExistingVaultSheetProps {
  /** Called after `onClose`. */
  onSelect: (route: VaultSourceRoute) => void;
  onClose: () => void;
}

export function ExistingVaultSheet({ onSelect, onClose }: ExistingVaultSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectRoute(route: VaultSourceRoute): void {
    onClose();
    onSelect(route);
  }

  return (
    <Sheet title={t("onboarding.existingVault.title")} onClose={onClose}>
      <Section footnote={t("onboarding.existingVault.footnote")}>
        {VAULT_SOURCES.map(({ name, route, icon }) => (
          <ListRow
            key={name}
            hasChevron
            leading={<RowIcon icon={icon} />}
            title={t(`onboarding.existingVault.${name}.title`)}
            subtitle={t(`onboarding.existingVault.${name}.message`)}
            onPress={() => selectRoute(route)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
