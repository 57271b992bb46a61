import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import type { ButtonAction } from "./Button";
import { CaptionedIcon } from "./CaptionedIcon";
import { useTheme } from "./theme";
import { FLOATING_SHADOW, RADIUS, SPACING, TAB_BAR_HEIGHT } from "./tokens";
import { Touchable } from "./Touchable";

interface Tab extends ButtonAction {
  icon: LucideIcon;
  isSelected: boolean;
}

function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}

/** The distance from the bottom of the screen to the free space above the tab bar. */
export function useTabBarInset(): number {
  return useTabBarBottom() + TAB_BAR_HEIGHT + SPACING.md;
}

/** Fades the scrolling content into the page, so that no text shows below or beside the tab bar. */
function ContentFade(): ReactNode {
  const { colors } = useTheme();
  const height = useTabBarInset();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="contentFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.3} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#contentFade)" />
      </Svg>
    </View>
  );
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const { colors } = useTheme();
  const bottom = useTabBarBottom();
  return (
    <>
      <ContentFade />
      <View
        role="tablist"
        style={[styles.bar, { bottom, backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {tabs.map(({ label, icon, isSelected, onPress }) => (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={[styles.tab, isSelected && { backgroundColor: colors.fill }]}
          >
            <CaptionedIcon icon={icon} caption={label} color={isSelected ? "text" : "secondaryText"} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: "row",
    padding: 3,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
  },
});
