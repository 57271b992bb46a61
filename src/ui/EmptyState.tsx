import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, type ButtonAction } from "./Button";
import { PaddedCard } from "./Card";
import { Text } from "./Text";
import { IconTile } from "./Tile";
import { SPACING, type Tone } from "./tokens";
import { useIsShortLayout } from "./useIsShortLayout";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const isShortLayout = useIsShortLayout();
  return (
    <PaddedCard style={styles.card}>
      {!isShortLayout && (
        <View style={styles.tile}>
          <IconTile icon={icon} tone={tone} size={56} />
        </View>
      )}
      <Text role="heading" variant="section" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="bodyText" isCentered>
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xl },
  tile: { alignItems: "center", paddingBottom: SPACING.xs },
  action: { paddingTop: SPACING.md },
});
