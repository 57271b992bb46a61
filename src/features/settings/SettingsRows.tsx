import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, type ListRowProps } from "@/ui/ListRow";
import { RowIcon } from "@/ui/RowIcon";
import { SwitchRow } from "@/ui/SwitchRow";

import { useSetting } from "./useSetting";

export function LinkRow({ icon, ...rowProps }: ListRowProps & { icon: LucideIcon }): ReactNode {
  return <ListRow hasChevron leading={<RowIcon icon={icon} />} {...rowProps} />;
}

interface SettingSwitchRowProps {
  name: "analyticsConsent" | "checkBreachesAutomatically" | "showReminderDetails" | "showSiteIcons";
  icon: LucideIcon;
}

export function SettingSwitchRow({ name, icon }: SettingSwitchRowProps): ReactNode {
  const { t } = useTranslation();
  const [value, setValue] = useSetting(name);
  return (
    <SwitchRow
      leading={<RowIcon icon={icon} />}
      title={t(`settings.switches.${name}.title`)}
      subtitle={t(`settings.switches.${name}.hint`)}
      value={value}
      onChange={setValue}
    />
  );
}
