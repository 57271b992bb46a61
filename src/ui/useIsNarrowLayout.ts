import { useWindowDimensions } from "react-native";

import { useTheme } from "./theme";

const MIN_SIDE_BY_SIDE_WIDTH = 300;

/** True when the window is too narrow, at the current text size, for text to sit side by side. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * useTheme().textScale) < MIN_SIDE_BY_SIDE_WIDTH;
}
