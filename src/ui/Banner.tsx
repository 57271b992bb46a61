import type { LucideIcon } from "lucide-react-native";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import InfoIcon from "lucide-react-native/icons/info";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ButtonAction } from "./Button";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { FONTS, RADIUS, SPACING, type Tone, TONE_COLORS } from "./tokens";
import { Touchable } from "./Touchable";
import { useIsNarrowLayout } from "./useIsNarrowLayout";

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: InfoIcon,
  accent: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
  onDismiss?: () => void;
}

export function Banner({ message, tone = "neutral", icon, action, onDismiss }: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isNarrow && <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />}
      <View style={styles.body}>
        <Text role={tone === "danger" ? "alert" : undefined} variant="control" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="control" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon={XIcon}
            color="bodyText"
            label={t("common.dismiss")}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1 },
  message: { fontFamily: FONTS.regular },
  action: { justifyContent: "center", marginBottom: -SPACING.md, marginTop: -SPACING.xs },
  actionLabel: { textDecorationLine: "underline", marginVertical: SPACING.sm },
  dismiss: { margin: -SPACING.md },
});
