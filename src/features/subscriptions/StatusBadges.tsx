import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SubscriptionStatus } from "@/domain/subscriptions/status";
import { Badge } from "@/ui/Badge";
import { SPACING } from "@/ui/tokens";

interface StatusBadgesProps {
  status: SubscriptionStatus;
  isCardExpiring?: boolean;
  isLinkRemoved?: boolean;
}

export function StatusBadges({ status, isCardExpiring, isLinkRemoved }: StatusBadgesProps): ReactNode {
  const { t } = useTranslation();
  if (status.state !== "billed") return null;
  if (!(status.isRenewingSoon || status.isInTrial || isCardExpiring || isLinkRemoved)) return null;
  return (
    <View style={styles.badges}>
      {status.isRenewingSoon && <Badge tone="warning" label={t("subscriptions.status.renewingSoon")} />}
      {status.isInTrial && <Badge tone="accent" label={t("subscriptions.status.freeTrial")} />}
      {isCardExpiring && <Badge tone="danger" label={t("subscriptions.status.updateCard")} />}
      {isLinkRemoved && <Badge label={t("subscriptions.linkRemoved")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { width: "100%", flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, paddingTop: 2 },
});
