import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";

import type { Item } from "@/domain/item";
import { ColorDot } from "@/ui/ColorDot";
import { IconTile, Tile } from "@/ui/Tile";

import { EntryIcon } from "./EntryIcon";

export function ItemIcon({ item }: { item: Item }): ReactNode {
  if (item.kind === "entry") return <EntryIcon entry={item} />;
  if (item.kind === "subscription") return <IconTile icon={RepeatIcon} />;
  return (
    <Tile>
      <ColorDot color={item.color} size={16} />
    </Tile>
  );
}
