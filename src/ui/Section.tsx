import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "./Card";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface SectionProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows with a small label above and an explanation below, as in forms and settings. */
export function Section({ label, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {label ? (
        <Text role="heading" variant="control" color="secondaryText" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      <Card>{children}</Card>
      {footnote ? (
        <Text variant="secondary" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

/** The large heading above a list of items. */
export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section" style={styles.headingTitle}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  headingTitle: { flex: 1 },
});
