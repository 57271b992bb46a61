import CopyIcon from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Entry } from "@/domain/entries/entry";
import { groupTotpCode } from "@/domain/totp/totpCode";
import { useTotpCode } from "@/hooks/useTotpCode";
import { Banner } from "@/ui/Banner";
import { Card, useRowStyle } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import { TotpCountdown } from "./TotpCountdown";

function LiveCodeCard({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const rowStyle = useRowStyle();
  const { code, remainingSeconds, copyCode } = useTotpCode(entry);
  if (!code) return <Banner tone="warning" message={t("totp.unavailable")} />;
  return (
    <Card>
      <View style={[rowStyle, styles.row]}>
        <TotpCountdown remainingSeconds={remainingSeconds} periodSeconds={entry.totpPeriod} />
        <View style={styles.body}>
          <Text variant="label">{t("totp.code")}</Text>
          <Text variant="code">{groupTotpCode(code)}</Text>
        </View>
        <IconButton variant="plain" icon={CopyIcon} label={t("totp.copyCode")} onPress={copyCode} />
      </View>
    </Card>
  );
}

/** The entry's current two-factor code. Renders nothing, and starts no timer, for an entry without one. */
export function TotpCard({ entry }: { entry: Entry }): ReactNode {
  return entry.totpSecret ? <LiveCodeCard entry={entry} /> : null;
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs },
  body: { flex: 1, gap: 2 },
});
