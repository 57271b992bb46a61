import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TEMPLATE_ICONS } from "@/components/EntryIcon";
import { ENTRY_TYPES } from "@/domain/entries/entry";
import { usePlanLimitGuard } from "@/hooks/usePlanLimit";
import type { ScreenProps } from "@/routes";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { ScreenLayout } from "@/ui/ScreenLayout";

export function TemplatePickerScreen({ navigation, route }: ScreenProps<"TemplatePicker">): ReactNode {
  const { t } = useTranslation();
  const guardPlanLimit = usePlanLimitGuard("entry");
  return (
    <ScreenLayout title={t("entries.templates.title")} onBack={() => navigation.goBack()}>
      <Card>
        {ENTRY_TYPES.map((type) => (
          <ListRow
            key={type}
            aria-label={t(`entries.types.${type}`)}
            accessibilityHint={t(`entries.templates.${type}`)}
            title={t(`entries.types.${type}`)}
            subtitle={t(`entries.templates.${type}`)}
            leading={<RowIcon icon={TEMPLATE_ICONS[type]} />}
            hasChevron
            onPress={() => guardPlanLimit(() => navigation.replace("EntryEditor", { type, ...route.params }))}
          />
        ))}
      </Card>
    </ScreenLayout>
  );
}
