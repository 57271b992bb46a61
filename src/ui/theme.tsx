import { createContext, type ReactNode, use, useMemo } from "react";

import { type Colors, type ColorScheme, PAGE_COLORS, SHEET_COLORS } from "./tokens";

interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  /** The app's text size setting, applied on top of the system's. */
  textScale: number;
}

const ThemeContext = createContext<Theme>({ colorScheme: "light", colors: PAGE_COLORS.light, textScale: 1 });

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({
  colorScheme,
  textScale,
  children,
}: Omit<Theme, "colors"> & { children: ReactNode }): ReactNode {
  const theme = useMemo(
    () => ({ colorScheme, textScale, colors: PAGE_COLORS[colorScheme] }),
    [colorScheme, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function SheetThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const pageTheme = useTheme();
  const theme = useMemo(() => ({ ...pageTheme, colors: SHEET_COLORS[pageTheme.colorScheme] }), [pageTheme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
