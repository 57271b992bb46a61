import type { ReactNode } from "react";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";
import type { RowAction } from "./SwipeableRow";

interface ActionSheetProps {
  title: string;
  /** Each runs after `onClose`. */
  actions: RowAction[];
  onClose: () => void;
}

/** A row of a Card that runs an action. */
export function ActionRow({ label, icon, tone, onPress }: RowAction): ReactNode {
  const color = tone === "danger" ? "danger" : "text";
  return (
    <ListRow
      title={label}
      titleColor={color}
      leading={<Icon icon={icon} color={color} />}
      onPress={onPress}
    />
  );
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: RowAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
      </Card>
    </Sheet>
  );
}
