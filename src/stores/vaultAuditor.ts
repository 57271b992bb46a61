import {
  addEntryToReport,
  type AuditReport,
  createEmptyReport,
  type PasswordFacts,
} from "@/domain/audit/auditReport";
import type { BreachResult } from "@/domain/audit/breachRange";
import { scorePassword, type StrengthScore } from "@/domain/audit/passwordStrength";
import type { Entry } from "@/domain/entries/entry";
import type { Item } from "@/domain/item";
import type { Vault } from "@/storage/vault";

import { createPasswordCache, type PasswordCache } from "./passwordCache";
import { createTimeSlicer, type TimeSlicer } from "./timeSlicer";
import type { VaultState } from "./vaultStore";

/** Holds everything that the audit knows about the passwords of one unlocked vault. */
export class VaultAuditor {
  readonly breachResults: PasswordCache<BreachResult>;
  private readonly scores: PasswordCache<StrengthScore>;
  private readonly lockController = new AbortController();
  private useCounts = new Map<string, number>();

  constructor(vault: Vault) {
    this.breachResults = createPasswordCache(vault, "breachResults");
    this.scores = createPasswordCache(vault, "strengthScores");
  }

  /** Aborts when the vault locks. */
  get lockSignal(): AbortSignal {
    return this.lockController.signal;
  }

  getFacts(password: string): PasswordFacts {
    return {
      useCount: this.useCounts.get(password) ?? 0,
      score: this.scores.getValue(password),
      breachResult: this.breachResults.getValue(password),
    };
  }

  /** Scores only the passwords without a cached score. `onProgress` receives a fraction between time slices. */
  async buildReport(
    { entries, trashedItems }: VaultState,
    onProgress: (progress: number) => void,
  ): Promise<AuditReport> {
    await Promise.all([this.scores.loadValues(), this.breachResults.loadValues()]);
    const slicer = createTimeSlicer(this.lockSignal);
    const auditedEntries = entries.filter((entry) => entry.password);
    this.useCounts = await countPasswordUses(auditedEntries, slicer);
    this.deleteUnusedResults(trashedItems);

    const report = createEmptyReport();
    const now = Date.now();
    for (const entry of auditedEntries) {
      if (slicer.isSliceExpired()) {
        onProgress(report.auditedCount / auditedEntries.length);
        await slicer.waitForNextSlice();
      }
      const facts = this.getFacts(entry.password);
      if (facts.score === undefined) {
        facts.score = scorePassword(entry.password);
        this.scores.setValue(entry.password, facts.score);
      }
      addEntryToReport(report, entry, facts, now);
    }
    return report;
  }

  async saveResults(): Promise<void> {
    await Promise.all([this.scores.saveValues(), this.breachResults.saveValues()]);
  }

  /** Stops all work and keeps its partial results. Call it before the vault closes. */
  close(): void {
    this.lockController.abort();
    void this.saveResults();
  }

  /** A trashed entry keeps its results, so that restoring it restores its badge. */
  private deleteUnusedResults(trashedItems: Item[]): void {
    const trashedPasswords = new Set(
      trashedItems.flatMap((item) => (item.kind === "entry" ? item.password : [])),
    );
    const isPasswordUsed = (password: string): boolean =>
      this.useCounts.has(password) || trashedPasswords.has(password);
    this.scores.deleteUnusedValues(isPasswordUsed);
    this.breachResults.deleteUnusedValues(isPasswordUsed);
  }
}

async function countPasswordUses(entries: Entry[], slicer: TimeSlicer): Promise<Map<string, number>> {
  const useCounts = new Map<string, number>();
  for (const { password } of entries) {
    if (slicer.isSliceExpired()) await slicer.waitForNextSlice();
    useCounts.set(password, (useCounts.get(password) ?? 0) + 1);
  }
  return useCounts;
}
