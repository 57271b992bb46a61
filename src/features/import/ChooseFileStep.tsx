import DownloadIcon from "lucide-react-native/icons/download";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from "@/domain/import/importResult";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useFormatLocale } from "@/hooks/useDateFormat";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ScreenLayout } from "@/ui/ScreenLayout";
import { Section } from "@/ui/Section";
import { IconTile } from "@/ui/Tile";

import type { ImportError } from "./useImportFlow";

const SOURCE_NAMES = ["browsers", "passwordManagers", "subscriptions"] as const;

interface ChooseFileStepProps {
  error?: ImportError;
  onPickFile: () => void;
  onBack: () => void;
}

export function ChooseFileStep({ error, onPickFile, onBack }: ChooseFileStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const limits = {
    rows: MAX_IMPORT_ROW_COUNT.toLocaleString(useFormatLocale()),
    megabytes: MAX_IMPORT_BYTE_COUNT / 1e6,
  };
  return (
    <ScreenLayout title={t("import.title")} onBack={onBack}>
      {error && <Banner tone="danger" message={t(`import.errors.${error}`, limits)} />}
      <EmptyState
        icon={DownloadIcon}
        title={t("import.choose.title")}
        message={t("import.choose.message")}
        action={{ label: t("import.choose.action"), onPress: onPickFile }}
      />
      <Card>
        <ListRow
          title={t("security.importCodes")}
          leading={<IconTile icon={QrCodeIcon} />}
          hasChevron
          onPress={() => navigation.navigate("AuthenticatorImport")}
        />
      </Card>
      <Section label={t("import.choose.sources")} footnote={t("import.choose.privacy")}>
        {SOURCE_NAMES.map((name) => (
          <ListRow
            key={name}
            title={t(`import.sources.${name}.title`)}
            subtitle={t(`import.sources.${name}.examples`)}
          />
        ))}
      </Section>
    </ScreenLayout>
  );
}
