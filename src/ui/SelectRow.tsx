import ChevronsUpDownIcon from "lucide-react-native/icons/chevrons-up-down";
import { type ReactNode, useState } from "react";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { OptionSheet, type OptionSheetProps } from "./OptionSheet";

type SelectRowProps<Value> = Omit<OptionSheetProps<Value>, "onClose"> &
  Pick<ListRowProps, "leading" | "subtitle">;

export function SelectRow<Value>({ leading, subtitle, ...sheetProps }: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={leading}
        value={options.find((option) => option.value === value)?.label}
        trailing={<Icon icon={ChevronsUpDownIcon} color="secondaryText" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
