import type { Entry } from "../entries/entry";
import { isFillableEntry } from "./matchRule";
import type { Credentials } from "./request";
import { type AutofillTarget, findTargetEntries } from "./target";

type SaveOffer =
  | { kind: "alreadySaved"; entry: Entry }
  | { kind: "update"; entries: Entry[] }
  | { kind: "create" };

function normalizeUsername(username: string): string {
  return username.trim().toLowerCase();
}

/** Decides what to offer for the `credentials` that the user submitted to `target`. */
export function getSaveOffer(entries: Entry[], target: AutofillTarget, credentials: Credentials): SaveOffer {
  const username = normalizeUsername(credentials.username);
  // A change-password form has no username, so it can belong to any of the target's logins.
  const hasUsername = (entry: Entry): boolean =>
    username === "" || normalizeUsername(entry.username) === username;
  const accountEntries = findTargetEntries(entries, target).filter(hasUsername);

  // No login matches an unverified target, so each login there would otherwise be saved again.
  const comparedEntries =
    target.kind === "unverified" ? entries.filter(isFillableEntry).filter(hasUsername) : accountEntries;
  const savedEntry = comparedEntries.find((entry) => entry.password === credentials.password);
  if (savedEntry) return { kind: "alreadySaved", entry: savedEntry };
  return accountEntries.length > 0 ? { kind: "update", entries: accountEntries } : { kind: "create" };
}
