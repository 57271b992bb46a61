import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { ScreenFrame, type ScreenFrameProps, ScreenTitle, useContentPadding } from "./ScreenFrame";
import { SPACING } from "./tokens";

/** Keeps the focused field and its error above a footer that has moved on top of the keyboard. */
const FOOTER_KEYBOARD_OFFSET = 150;

/** A scrolling screen. It owns the header, safe areas and keyboard, and spaces its children. */
export function ScreenLayout({
  children,
  ...frameProps
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const contentPadding = useContentPadding(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={frameProps.footer ? FOOTER_KEYBOARD_OFFSET : SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}
      >
        <ScreenTitle {...frameProps} />
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.lg } });
