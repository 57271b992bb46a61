import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import type { ButtonAction } from "./Button";
import { ColorDot } from "./ColorDot";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

interface ChipProps extends ButtonAction {
  /** Omit it for a chip that runs an action instead of selecting a filter. */
  isSelected?: boolean;
  icon?: LucideIcon;
  dotColor?: string;
}

export function Chip({ label, onPress, isSelected, icon, dotColor }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const labelColor = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.card }]}>
        {icon && <Icon icon={icon} color={labelColor} size={15} />}
        {dotColor ? <ColorDot color={dotColor} /> : null}
        <Text variant="control" color={labelColor}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
