import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { SheetThemeProvider, useTheme } from "./theme";
import { RADIUS, SHEET_COLORS, SPACING } from "./tokens";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

/** Keeps the error or strength meter below the focused field visible. */
const KEYBOARD_OFFSET = 72;

interface FormLayoutProps {
  title: string;
  onClose: () => void;
  onSave: () => void;
  isSaving: boolean;
  /** Why the last save failed. It stays visible above the scrolling fields. */
  errorMessage?: string;
  children: ReactNode;
}

/** An editor screen in the shape of a sheet: close on the left, Save on the right. */
export function FormLayout({
  title,
  onClose,
  onSave,
  isSaving,
  errorMessage,
  children,
}: FormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.fill, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.sm }]}>
      <SheetThemeProvider>
        <View style={[styles.sheet, { backgroundColor: SHEET_COLORS[colorScheme].page }]}>
          <View style={styles.header}>
            <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
            {!isNarrow && (
              <Text role="heading" variant="strong" isCentered numberOfLines={2} style={styles.fill}>
                {title}
              </Text>
            )}
            <Button isCompact label={t("common.save")} isLoading={isSaving} onPress={onSave} />
          </View>
          {errorMessage ? (
            <View style={styles.error}>
              <Banner tone="danger" message={errorMessage} />
            </View>
          ) : null}
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {isNarrow && (
              <Text role="heading" variant="section">
                {title}
              </Text>
            )}
            {children}
          </KeyboardAwareScrollView>
        </View>
      </SheetThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { flex: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
