import KeyboardIcon from "lucide-react-native/icons/keyboard";
import ScanQrCodeIcon from "lucide-react-native/icons/scan-qr-code";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

export function PairingSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t("sync.addPhone.steps.title")} footnote={t("sync.failures.premiumRequired")}>
      <ListRow
        leading={<IconTile icon={SmartphoneIcon} />}
        title={t("sync.addPhone.steps.open")}
        subtitle={t("sync.addPhone.steps.openHint")}
      />
      <ListRow leading={<IconTile icon={ScanQrCodeIcon} />} title={t("sync.addPhone.steps.scan")} />
      <ListRow leading={<IconTile icon={KeyboardIcon} />} title={t("sync.addPhone.steps.type")} />
    </Section>
  );
}
