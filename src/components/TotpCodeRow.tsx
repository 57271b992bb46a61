import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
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

import { EntryIcon } from "./EntryIcon";
import { TotpCountdown } from "./TotpCountdown";

function CopyCodeButton({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { code, remainingSeconds, copyCode } = useTotpCode(entry);
  if (!code)
    return (
      <Text variant="secondary" color="warning">
        {t("totp.unavailable")}
      </Text>
    );
  const groupedCode = groupTotpCode(code);
  return (
    <Touchable
      aria-label={t("totp.copyCodeFor", { code: groupedCode, title: entry.title })}
      onPress={copyCode}
      style={styles.line}
    >
      <TotpCountdown remainingSeconds={remainingSeconds} periodSeconds={entry.totpPeriod} />
      <Text variant="code" style={styles.fill}>
        {groupedCode}
      </Text>
      <Icon icon={CopyIcon} size={18} />
    </Touchable>
  );
}

/** A row of a Card with two controls: the entry's name calls `onPress`, and its live code copies itself. */
export function TotpCodeRow({ entry, onPress }: { entry: Entry; onPress: () => void }): ReactNode {
  const rowStyle = useRowStyle();
  return (
    <View style={[rowStyle, styles.row]}>
      <Touchable onPress={() => onPress()} style={styles.line}>
        <EntryIcon entry={entry} />
        <View style={styles.fill}>
          <Text numberOfLines={1}>{entry.title}</Text>
          {entry.username ? (
            <Text variant="secondary" numberOfLines={1}>
              {entry.username}
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronRightIcon} color="secondaryText" size={18} />
      </Touchable>
      <CopyCodeButton entry={entry} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
