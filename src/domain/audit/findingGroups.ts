import type { Entry } from "../entries/entry";
import type { Finding } from "./auditReport";

function groupByPassword(entries: Entry[]): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.password);
    if (group) group.push(entry);
    else groups.set(entry.password, [entry]);
  }
  return [...groups.values()];
}

/**
 * Returns one group for each reused password, or a single group for any other finding. Billed logins have a
 * payment method on file, so they and their groups come first. Larger groups come next.
 */
export function groupFindingEntries(
  finding: Finding,
  entries: Entry[],
  isBilled: (entry: Entry) => boolean,
): Entry[][] {
  if (entries.length === 0) return [];
  const orderedEntries = [...entries.filter(isBilled), ...entries.filter((entry) => !isBilled(entry))];
  if (finding !== "reused") return [orderedEntries];
  const groups = groupByPassword(orderedEntries).sort((first, second) => second.length - first.length);
  return [
    ...groups.filter((group) => group.some(isBilled)),
    ...groups.filter((group) => !group.some(isBilled)),
  ];
}
