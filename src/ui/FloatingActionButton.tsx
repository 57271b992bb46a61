import { useFocusEffect } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import { type ReactNode, use, useCallback } from "react";
import { StyleSheet } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { useTabBarInset } from "./TabBar";
import { useTheme } from "./theme";
import { ToastContext } from "./toast";
import { FLOATING_SHADOW, RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

export const FLOATING_ACTION_BUTTON_SIZE = 56;

export function FloatingActionButton({ label, onPress }: ButtonAction): ReactNode {
  const { colors } = useTheme();
  const bottom = useTabBarInset();
  const toastStore = use(ToastContext);

  useFocusEffect(
    useCallback(() => {
      toastStore.setState({ hasFloatingButton: true });
      return () => toastStore.setState({ hasFloatingButton: false });
    }, [toastStore]),
  );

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
