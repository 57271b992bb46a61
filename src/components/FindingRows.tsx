import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Finding } from "@/domain/audit/auditReport";
import type { Entry } from "@/domain/entries/entry";
import { useDateFormat, useFormatLocale } from "@/hooks/useDateFormat";
import { useFindings, usePasswordFacts } from "@/hooks/usePasswordAudit";
import { ListRow } from "@/ui/ListRow";
import { IconTile } from "@/ui/Tile";

import { FINDING_STYLES } from "./findingStyles";

/** Rows of a Card that explain each finding of `entry`. */
export function FindingRows({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const locale = useFormatLocale();
  const { formatDate } = useDateFormat();
  const findings = useFindings(entry);
  const { useCount, breachResult } = usePasswordFacts(entry.password);

  function describeFinding(finding: Finding): string {
    switch (finding) {
      case "breached": {
        const count = breachResult?.breachCount ?? 0;
        return t("security.findings.breached.detail", {
          count,
          formattedCount: count.toLocaleString(locale),
        });
      }
      case "reused":
        return t("security.findings.reused.detail", { count: useCount - 1 });
      case "weak":
        return t("security.findings.weak.detail");
      case "old":
        return t("security.findings.old.detail", { date: formatDate(entry.passwordChangedAt) });
    }
  }

  return findings.map((finding) => (
    <ListRow
      key={finding}
      leading={<IconTile {...FINDING_STYLES[finding]} />}
      title={t(`security.findings.${finding}.title`)}
      subtitle={describeFinding(finding)}
    />
  ));
}
