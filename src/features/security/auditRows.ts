import { type AuditReport, type Finding, FINDINGS } from "@/domain/audit/auditReport";
import { groupFindingEntries } from "@/domain/audit/findingGroups";
import type { Entry } from "@/domain/entries/entry";

export type AuditRow = { key: string } & (
  | { type: "heading"; finding: Finding }
  | { type: "groupLabel"; entryCount: number }
  | { type: "entry"; entry: Entry; isBilled: boolean; isFirst: boolean; isLast: boolean }
);

/** Flattens the report for a virtualized list. A null `selectedFinding` lists every finding. */
export function listAuditRows(
  report: AuditReport,
  selectedFinding: Finding | null,
  billedEntryIds: ReadonlySet<string | null>,
): AuditRow[] {
  const isBilled = (entry: Entry): boolean => billedEntryIds.has(entry.id);
  const rows: AuditRow[] = [];
  for (const finding of selectedFinding ? [selectedFinding] : FINDINGS) {
    const groups = groupFindingEntries(finding, report.entriesByFinding[finding], isBilled);
    if (groups.length > 0) rows.push({ type: "heading", key: finding, finding });
    for (const [groupIndex, group] of groups.entries()) {
      if (finding === "reused") {
        rows.push({ type: "groupLabel", key: `group:${groupIndex}`, entryCount: group.length });
      }
      group.forEach((entry, entryIndex) =>
        rows.push({
          type: "entry",
          key: `${finding}:${entry.id}`,
          entry,
          isBilled: isBilled(entry),
          isFirst: entryIndex === 0,
          isLast: entryIndex === group.length - 1,
        }),
      );
    }
  }
  return rows;
}
