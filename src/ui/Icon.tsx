import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "./theme";
import { type ColorName, ICON_SIZE } from "./tokens";

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = "text", size = ICON_SIZE, isFilled }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : "none"} />
    </View>
  );
}
