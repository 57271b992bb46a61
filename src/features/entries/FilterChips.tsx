import { dequal } from "dequal/lite";
import SlidersHorizontalIcon from "lucide-react-native/icons/sliders-horizontal";
import TimerIcon from "lucide-react-native/icons/timer";
import { memo, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { TEMPLATE_ICONS } from "@/components/EntryIcon";
import type { Entry } from "@/domain/entries/entry";
import { ALL_ENTRIES_FILTER, type EntryFilter, listFilterableTypes } from "@/domain/entries/entryFilter";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useCategories } from "@/hooks/useCategories";
import { Chip, ChipRow } from "@/ui/Chip";

interface FilterChipsProps {
  entries: Entry[];
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export const FilterChips = memo(function FilterChips({
  entries,
  filter,
  onChange,
}: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const categories = useCategories("entry");
  const types = useMemo(() => listFilterableTypes(entries), [entries]);

  function getSelectionProps(chipFilter: EntryFilter): { isSelected: boolean; onPress: () => void } {
    const isSelected = dequal(chipFilter, filter);
    return { isSelected, onPress: () => onChange(isSelected ? ALL_ENTRIES_FILTER : chipFilter) };
  }

  return (
    <ChipRow>
      <Chip label={t("entries.filters.all")} {...getSelectionProps(ALL_ENTRIES_FILTER)} />
      <Chip label={t("entries.filters.codes")} icon={TimerIcon} {...getSelectionProps({ kind: "codes" })} />
      {categories.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          dotColor={color}
          {...getSelectionProps({ kind: "category", categoryId: id })}
        />
      ))}
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`entries.filters.${type}`)}
          icon={TEMPLATE_ICONS[type]}
          {...getSelectionProps({ kind: "type", type })}
        />
      ))}
      <Chip
        label={t("entries.filters.manageCategories")}
        icon={SlidersHorizontalIcon}
        onPress={() => navigation.navigate("Categories", { itemKind: "entry" })}
      />
    </ChipRow>
  );
});
