import { buildEntry } from "@tests/support/builders";

import { buildAuditReport, countFinding, listFindings } from "./auditReport";

const YEAR_MS = 365 * 86_400_000;
const ENTRY = buildEntry({ password: "secret", passwordChangedAt: 0 });
const CLEAN_FACTS = { useCount: 1, score: 2, breachResult: { breachCount: 0, checkedAt: 0 } } as const;
const WORST_FACTS = { useCount: 2, score: 1, breachResult: { breachCount: 1, checkedAt: 0 } } as const;

test("a unique, fair, unbreached password of exactly 365 days has no finding", () => {
  expect(listFindings(ENTRY, CLEAN_FACTS, YEAR_MS)).toEqual([]);
});

test("findings are listed with the most serious first", () => {
  expect(listFindings(ENTRY, WORST_FACTS, YEAR_MS + 1)).toEqual(["breached", "reused", "weak", "old"]);
});

test("an entry without a password has no finding", () => {
  expect(listFindings({ ...ENTRY, password: "" }, WORST_FACTS, YEAR_MS + 1)).toEqual([]);
});

test("an entry with several findings is flagged once", () => {
  const report = buildAuditReport([ENTRY], new Map([["secret", WORST_FACTS]]), 0);

  expect(report.flaggedCount).toBe(1);
});

test("the breached count is unknown, not 0, while a password is unchecked", () => {
  const entries = [ENTRY, buildEntry({ password: "unchecked" })];

  const report = buildAuditReport(entries, new Map([["secret", CLEAN_FACTS]]), 0);

  expect(countFinding(report, "breached")).toBeNull();
});
