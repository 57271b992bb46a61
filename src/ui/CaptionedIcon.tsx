import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { type ColorName, TEXT_VARIANTS } from "./tokens";

interface CaptionedIconProps {
  icon: LucideIcon;
  caption: string;
  color: ColorName;
}

/** As in the system's tab bars and toolbars, the caption keeps its size at every text size. */
export function CaptionedIcon({ icon, caption, color }: CaptionedIconProps): ReactNode {
  return (
    <>
      <Icon icon={icon} color={color} />
      <Text color={color} allowFontScaling={false} numberOfLines={1} style={TEXT_VARIANTS.badge}>
        {caption}
      </Text>
    </>
  );
}
