import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { PrivacyCover } from "./PrivacyCover";
import { Text } from "./Text";
import { SheetThemeProvider, useTheme } from "./theme";
import { ToastHost } from "./ToastHost";
import { RADIUS, SHEET_COLORS, SPACING } from "./tokens";

const ENTRANCE_DURATION_MS = 180;
const ENTRANCE_DISTANCE = 120;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Gives `children` the full height and no scroll view, for a virtualized list. */
  isFullHeight?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, isFullHeight }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = SHEET_COLORS[useTheme().colorScheme];
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(ENTRANCE_DISTANCE));

  // Modal's own animation stays off: iOS cannot present a sheet while another is still animating out.
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <SheetThemeProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.lg }]}
        >
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { backgroundColor: colors.page, paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
          >
            <View style={styles.header}>
              <Text role="heading" variant="section" numberOfLines={4} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
            </View>
            {isFullHeight ? (
              <View style={[styles.content, styles.fullHeight]}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
        <PrivacyCover />
      </SheetThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end" },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  fullHeight: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  title: { flex: 1, paddingLeft: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
