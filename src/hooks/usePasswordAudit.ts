import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { type Finding, listFindings, type PasswordFacts } from "@/domain/audit/auditReport";
import type { Entry } from "@/domain/entries/entry";

import { useStores } from "./appContext";

export function usePasswordFacts(password: string): PasswordFacts {
  const { audit } = useStores();
  return useStore(
    audit,
    useShallow(() => audit.getPasswordFacts(password)),
  );
}

/** Returns the findings of `entry`, the most serious first, and renders again only when they change. */
export function useFindings(entry: Entry): Finding[] {
  const { audit } = useStores();
  return useStore(
    audit,
    useShallow(() => listFindings(entry, audit.getPasswordFacts(entry.password), Date.now())),
  );
}
