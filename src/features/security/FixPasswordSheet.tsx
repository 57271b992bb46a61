import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FindingRows } from "@/components/FindingRows";
import { PasswordFixRows } from "@/components/PasswordFixRows";
import type { Entry } from "@/domain/entries/entry";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

export function FixPasswordSheet({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openEntry(): void {
    onClose();
    navigation.navigate("EntryDetail", { entryId: entry.id });
  }

  return (
    <Sheet title={entry.title} onClose={onClose}>
      <Card>
        <FindingRows entry={entry} />
      </Card>
      <Section label={t("security.fix.label")} footnote={t("security.fix.note")}>
        <PasswordFixRows hasSiteLink entry={entry} onNavigate={onClose} />
      </Section>
      <Button variant="secondary" label={t("security.fix.viewEntry")} onPress={openEntry} />
    </Sheet>
  );
}
