import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { IconTile } from "./Tile";
import type { Tone } from "./tokens";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

/** The decorative icon of a ListRow. It is omitted in a narrow layout, where the label needs the width. */
export function RowIcon({ icon, tone }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return useIsNarrowLayout() ? null : <IconTile icon={icon} tone={tone} size={32} />;
}
