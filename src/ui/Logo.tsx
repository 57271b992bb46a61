import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { useTheme } from "./theme";

/** A key whose bow is a clock face. The drawing is the same as assets/icon.svg. */
export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={colors.primary} />
        <G fill="none" stroke={colors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={32} cy={23} r={11} strokeWidth={4} />
          <Path d="M32 34v19h8M32 45h6" strokeWidth={4} />
          <Path d="M32 17.5V23l4 2.5" strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}
