import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry } from "@/domain/entries/entry";
import { groupTotpCode } from "@/domain/totp/totpCode";
import { useTotpCode } from "@/hooks/useTotpCode";
import { useRowStyle } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";
import { Touchable } from "@/ui/Touchable";
import { useIsNarrowLayout } from "@/ui/useIsNarrowLayout";

import { EntryIcon } from "./EntryIcon";
import { TotpCountdown } from "./TotpCountdown";

function CopyCodeButton({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { code, remainingSeconds, copyCode } = useTotpCode(entry);
  if (!code) return <Text variant="secondary">{t("totp.noCode")}</Text>;
  const groupedCode = groupTotpCode(code);
  return (
    <Touchable
      aria-label={t("totp.copyCodeFor", { code: groupedCode, title: entry.title })}
      onPress={copyCode}
      style={styles.code}
    >
      <Text variant="mono">{groupedCode}</Text>
      <Icon icon={CopyIcon} color="secondaryText" size={16} />
      <TotpCountdown remainingSeconds={remainingSeconds} periodSeconds={entry.totpPeriod} />
    </Touchable>
  );
}

/** A row of a Card with two controls: the entry's name calls `onPress`, and its live code copies itself. */
export function TotpCodeRow({ entry, onPress }: { entry: Entry; onPress: () => void }): ReactNode {
  const rowStyle = useRowStyle();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[rowStyle, isNarrow && styles.stackedRow]}>
      <Touchable onPress={() => onPress()} style={[styles.entry, !isNarrow && styles.fill]}>
        <EntryIcon entry={entry} />
        <View style={styles.fill}>
          <Text numberOfLines={1}>{entry.title}</Text>
          {entry.username ? (
            <Text variant="secondary" numberOfLines={1}>
              {entry.username}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <CopyCodeButton entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stackedRow: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  code: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end", gap: SPACING.sm },
});
