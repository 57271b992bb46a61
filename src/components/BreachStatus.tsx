import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import ShieldIcon from "lucide-react-native/icons/shield";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Entry } from "@/domain/entries/entry";
import { isTrashed } from "@/domain/itemBase";
import { useStores } from "@/hooks/appContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useFindings, usePasswordFacts } from "@/hooks/usePasswordAudit";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { ListRow, type ListRowProps } from "@/ui/ListRow";
import { useTheme } from "@/ui/theme";
import { IconTile } from "@/ui/Tile";
import { SPACING, TOUCH_TARGET_SIZE } from "@/ui/tokens";

import { FindingRows } from "./FindingRows";
import { PasswordFixRows } from "./PasswordFixRows";

function BreachCheckRow({ password }: { password: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const { audit, settings } = useStores();
  const isAutomatic = useStore(settings, (state) => state.checkBreachesAutomatically);
  const { breachResult } = usePasswordFacts(password);
  const [hasFailed, setHasFailed] = useState(false);
  const [checkPassword, isChecking] = useAsyncAction(
    (shouldReuseRecentResult: boolean) => {
      setHasFailed(false);
      return audit.checkPassword(password, { shouldReuseRecentResult });
    },
    () => setHasFailed(true),
  );

  const checkUnlessRecent = useEffectEvent(() => checkPassword(true));
  useEffect(() => {
    if (isAutomatic) checkUnlessRecent();
  }, [isAutomatic]);

  function describeStatus(): Pick<ListRowProps, "title" | "leading"> {
    const leading = <IconTile icon={ShieldIcon} />;
    if (isChecking) return { title: t("security.breach.checking"), leading };
    if (hasFailed) {
      return { title: t("security.breach.failed"), leading: <IconTile icon={WifiOffIcon} tone="warning" /> };
    }
    if (!breachResult) return { title: t("security.breach.notChecked"), leading };
    if (breachResult.breachCount > 0) return { title: t("security.breach.title"), leading };
    return {
      title: t("security.breach.noneFound"),
      leading: <IconTile icon={ShieldCheckIcon} tone="success" />,
    };
  }

  return (
    <ListRow
      {...describeStatus()}
      subtitle={
        breachResult
          ? t("security.breach.lastChecked", { date: formatDate(breachResult.checkedAt) })
          : undefined
      }
      trailing={
        <View style={styles.action}>
          {isChecking ? (
            <ActivityIndicator aria-hidden color={colors.secondaryText} />
          ) : (
            <IconButton
              variant="plain"
              icon={RefreshCwIcon}
              label={t("security.breach.checkOne")}
              onPress={() => checkPassword(false)}
            />
          )}
        </View>
      }
    />
  );
}

/** The detail screen's card with the breach check, the entry's findings and the way to fix them. */
export function BreachStatus({ entry }: { entry: Entry }): ReactNode {
  const findings = useFindings(entry);
  if (!entry.password || isTrashed(entry)) return null;
  return (
    <Card>
      <FindingRows entry={entry} />
      {/* A changed password starts without the previous one's pending or failed check. */}
      <BreachCheckRow key={entry.password} password={entry.password} />
      {findings.length > 0 && <PasswordFixRows entry={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { width: TOUCH_TARGET_SIZE, marginRight: -SPACING.md } });
