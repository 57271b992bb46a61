import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/routes";
import { Card, PaddedCard } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListScreenLayout } from "@/ui/ListScreenLayout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";

interface PackageLicense {
  name: string;
  license: string;
  /** The index in `texts`, or null for a package that ships no license file. */
  textIndex: number | null;
}

/** `npm run generate:licenses` writes the file. It is required here so that startup does not evaluate it. */
function loadLicenses(): { packages: PackageLicense[]; texts: string[] } {
  return require("./licenses.generated.json");
}

export function LicensesScreen({ navigation }: ScreenProps<"Licenses">): ReactNode {
  const { t } = useTranslation();
  const { packages, texts } = loadLicenses();
  const [openedPackage, setOpenedPackage] = useState<PackageLicense | null>(null);

  return (
    <>
      <ListScreenLayout
        title={t("settings.licenses.title")}
        subtitle={t("settings.licenses.subtitle")}
        onBack={() => navigation.goBack()}
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <Card isFirst={index === 0} isLast={index === packages.length - 1}>
            <ListRow
              hasChevron
              title={item.name}
              subtitle={item.license}
              onPress={() => setOpenedPackage(item)}
            />
          </Card>
        )}
      />
      {openedPackage && (
        <Sheet title={openedPackage.name} onClose={() => setOpenedPackage(null)}>
          <PaddedCard>
            <Text selectable variant="secondary" color="bodyText">
              {openedPackage.textIndex === null
                ? t("settings.licenses.noText", { license: openedPackage.license })
                : texts[openedPackage.textIndex]}
            </Text>
          </PaddedCard>
        </Sheet>
      )}
    </>
  );
}
