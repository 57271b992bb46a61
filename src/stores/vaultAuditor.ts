import {
  type AuditReport,
  buildAuditReport,
  type PasswordFacts,
  UNKNOWN_FACTS,
} from "@/domain/audit/auditReport";
import type { BreachResult } from "@/domain/audit/breachRange";
import { clearLastScoredPassword, scorePassword } from "@/domain/audit/passwordStrength";
import { type Vault, VaultLockedError } from "@/storage/vault";

import { type FactsByPassword, readAuditCache, writeAuditCache } from "./auditCache";
import { ignoreError } from "./store";
import { createTimeSlicer } from "./timeSlicer";
import type { VaultState } from "./vaultStore";

/** `progress` is between 0 and 1. */
type ProgressListener = (progress: number) => void;

/** Holds everything that the audit knows about the passwords of one unlocked vault. */
export class VaultAuditor {
  private readonly lockController = new AbortController();
  private factsByPassword: FactsByPassword = new Map();
  private loadPromise: Promise<void> | undefined;
  private hasUnsavedResults = false;

  constructor(private readonly vault: Vault) {}

  /** Aborts when the vault locks. */
  get lockSignal(): AbortSignal {
    return this.lockController.signal;
  }

  /** Later audits and breach checks mutate the returned object. */
  getFacts(password: string): Readonly<PasswordFacts> {
    return this.factsByPassword.get(password) ?? UNKNOWN_FACTS;
  }

  /** Reads the cache once. An unreadable cache is empty. */
  loadResults(): Promise<void> {
    this.loadPromise ??= this.vault
      .runTransaction(async ({ localData }) => {
        this.factsByPassword = await readAuditCache(localData);
      })
      .catch(ignoreError);
    return this.loadPromise;
  }

  /** Await `loadResults` first. */
  setBreachResult(password: string, breachResult: BreachResult): void {
    this.getOrCreateFacts(password).breachResult = breachResult;
    this.hasUnsavedResults = true;
  }

  /** `onProgress` follows the only slow step, scoring the passwords without a cached score. */
  async buildReport(state: VaultState, onProgress: ProgressListener): Promise<AuditReport> {
    await this.loadResults();
    if (this.lockSignal.aborted) throw new VaultLockedError();
    this.countPasswordUses(state);
    this.deleteUnusedFacts(state);
    await this.scoreNewPasswords(onProgress);
    return buildAuditReport(state.entries, this.factsByPassword, Date.now());
  }

  /** Writes only after a change. The next call repeats a failed write. */
  async saveResults(): Promise<void> {
    if (!this.hasUnsavedResults) return;
    this.hasUnsavedResults = false;
    try {
      await this.vault.runTransaction(({ localData }) => writeAuditCache(localData, this.factsByPassword));
    } catch {
      this.hasUnsavedResults = true;
    }
  }

  /** Stops all work and keeps its partial results. Call it before the vault closes. */
  close(): void {
    this.lockController.abort();
    void this.saveResults();
    clearLastScoredPassword();
  }

  private getOrCreateFacts(password: string): PasswordFacts {
    let facts = this.factsByPassword.get(password);
    if (!facts) {
      facts = { ...UNKNOWN_FACTS };
      this.factsByPassword.set(password, facts);
    }
    return facts;
  }

  private countPasswordUses({ entries }: VaultState): void {
    this.factsByPassword.forEach((facts) => {
      facts.useCount = 0;
    });
    entries.forEach(({ password }) => {
      if (password) this.getOrCreateFacts(password).useCount += 1;
    });
  }

  /** A trashed entry keeps its results, so that restoring it restores its badge. */
  private deleteUnusedFacts({ trashedItems }: VaultState): void {
    const trashedPasswords = new Set(
      trashedItems.flatMap((item) => (item.kind === "entry" ? item.password : [])),
    );
    this.factsByPassword.forEach(({ useCount }, password) => {
      if (useCount > 0 || trashedPasswords.has(password)) return;
      this.factsByPassword.delete(password);
      this.hasUnsavedResults = true;
    });
  }

  private async scoreNewPasswords(onProgress: ProgressListener): Promise<void> {
    const passwords: string[] = [];
    this.factsByPassword.forEach(({ score }, password) => {
      if (score === null) passwords.push(password);
    });
    const slicer = createTimeSlicer(this.lockSignal);
    for (const [passwordIndex, password] of passwords.entries()) {
      if (slicer.isSliceExpired()) {
        // A single changed password reports nothing, so that no progress bar flashes after a save.
        if (passwordIndex > 0) onProgress(passwordIndex / passwords.length);
        await slicer.waitForNextSlice();
      }
      this.getOrCreateFacts(password).score = scorePassword(password);
      this.hasUnsavedResults = true;
    }
  }
}
