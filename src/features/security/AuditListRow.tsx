import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EntryRow } from "@/components/EntryRow";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { SectionHeading } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/tokens";

import type { AuditRow } from "./auditRows";

interface AuditListRowProps {
  row: AuditRow;
  onSelectEntry: (entryId: string) => void;
}

export function AuditListRow({ row, onSelectEntry }: AuditListRowProps): ReactNode {
  const { t } = useTranslation();
  switch (row.type) {
    case "heading":
      return (
        <View style={styles.heading}>
          <SectionHeading title={t(`security.findings.${row.finding}.name`)} />
          <Text variant="secondary" style={styles.inset}>
            {t(`security.findings.${row.finding}.advice`)}
          </Text>
        </View>
      );
    case "groupLabel":
      return (
        <Text variant="control" color="secondaryText" style={[styles.inset, styles.groupLabel]}>
          {t("security.reusedGroup", { count: row.entryCount })}
        </Text>
      );
    case "entry":
      return (
        <View style={row.isLast && styles.lastRow}>
          <Card isFirst={row.isFirst} isLast={row.isLast}>
            <EntryRow
              hasChevron
              entry={row.entry}
              value={row.isBilled && <Badge label={t("security.billed")} />}
              onPress={() => onSelectEntry(row.entry.id)}
            />
          </Card>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  inset: { paddingHorizontal: SPACING.xs },
  groupLabel: { paddingBottom: SPACING.sm },
  lastRow: { paddingBottom: SPACING.md },
});
