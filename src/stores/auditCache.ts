import type { PasswordFacts } from "@/domain/audit/auditReport";
import type { LocalData } from "@/storage/localData";

const COLLECTION = "auditCache";
const KEY = "columns";

/** Parallel arrays parse faster than one object for each password. */
interface Columns {
  passwords: string[];
  scores: PasswordFacts["score"][];
  breachResults: PasswordFacts["breachResult"][];
}

/** The key is the password itself, so a result never applies to a changed password, however the change arrived. */
export type FactsByPassword = Map<string, PasswordFacts>;

/** `useCount` is not stored and reads as 0. */
export async function readAuditCache(localData: LocalData): Promise<FactsByPassword> {
  const [columns] = await localData.listValues<Columns>(COLLECTION);
  const factsByPassword: FactsByPassword = new Map();
  columns?.passwords.forEach((password, passwordIndex) =>
    factsByPassword.set(password, {
      useCount: 0,
      score: columns.scores[passwordIndex] ?? null,
      breachResult: columns.breachResults[passwordIndex] ?? null,
    }),
  );
  return factsByPassword;
}

export function writeAuditCache(localData: LocalData, factsByPassword: FactsByPassword): Promise<void> {
  const allFacts = Array.from(factsByPassword.values());
  return localData.setValue(COLLECTION, KEY, {
    passwords: Array.from(factsByPassword.keys()),
    scores: allFacts.map((facts) => facts.score),
    breachResults: allFacts.map((facts) => facts.breachResult),
  } satisfies Columns);
}
