import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import { memo, type ReactNode } from "react";

import { EntryRow } from "@/components/EntryRow";
import type { Entry } from "@/domain/entries/entry";
import { Icon } from "@/ui/Icon";

interface SelectableEntryRowProps {
  entry: Entry;
  isSelected: boolean;
  onToggle: (entryId: string) => void;
}

export const SelectableEntryRow = memo(function SelectableEntryRow({
  entry,
  isSelected,
  onToggle,
}: SelectableEntryRowProps): ReactNode {
  return (
    <EntryRow
      entry={entry}
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheckIcon : CircleIcon}
          color={isSelected ? "accent" : "control"}
          size={24}
        />
      }
      onPress={() => onToggle(entry.id)}
    />
  );
});
