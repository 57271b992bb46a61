import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionedIcon } from "./CaptionedIcon";
import type { RowAction } from "./SwipeableRow";
import { useTheme } from "./theme";
import { RADIUS, SPACING, TONE_COLORS } from "./tokens";
import { Touchable } from "./Touchable";
import { useHiddenTabBar } from "./useHiddenTabBar";

export interface ToolbarAction extends RowAction {
  isDisabled?: boolean;
}

/** For the footer of a tab, where it replaces the tab bar. */
export function Toolbar({ actions }: { actions: ToolbarAction[] }): ReactNode {
  const { colors } = useTheme();
  useHiddenTabBar();
  return (
    <View role="toolbar" style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      {actions.map(({ label, caption = label, icon, tone = "neutral", isDisabled, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <CaptionedIcon
            icon={icon}
            caption={caption}
            color={isDisabled ? "control" : TONE_COLORS[tone].foreground}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  action: { flexGrow: 1, flexShrink: 1, alignItems: "center", justifyContent: "center" },
});
