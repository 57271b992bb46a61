import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries/entry";
import { useFindings } from "@/hooks/usePasswordAudit";
import { Badge } from "@/ui/Badge";

import { FINDING_STYLES } from "./findingStyles";

/** Names the entry's most serious finding, or renders nothing. */
export function AuditBadge({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const [finding] = useFindings(entry);
  if (!finding) return null;
  return <Badge label={t(`security.findings.${finding}.name`)} tone={FINDING_STYLES[finding].tone} />;
}
