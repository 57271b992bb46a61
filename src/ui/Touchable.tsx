import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { TOUCH_TARGET_SIZE } from "./tokens";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a full-size touch target and pressed feedback. */
export function Touchable({ style, role = "button", ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
