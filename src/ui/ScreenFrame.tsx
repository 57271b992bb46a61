import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import ChevronLeftIcon from "lucide-react-native/icons/chevron-left";
import { type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ButtonAction } from "./Button";
import { FLOATING_ACTION_BUTTON_SIZE, FloatingActionButton } from "./FloatingActionButton";
import { IconButton } from "./IconButton";
import { useTabBarInset } from "./TabBar";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { SPACING, TOUCH_TARGET_SIZE } from "./tokens";

/** Below this window width, long words do not fit at the page title's size. */
const MIN_LARGE_TITLE_WIDTH = 360;

export interface ScreenFrameProps {
  title?: string;
  /** One status line below the title. */
  subtitle?: string;
  /** Gives a pushed screen its fixed bar with a back button. Without it, `actions` sit beside the title. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. On a tab, it must hide the tab bar. */
  footer?: ReactNode;
  floatingAction?: ButtonAction;
}

/** Keeps the end of the scrolling content clear of the home bar, tab bar and floating button. */
export function useContentPadding({ footer, floatingAction }: ScreenFrameProps): ViewStyle {
  const bottomInset = useBottomInset();
  const overlayHeight = footer ? 0 : bottomInset + (floatingAction ? FLOATING_ACTION_BUTTON_SIZE : 0);
  return { paddingHorizontal: SPACING.lg, paddingBottom: overlayHeight + SPACING.lg };
}

function useBottomInset(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const tabBarInset = useTabBarInset();
  const insets = useSafeAreaInsets();
  return isTabScreen ? tabBarInset : insets.bottom;
}

/** The part of the header that scrolls with the content. */
export function ScreenTitle({ title, subtitle, onBack, actions }: ScreenFrameProps): ReactNode {
  const { width } = useWindowDimensions();
  if (!title) return null;
  return (
    <View style={[styles.titleBlock, !onBack && styles.topMargin]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={width < MIN_LARGE_TITLE_WIDTH ? "title" : "pageTitle"}
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {title}
        </Text>
        {!onBack && actions}
      </View>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );
}

/** The fixed parts around the scrolling content of ScreenLayout and ListScreenLayout. */
export function ScreenFrame({
  onBack,
  actions,
  footer,
  floatingAction,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      {onBack && (
        <View style={styles.navigationBar}>
          <IconButton icon={ChevronLeftIcon} label={t("common.back")} onPress={onBack} />
          <View style={styles.fill} />
          {actions}
        </View>
      )}
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.page, paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {floatingAction && <FloatingActionButton {...floatingAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  navigationBar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  titleBlock: { gap: 2, paddingLeft: SPACING.xs },
  topMargin: { marginTop: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, minHeight: TOUCH_TARGET_SIZE },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
