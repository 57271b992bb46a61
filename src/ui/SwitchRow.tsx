import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";
import { useTheme } from "./theme";
import { RADIUS } from "./tokens";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "leading"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch is drawn instead of being a second, nested one. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.checked,
        { backgroundColor: value ? colors.success : colors.control },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  checked: { alignItems: "flex-end" },
  thumb: { width: 23, height: 23, borderRadius: RADIUS.pill },
});
