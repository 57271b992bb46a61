import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { AuditReport } from "@/domain/audit/auditReport";
import { useStores } from "@/hooks/appContext";
import { useDateFormat } from "@/hooks/useDateFormat";
import { Button } from "@/ui/Button";
import { PaddedCard } from "@/ui/Card";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { IconTile } from "@/ui/Tile";
import { SPACING } from "@/ui/tokens";

export function BreachCheckCard({ report }: { report: AuditReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { audit } = useStores();
  const breachCheck = useStore(audit, (state) => state.breachCheck);

  if (breachCheck.status === "running") {
    return (
      <PaddedCard>
        <ProgressBar label={t("security.breach.checking")} progress={breachCheck.progress} />
        <Button variant="secondary" label={t("common.cancel")} onPress={audit.cancelBreachCheck} />
      </PaddedCard>
    );
  }

  const { uncheckedCount, oldestCheckedAt } = report;
  return (
    <PaddedCard>
      <View style={styles.labels}>
        <Text variant="strong">
          {uncheckedCount > 0
            ? t("security.breach.unchecked", { count: uncheckedCount })
            : t("security.breach.title")}
        </Text>
        {uncheckedCount === 0 && oldestCheckedAt !== null && (
          <Text variant="secondary" color="bodyText">
            {t("security.breach.lastChecked", { date: formatDate(oldestCheckedAt) })}
          </Text>
        )}
        <Text variant="secondary">{t("security.breach.privacy")}</Text>
      </View>
      {breachCheck.status === "failed" && (
        <View style={styles.failure}>
          <IconTile icon={WifiOffIcon} tone="warning" />
          <View style={styles.fill}>
            <Text role="alert" variant="strong" color="warning">
              {t("security.breach.failed")}
            </Text>
            <Text variant="secondary">{t("security.breach.failedHint")}</Text>
          </View>
        </View>
      )}
      <Button
        variant={uncheckedCount > 0 ? "primary" : "secondary"}
        label={t("security.breach.checkAll")}
        onPress={() => void audit.checkAllPasswords()}
      />
    </PaddedCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  labels: { gap: 2 },
  failure: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
