import CheckIcon from "lucide-react-native/icons/check";
import type { ReactNode } from "react";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            leading={option.leading}
            trailing={option.value === value && <Icon icon={CheckIcon} />}
            onPress={() => selectOption(option)}
          />
        ))}
      </Card>
      {children}
    </Sheet>
  );
}
