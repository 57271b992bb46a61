import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { type ColorName, RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

const VARIANT_COLORS: Record<
  ButtonVariant | "disabled",
  { label: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { label: "onPrimary", background: "primary", border: "primary" },
  secondary: { label: "text", background: "card", border: "border" },
  danger: { label: "danger", border: "danger" },
  text: { label: "text" },
  disabled: { label: "secondaryText", background: "fill", border: "fill" },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** For headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Distinguishes buttons that repeat one label, such as "Restore" in each row. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { label: labelColor, background, border } = VARIANT_COLORS[isDisabled ? "disabled" : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.fullSize,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isLoading && <Icon icon={icon} color={labelColor} size={18} />}
      <Text variant="strong" color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  fullSize: { minHeight: 52, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
});
