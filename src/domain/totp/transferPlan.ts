import type { Entry, TotpParameters } from "../entries/entry";
import { foldText } from "../foldText";
import { parseSiteUrl } from "../siteUrl";
import { formatTotpInput } from "./totpInput";
import type { TransferAccount } from "./transferCode";

/** In the order of the preview. */
export const TRANSFER_OUTCOMES = [
  "attach",
  "create",
  "overLimit",
  "counterBased",
  "unsupported",
  "duplicate",
] as const;
type SkippedOutcome = Exclude<(typeof TRANSFER_OUTCOMES)[number], "attach" | "create">;

export type PlannedAccount = { account: TransferAccount } & (
  | { outcome: "attach"; parameters: TotpParameters; login: Entry }
  | { outcome: "create"; parameters: TotpParameters }
  | { outcome: SkippedOutcome }
);

/** "Proton Mail", "proton-mail" and "ProtonMail" are one name. */
function normalizeSiteName(name: string): string {
  return foldText(name).replace(/[\s-]+/g, "");
}

/** The names that an issuer can have for the login's site: its title, "github.com" and "github". */
function listSiteNames(login: Entry): string[] {
  const domains = login.urls.flatMap((url) => parseSiteUrl(url)?.domain ?? []);
  const domainNames = domains.map((domain) => domain.slice(0, domain.indexOf(".")));
  return [login.title, ...domains, ...domainNames].map(normalizeSiteName);
}

/** Returns a function that finds the only login with an account's site and username. */
function createLoginFinder(entries: Entry[]): (account: TransferAccount) => Entry | undefined {
  const candidates = entries
    .filter((entry) => entry.type === "login" && entry.username.trim())
    .map((login) => ({ login, username: foldText(login.username.trim()), siteNames: listSiteNames(login) }));
  return ({ issuer, accountName }) => {
    if (!issuer) return undefined;
    const username = foldText(accountName);
    const siteName = normalizeSiteName(issuer);
    const matches = candidates.filter(
      (candidate) => candidate.username === username && candidate.siteNames.includes(siteName),
    );
    return matches.length === 1 ? matches[0]?.login : undefined;
  };
}

/** Plans a new login for each account that has a usable code which the vault lacks. */
function classifyAccounts(accounts: TransferAccount[], entries: Entry[]): PlannedAccount[] {
  const knownCodes = new Set(entries.filter((entry) => entry.totpSecret).map(formatTotpInput));
  return accounts.map((account) => {
    const { totp } = account;
    if (totp.status === "invalid") {
      return { account, outcome: totp.cause === "counterBased" ? "counterBased" : "unsupported" };
    }
    const code = formatTotpInput(totp.parameters);
    if (knownCodes.has(code)) return { account, outcome: "duplicate" };
    knownCodes.add(code);
    return { account, outcome: "create", parameters: totp.parameters };
  });
}

/** Attaches a code only when the account and the login match nothing else, and the login has no code. */
function attachToLogins(plan: PlannedAccount[], entries: Entry[]): PlannedAccount[] {
  const findLogin = createLoginFinder(entries);
  const matchedLogins = plan.map(({ account, outcome }) =>
    outcome === "create" ? findLogin(account) : undefined,
  );
  return plan.map((planned, planIndex) => {
    const login = matchedLogins[planIndex];
    if (planned.outcome !== "create" || !login || login.totpSecret) return planned;
    const isOnlyMatch = matchedLogins.filter((matchedLogin) => matchedLogin === login).length === 1;
    return isOnlyMatch ? { ...planned, outcome: "attach", login } : planned;
  });
}

/** Decides what importing does with each of `accounts`. Only a new login uses up `remainingCapacity`. */
export function planTransfer(
  accounts: TransferAccount[],
  entries: Entry[],
  remainingCapacity: number,
): PlannedAccount[] {
  const plan = attachToLogins(classifyAccounts(accounts, entries), entries);
  const overLimit = new Set<PlannedAccount>(
    plan.filter(({ outcome }) => outcome === "create").slice(remainingCapacity),
  );
  return plan.map((planned) =>
    overLimit.has(planned) ? { account: planned.account, outcome: "overLimit" } : planned,
  );
}
