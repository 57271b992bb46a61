import type { Entry } from "../entries/entry";
import type { BreachResult } from "./breachRange";
import { MAX_WEAK_SCORE, type StrengthScore } from "./passwordStrength";

/** The most serious first. */
export const FINDINGS = ["breached", "reused", "weak", "old"] as const;
export type Finding = (typeof FINDINGS)[number];

const MAX_PASSWORD_AGE_MS = 365 * 24 * 60 * 60 * 1000;

/** What is known about one password. `score` and `breachResult` are null until they are determined. */
export interface PasswordFacts {
  /** How many entries outside the trash have the password. */
  useCount: number;
  score: StrengthScore | null;
  breachResult: BreachResult | null;
}

export const UNKNOWN_FACTS: Readonly<PasswordFacts> = { useCount: 0, score: null, breachResult: null };

/** Covers the entries outside the trash that have a password. Every count is a count of entries. */
export interface AuditReport {
  entriesByFinding: Record<Finding, Entry[]>;
  auditedCount: number;
  /** Entries with at least one finding. */
  flaggedCount: number;
  /** Entries without a breach result. */
  uncheckedCount: number;
  /** The time of the oldest breach result, or null when there is none. */
  oldestCheckedAt: number | null;
}

/** Returns the findings in the order of FINDINGS. */
export function listFindings(entry: Entry, facts: PasswordFacts, now: number): Finding[] {
  const findings: Finding[] = [];
  if (!entry.password) return findings;
  if (facts.breachResult && facts.breachResult.breachCount > 0) findings.push("breached");
  if (facts.useCount > 1) findings.push("reused");
  if (facts.score !== null && facts.score <= MAX_WEAK_SCORE) findings.push("weak");
  if (now - entry.passwordChangedAt > MAX_PASSWORD_AGE_MS) findings.push("old");
  return findings;
}

export function buildAuditReport(
  entries: Entry[],
  factsByPassword: ReadonlyMap<string, PasswordFacts>,
  now: number,
): AuditReport {
  const report: AuditReport = {
    entriesByFinding: { breached: [], reused: [], weak: [], old: [] },
    auditedCount: 0,
    flaggedCount: 0,
    uncheckedCount: 0,
    oldestCheckedAt: null,
  };
  for (const entry of entries) {
    if (!entry.password) continue;
    const facts = factsByPassword.get(entry.password) ?? UNKNOWN_FACTS;
    const findings = listFindings(entry, facts, now);
    for (const finding of findings) report.entriesByFinding[finding].push(entry);
    report.auditedCount += 1;
    if (findings.length > 0) report.flaggedCount += 1;
    if (facts.breachResult) {
      report.oldestCheckedAt = Math.min(report.oldestCheckedAt ?? Infinity, facts.breachResult.checkedAt);
    } else {
      report.uncheckedCount += 1;
    }
  }
  return report;
}

/** Returns null instead of 0 breached entries while a password is unchecked, since that does not mean safe. */
export function countFinding(report: AuditReport, finding: Finding): number | null {
  const entryCount = report.entriesByFinding[finding].length;
  return finding === "breached" && entryCount === 0 && report.uncheckedCount > 0 ? null : entryCount;
}
