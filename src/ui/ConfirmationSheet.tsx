import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { Paragraph } from "./Paragraph";
import { Sheet } from "./Sheet";
import { SPACING } from "./tokens";

interface ConfirmationSheetProps {
  /** Names the item. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.message}>
        <Paragraph>{message}</Paragraph>
      </View>
      <Button variant={isDestructive ? "danger" : "primary"} label={confirmLabel} onPress={confirmAction} />
      <Button variant="text" label={cancelLabel ?? t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingBottom: SPACING.sm } });
