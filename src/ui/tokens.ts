import { Platform } from "react-native";

const LIGHT_COLORS = {
  page: "#F4F2EE",
  card: "#FFFFFF",
  fill: "#E9E5DE",
  divider: "#EEEBE5",
  border: "#E4E0D8",
  /** Outlines and tracks that identify a control. */
  control: "#878279",
  text: "#1C1B19",
  bodyText: "#4A4741",
  secondaryText: "#67635C",
  primary: "#141414",
  onPrimary: "#FDFDFC",
  danger: "#B52F26",
  dangerTint: "#FDEDEB",
  warning: "#874300",
  warningTint: "#FFF6E8",
  success: "#26704A",
  successTint: "#E8F2EC",
  accent: "#27388B",
  accentTint: "#ECEAF6",
  scrim: "#14120F73",
};
export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Colors = {
  page: "#0E0D0C",
  card: "#1F1E1C",
  fill: "#2F2D2A",
  divider: "#2C2A27",
  border: "#3A3733",
  control: "#807B73",
  text: "#F2EFEA",
  bodyText: "#C9C4BA",
  secondaryText: "#AAA59C",
  primary: "#EDEDEC",
  onPrimary: "#0E0E0E",
  danger: "#F27A6D",
  dangerTint: "#44221D",
  warning: "#F2A64F",
  warningTint: "#44351D",
  success: "#62D092",
  successTint: "#1B3A29",
  accent: "#7C97F4",
  accentTint: "#241D44",
  scrim: "#000000A6",
};

export const PAGE_COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A dark sheet is one step lighter than the page behind it, and so is everything on it. */
export const SHEET_COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: { ...DARK_COLORS, page: "#1A1918", card: "#2B2927", fill: "#3A3733", divider: "#3A3733" },
};

export const TONE_COLORS = {
  neutral: { foreground: "bodyText", background: "fill" },
  accent: { foreground: "accent", background: "accentTint" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONE_COLORS;

export const FONTS = {
  regular: "Geist_400Regular",
  semiBold: "Geist_600SemiBold",
  mono: "GeistMono_500Medium",
} as const;

export const TEXT_VARIANTS = {
  pageTitle: { fontSize: 34, lineHeight: 42, fontFamily: FONTS.semiBold, letterSpacing: -0.5 },
  total: { fontSize: 32, lineHeight: 40, fontFamily: FONTS.semiBold, letterSpacing: -0.5 },
  code: { fontSize: 26, lineHeight: 32, fontFamily: FONTS.mono, letterSpacing: 1 },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONTS.semiBold, letterSpacing: -0.2 },
  section: { fontSize: 20, lineHeight: 28, fontFamily: FONTS.semiBold },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semiBold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  mono: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.mono },
  control: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.semiBold },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  label: { fontSize: 12, lineHeight: 17, fontFamily: FONTS.regular },
  badge: { fontSize: 11, lineHeight: 16, fontFamily: FONTS.semiBold },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 6, tile: 10, card: 16, sheet: 28, pill: 999 } as const;
export const ICON_SIZE = 20;
export const TILE_SIZE = 36;
export const TAB_BAR_HEIGHT = 56;
export const TOUCH_TARGET_SIZE = Platform.OS === "android" ? 48 : 44;
export const FLOATING_SHADOW = "0 6px 20px rgba(20, 18, 15, 0.14)";
