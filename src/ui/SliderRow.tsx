import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRowStyle } from "./Card";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { SPACING, TOUCH_TARGET_SIZE } from "./tokens";

interface SliderRowProps {
  title: string;
  valueLabel: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onValueChange?: (value: number) => void;
  onSlidingComplete?: (value: number) => void;
}

export function SliderRow({ title, valueLabel, ...sliderProps }: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  const rowStyle = useRowStyle();
  return (
    <View style={rowStyle}>
      <View style={styles.fill}>
        <View style={styles.labels}>
          <Text style={styles.fill}>{title}</Text>
          <Text color="secondaryText">{valueLabel}</Text>
        </View>
        <Slider
          {...sliderProps}
          aria-label={title}
          aria-valuetext={valueLabel}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.control}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  labels: { flexDirection: "row", gap: SPACING.md, paddingTop: SPACING.xs },
  slider: { height: TOUCH_TARGET_SIZE, marginBottom: -SPACING.xs },
});
