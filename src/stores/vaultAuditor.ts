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

/** `progress` is between 0 and 1. */
type ProgressListener = (progress: number) => void;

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

  /** Runs in time slices. `onProgress` follows the only slow step, scoring the passwords without a cached score. */
  async buildReport(
    { entries, trashedItems }: VaultState,
    onProgress: ProgressListener,
  ): Promise<AuditReport> {
    await Promise.all([this.scores.loadValues(), this.breachResults.loadValues()]);
    const slicer = createTimeSlicer(this.lockSignal);
    const auditedEntries = entries.filter((entry) => entry.password);
    this.useCounts = await countPasswordUses(auditedEntries, slicer);
    this.deleteUnusedResults(trashedItems);
    await this.scoreNewPasswords(slicer, onProgress);

    const report = createEmptyReport();
    const now = Date.now();
    for (const entry of auditedEntries) {
      if (slicer.isSliceExpired()) await slicer.waitForNextSlice();
      addEntryToReport(report, entry, this.getFacts(entry.password), now);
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

  private async scoreNewPasswords(slicer: TimeSlicer, onProgress: ProgressListener): Promise<void> {
    const passwords = Array.from(this.useCounts.keys()).filter(
      (password) => this.scores.getValue(password) === undefined,
    );
    for (const [passwordIndex, password] of passwords.entries()) {
      if (slicer.isSliceExpired()) {
        // A single changed password reports nothing, so that no progress bar flashes after a save.
        if (passwordIndex > 0) onProgress(passwordIndex / passwords.length);
        await slicer.waitForNextSlice();
      }
      this.scores.setValue(password, scorePassword(password));
    }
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
