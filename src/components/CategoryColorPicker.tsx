import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CATEGORY_COLORS } from "@/domain/category";
import { useRowStyle } from "@/ui/Card";
import { ColorDot } from "@/ui/ColorDot";
import { useTheme } from "@/ui/theme";
import { RADIUS } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";

const COLOR_NAMES = {
  "#1E72DC": "blue",
  "#B08505": "gold",
  "#AA71E3": "purple",
  "#1399B5": "teal",
  "#6785F5": "lightBlue",
  "#6E6B66": "gray",
  "#CC4268": "red",
  "#D462B2": "pink",
} as const;

interface CategoryColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function CategoryColorPicker({ value, onChange }: CategoryColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rowStyle = useRowStyle();
  return (
    <View role="radiogroup" aria-label={t("categories.color")} style={[rowStyle, styles.grid]}>
      {CATEGORY_COLORS.map((color) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={t(`categories.colors.${COLOR_NAMES[color]}`)}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.ring, { borderColor: color === value ? colors.text : colors.card }]}>
            <ColorDot color={color} size={32} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: "wrap", gap: 0 },
  cell: { width: "25%", height: 52, alignItems: "center", justifyContent: "center" },
  ring: { padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
});
