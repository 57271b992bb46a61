import { type ReactNode, use, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { FLOATING_ACTION_BUTTON_SIZE } from "./FloatingActionButton";
import { useTabBarInset } from "./TabBar";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { ToastContext } from "./toast";
import { FLOATING_SHADOW, RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

const TOAST_DURATION_MS = 6000;

export function ToastHost(): ReactNode {
  const store = use(ToastContext);
  const { toast, hostIds, hasFloatingButton, hideToast } = useStore(store);
  const hostId = useId();
  const { colors } = useTheme();
  const isStacked = useIsNarrowLayout();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const floatingButtonInset = hasFloatingButton ? FLOATING_ACTION_BUTTON_SIZE + SPACING.md : 0;
  const bottom = Math.max(useTabBarInset() + floatingButtonInset, keyboardHeight + SPACING.md);

  useEffect(() => {
    // An earlier toast would cover the buttons of a sheet that has just opened.
    if (store.getState().hostIds.length > 0) store.getState().hideToast();
    store.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => store.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast || hostIds.at(-1) !== hostId) return null;

  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View style={[styles.host, { bottom }]}>
      {/* A toast without an action lets taps through to the controls that it covers. */}
      <View
        style={[
          styles.toast,
          isStacked && styles.stackedToast,
          !toast.action && styles.passive,
          { backgroundColor: colors.primary, borderColor: colors.page },
        ]}
      >
        <Text role="status" variant="control" color="onPrimary" numberOfLines={6} style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable onPress={runAction} style={[styles.action, isStacked && styles.stackedAction]}>
            <Text variant="control" color="onPrimary" isCentered style={styles.actionLabel}>
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    maxWidth: "100%",
    paddingHorizontal: 20,
    // Separates the toast from a primary button behind it.
    borderWidth: 2,
    borderRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  stackedToast: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  passive: { pointerEvents: "none" },
  message: { flexShrink: 1, marginVertical: SPACING.md },
  action: { justifyContent: "center", maxWidth: "50%" },
  stackedAction: { alignSelf: "flex-end", maxWidth: "100%", marginTop: -SPACING.md },
  actionLabel: { textDecorationLine: "underline" },
});
