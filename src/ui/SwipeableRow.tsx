import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { ButtonAction } from "./Button";
import { CaptionedIcon } from "./CaptionedIcon";
import { useTheme } from "./theme";
import { type Tone, TONE_COLORS } from "./tokens";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 72;

export interface RowAction extends ButtonAction {
  icon: LucideIcon;
  /** A shorter `label`, shown below the icon. */
  caption?: string;
  tone?: Tone;
}

interface SwipeableRowProps {
  /** Identifies the content. The row closes when a list recycles it for other content. */
  rowKey: string;
  actions: RowAction[];
  children: ReactNode;
}

/** Props for the control inside a SwipeableRow, which offer `actions` to screen readers. */
export function getAccessibilityActionProps(actions: RowAction[]): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/** Swiping left reveals `actions`. Each of them must also be reachable without swiping. */
export function SwipeableRow({ rowKey, actions, children }: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openedRowKey, setOpenedRowKey] = useState<string | null>(null);

  useEffect(() => {
    if (openedRowKey !== null && openedRowKey !== rowKey) swipeableRef.current?.reset();
  }, [openedRowKey, rowKey]);

  function renderAction({ label, caption = label, icon, tone = "neutral", onPress }: RowAction): ReactNode {
    const { foreground, background } = TONE_COLORS[tone];
    return (
      <Touchable
        key={label}
        aria-label={label}
        style={[styles.action, { backgroundColor: colors[background] }]}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
      >
        <CaptionedIcon icon={icon} caption={caption} color={foreground} />
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenedRowKey(rowKey)}
      onSwipeableClose={() => setOpenedRowKey(null)}
      // A closed row mounts no buttons, so that scrolling stays cheap and screen readers find none behind it.
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {openedRowKey === rowKey && actions.map(renderAction)}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
