import QrCodeIcon from "lucide-react-native/icons/qr-code";
import WandSparklesIcon from "lucide-react-native/icons/wand-sparkles";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { GeneratorSheet } from "@/components/GeneratorSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { IconButton } from "@/ui/IconButton";

/** The header buttons of the Security tab. */
export function SecurityTools(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={QrCodeIcon}
        label={t("security.importCodes")}
        onPress={() => navigation.navigate("AuthenticatorImport")}
      />
      <IconButton
        icon={WandSparklesIcon}
        label={t("security.generator.title")}
        onPress={() => setIsGeneratorOpen(true)}
      />
      {isGeneratorOpen && <GeneratorSheet onClose={() => setIsGeneratorOpen(false)} />}
    </>
  );
}
