import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { useRowStyle } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { type ColorName, SPACING } from "./tokens";
import { Touchable } from "./Touchable";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** A setting's value, an amount or badges. It moves below the title when the two do not fit on one line. */
  value?: ReactNode;
  leading?: ReactNode;
  /** Stays at the right edge. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** For users' own text, which has no length limit. The app's labels wrap instead. */
  isTruncated?: boolean;
  /** Defaults to `isTruncated`. */
  isSubtitleTruncated?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron,
  isTruncated,
  isSubtitleTruncated = isTruncated,
  isHighlighted,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const rowStyle = [useRowStyle(), isHighlighted && { backgroundColor: colors.accentTint }];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.labels, isTruncated && styles.truncatedLabels]}>
          <Text color={titleColor} numberOfLines={isTruncated ? 1 : undefined}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={isSubtitleTruncated ? 1 : undefined}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {typeof value === "string" ? (
          <Text color="secondaryText" numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRightIcon} color="secondaryText" size={18} />}
    </>
  );

  if (!onPress)
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} onLongPress={onLongPress} style={rowStyle} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    rowGap: 2,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  truncatedLabels: { flexBasis: "50%" },
  value: { flexShrink: 1 },
});
