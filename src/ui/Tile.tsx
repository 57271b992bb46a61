import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { RADIUS, TILE_SIZE, type Tone, TONE_COLORS } from "./tokens";

interface TileProps {
  tone?: Tone;
  size?: number;
}

export function Tile({
  tone = "neutral",
  size = TILE_SIZE,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: (size * RADIUS.tile) / TILE_SIZE };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[TONE_COLORS[tone].background] }]}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  tone = "neutral",
  size = TILE_SIZE,
}: TileProps & { icon: LucideIcon }): ReactNode {
  return (
    <Tile tone={tone} size={size}>
      <Icon icon={icon} color={TONE_COLORS[tone].foreground} size={size / 2} />
    </Tile>
  );
}

export function LetterTile({ name, size = TILE_SIZE }: { name: string; size?: number }): ReactNode {
  const [firstCharacter = "?"] = name.trim();
  return (
    <Tile size={size}>
      <Text
        variant="strong"
        color="bodyText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {firstCharacter.toUpperCase()}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
