import { createContext, type ReactNode, use } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Logo } from "./Logo";
import { useTheme } from "./theme";

/** True while the app is not in the foreground. */
export const IsContentHiddenContext = createContext(false);

/** Hides the screen in the app switcher, and on return until auto-lock has run. Each modal needs its own. */
export function PrivacyCover(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!use(IsContentHiddenContext)) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t("ui.contentHidden")}
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.page }]}
    >
      <Logo size={80} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { alignItems: "center", justifyContent: "center" } });
