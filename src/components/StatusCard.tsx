import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PaddedCard } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { IconTile } from "@/ui/Tile";
import { SPACING, type Tone } from "@/ui/tokens";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

export interface StatusCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** The card at the top of a screen that says what state its feature is in. */
export function StatusCard({ icon, tone, title, message, children }: StatusCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <PaddedCard>
      <View style={[styles.summary, !isNarrow && styles.row]}>
        <IconTile icon={icon} tone={tone} size={44} />
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {children}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  row: { flexDirection: "row" },
  text: { flexShrink: 1, gap: 2 },
});
