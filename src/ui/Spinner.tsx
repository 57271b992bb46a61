import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "./theme";
import { SPACING } from "./tokens";

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.secondaryText}
      style={{ padding: SPACING.xl }}
    />
  );
}
