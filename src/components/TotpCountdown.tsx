import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { TEXT_VARIANTS, TILE_SIZE } from "@/ui/tokens";

const STROKE_WIDTH = 3;
const CENTER = TILE_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const EXPIRY_WARNING_SECONDS = 5;

interface TotpCountdownProps {
  remainingSeconds: number;
  periodSeconds: number;
}

export function TotpCountdown({ remainingSeconds, periodSeconds }: TotpCountdownProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = remainingSeconds <= EXPIRY_WARNING_SECONDS ? "danger" : "success";
  return (
    <View
      accessible
      role="timer"
      aria-label={t("totp.secondsLeft", { count: remainingSeconds })}
      style={styles.countdown}
    >
      <View style={styles.ring}>
        <Svg width={TILE_SIZE} height={TILE_SIZE}>
          <Circle {...RING} stroke={colors.fill} />
          <Circle
            {...RING}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingSeconds / periodSeconds)}
          />
        </Svg>
      </View>
      {/* The ring has a fixed size, so its number ignores both text size settings. */}
      <Text color={color} allowFontScaling={false} style={TEXT_VARIANTS.badge}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { width: TILE_SIZE, height: TILE_SIZE, alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
