import { createStore } from "zustand/vanilla";

import { type AuditReport, type PasswordFacts, UNKNOWN_FACTS } from "@/domain/audit/auditReport";
import { isRecentResult } from "@/domain/audit/breachRange";
import type { Services } from "@/services";
import { createTaskQueue } from "@/storage/taskQueue";
import { VaultLockedError } from "@/storage/vault";

import { lookUpBreaches } from "./breachLookup";
import type { CoreStores } from "./coreStores";
import { ignoreError, type ReadonlyStore } from "./store";
import { VaultAuditor } from "./vaultAuditor";

/** Lets an unlock or a save render first, and joins a burst of changes into one audit. */
const AUDIT_DELAY_MS = 100;

/** `progress` is between 0 and 1. "failed" means that at least one password got no answer. */
export type BreachCheckState = { status: "idle" | "failed" } | { status: "running"; progress: number };

interface AuditState {
  /** Null until the first audit after an unlock is complete. */
  report: AuditReport | null;
  /** Between 0 and 1 while scoring new passwords takes more than one time slice, otherwise null. */
  auditProgress: number | null;
  breachCheck: BreachCheckState;
}

export interface AuditStore extends ReadonlyStore<AuditState> {
  /** Returns a copy, so that a selector can compare it with an earlier one. */
  getPasswordFacts: (password: string) => PasswordFacts;
  /** Resolves when the report covers the current entries. It also runs by itself after unlock and each change. */
  runAudit: () => Promise<AuditReport>;
  /** Rejects when there is no answer, and keeps the previous result. */
  checkPassword: (password: string, options: { shouldReuseRecentResult: boolean }) => Promise<void>;
  /** Reports its progress and failure in `breachCheck`. */
  checkAllPasswords: () => Promise<void>;
  cancelBreachCheck: () => void;
}

const LOCKED_STATE: AuditState = { report: null, auditProgress: null, breachCheck: { status: "idle" } };

/** Whole percents, so that a long task notifies its subscribers at most 100 times. */
function roundProgress(progress: number): number {
  return Math.floor(progress * 100) / 100;
}

export function createAuditStore(services: Services, { session, vault }: CoreStores): AuditStore {
  const store = createStore(() => LOCKED_STATE);
  // Audits run one at a time, so that an older report never replaces a newer one.
  const enqueueAudit = createTaskQueue();
  let currentAuditor: VaultAuditor | null = null;
  let auditTimer: ReturnType<typeof setTimeout> | undefined;
  let breachCheckController: AbortController | undefined;

  function getAuditor(): VaultAuditor {
    if (!currentAuditor) throw new VaultLockedError();
    return currentAuditor;
  }

  async function auditCurrentEntries(): Promise<AuditReport> {
    const auditor = getAuditor();
    clearTimeout(auditTimer);
    const report = await auditor.buildReport(vault.getState(), (progress) => {
      const auditProgress = roundProgress(progress);
      if (auditor.lockSignal.aborted || auditProgress === store.getState().auditProgress) return;
      store.setState({ auditProgress });
    });
    if (auditor.lockSignal.aborted) throw new VaultLockedError();
    store.setState({ report, auditProgress: null });
    await auditor.saveResults();
    return report;
  }

  function runAudit(): Promise<AuditReport> {
    return enqueueAudit(auditCurrentEntries);
  }

  function scheduleAudit(): void {
    clearTimeout(auditTimer);
    auditTimer = setTimeout(() => void runAudit().catch(ignoreError), AUDIT_DELAY_MS);
  }

  const checkPassword: AuditStore["checkPassword"] = async (password, { shouldReuseRecentResult }) => {
    const auditor = getAuditor();
    await auditor.loadResults();
    if (shouldReuseRecentResult && isRecentResult(auditor.getFacts(password).breachResult, Date.now()))
      return;
    await lookUpBreaches(services, [password], {
      signal: auditor.lockSignal,
      onResult(_, breachCount) {
        auditor.setBreachResult(password, { breachCount, checkedAt: Date.now() });
        scheduleAudit();
      },
    });
  };

  async function lookUpAllPasswords(signal: AbortSignal): Promise<void> {
    const auditor = getAuditor();
    await auditor.loadResults();
    // Unchecked and oldest first, so that a check after an interrupted one continues with the rest.
    const passwords = Array.from(new Set(vault.getState().entries.map((entry) => entry.password)))
      .filter((password) => password !== "")
      .map((password) => ({ password, checkedAt: auditor.getFacts(password).breachResult?.checkedAt ?? 0 }))
      .sort((first, second) => first.checkedAt - second.checkedAt)
      .map(({ password }) => password);
    const checkedAt = Date.now();
    let checkedCount = 0;
    await lookUpBreaches(services, passwords, {
      signal,
      onResult(password, breachCount) {
        auditor.setBreachResult(password, { breachCount, checkedAt });
        checkedCount += 1;
        store.setState({ breachCheck: { status: "running", progress: checkedCount / passwords.length } });
        if (breachCount > 0) scheduleAudit();
      },
    });
  }

  async function checkAllPasswords(): Promise<void> {
    if (store.getState().breachCheck.status === "running") return;
    breachCheckController = new AbortController();
    const { signal } = breachCheckController;
    store.setState({ breachCheck: { status: "running", progress: 0 } });
    const status = await lookUpAllPasswords(signal).then(
      () => "idle" as const,
      () => "failed" as const,
    );
    await runAudit().catch(ignoreError);
    if (!signal.aborted) store.setState({ breachCheck: { status } });
  }

  function cancelBreachCheck(): void {
    breachCheckController?.abort();
    store.setState({ breachCheck: { status: "idle" } });
  }

  session.addUnlockedEffect((openVault) => {
    const auditor = new VaultAuditor(openVault);
    currentAuditor = auditor;
    scheduleAudit();
    openVault.addChangeListener((changes) => {
      if (changes.some(({ previous, current }) => (current ?? previous)?.kind === "entry")) scheduleAudit();
    });
    return () => {
      clearTimeout(auditTimer);
      breachCheckController?.abort();
      auditor.close();
      currentAuditor = null;
      store.setState(LOCKED_STATE);
    };
  });

  return {
    ...store,
    getPasswordFacts: (password) => ({ ...(currentAuditor?.getFacts(password) ?? UNKNOWN_FACTS) }),
    runAudit,
    checkPassword,
    checkAllPasswords,
    cancelBreachCheck,
  };
}
