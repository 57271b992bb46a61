import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { useTabBarInset } from "./TabBar";
import { useTheme } from "./theme";
import { FLOATING_SHADOW, RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

export const FLOATING_ACTION_BUTTON_SIZE = 56;

export function FloatingActionButton({ label, onPress }: ButtonAction): ReactNode {
  const { colors } = useTheme();
  const bottom = useTabBarInset();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.primary }]}
    >
      <Icon icon={PlusIcon} color="onPrimary" size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    width: FLOATING_ACTION_BUTTON_SIZE,
    height: FLOATING_ACTION_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
