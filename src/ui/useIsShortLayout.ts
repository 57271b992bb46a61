import { useWindowDimensions } from "react-native";

import { useTheme } from "./theme";

const MIN_FULL_LAYOUT_HEIGHT = 640;

/** True when the window is too short, at the current text size, for decorations beside the controls. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / (fontScale * useTheme().textScale) < MIN_FULL_LAYOUT_HEIGHT;
}
