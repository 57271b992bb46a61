import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Option } from "./OptionSheet";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { RADIUS, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="control" color={isSelected ? "onPrimary" : "bodyText"} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.xs,
  },
});
