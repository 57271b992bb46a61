import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { useTheme } from "./theme";
import { type ColorName, RADIUS } from "./tokens";
import { Touchable } from "./Touchable";

interface IconButtonProps extends ButtonAction {
  icon: LucideIcon;
  /** "outlined" for headers, "plain" inside rows. */
  variant?: "outlined" | "plain";
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "outlined",
  color,
  isFilled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === "outlined" && outline]}
    >
      <Icon icon={icon} color={color} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
