import QrCodeIcon from "lucide-react-native/icons/qr-code";
import WandSparklesIcon from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { GeneratorSheet } from "@/components/GeneratorSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

export function SecurityTools(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);
  return (
    <Section label={t("security.tools")}>
      <ListRow
        hasChevron
        leading={<IconTile icon={WandSparklesIcon} />}
        title={t("security.generator.title")}
        onPress={() => setIsGeneratorOpen(true)}
      />
      <ListRow
        hasChevron
        leading={<IconTile icon={QrCodeIcon} />}
        title={t("security.importCodes")}
        onPress={() => navigation.navigate("AuthenticatorImport")}
      />
      {isGeneratorOpen && <GeneratorSheet onClose={() => setIsGeneratorOpen(false)} />}
    </Section>
  );
}
