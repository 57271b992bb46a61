import type { LucideIcon } from "lucide-react-native";
import CreditCardIcon from "lucide-react-native/icons/credit-card";
import IdCardIcon from "lucide-react-native/icons/id-card";
import KeyRoundIcon from "lucide-react-native/icons/key-round";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import WifiIcon from "lucide-react-native/icons/wifi";
import type { ReactNode } from "react";

import type { Entry, EntryType } from "@/domain/entries/entry";
import { IconTile, LetterTile } from "@/ui/Tile";

export const TEMPLATE_ICONS: Record<EntryType, LucideIcon> = {
  login: KeyRoundIcon,
  card: CreditCardIcon,
  wifi: WifiIcon,
  note: StickyNoteIcon,
  identity: IdCardIcon,
};

export function EntryIcon({ entry, size }: { entry: Entry; size?: number }): ReactNode {
  if (entry.type !== "login") return <IconTile icon={TEMPLATE_ICONS[entry.type]} size={size} />;
  return <LetterTile name={entry.title} size={size} />;
}
