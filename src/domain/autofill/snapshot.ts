import { toBase64 } from "@exodus/bytes/base64.js";
import { Secret } from "otpauth";

import type { Entry, TotpParameters } from "../entries/entry";
import { findTotpErrorCause } from "../totp/totpInput";
import { createMatchRules, type MatchRule } from "./matchRule";

interface SnapshotTotp {
  /** The HMAC key in base64, so that the extension needs no base32 decoder. */
  key: string;
  algorithm: TotpParameters["totpAlgorithm"];
  digits: number;
  /** In seconds. */
  period: number;
  encoder: TotpParameters["totpEncoder"];
}

export interface SnapshotLogin {
  id: string;
  title: string;
  username: string;
  password: string;
  rules: MatchRule[];
  totp: SnapshotTotp | null;
}

/** What the iOS extension knows of the vault. docs/autofill.md describes the format. */
export interface Snapshot {
  version: 1;
  logins: SnapshotLogin[];
}

/** A QuickType suggestion. iOS stores it outside the vault's encryption. */
export interface CredentialIdentity {
  entryId: string;
  /** Scheme and host only. */
  url: string;
  username: string;
}

function createSnapshotTotp(parameters: TotpParameters): SnapshotTotp | null {
  if (!parameters.totpSecret || findTotpErrorCause(parameters)) return null;
  return {
    key: toBase64(Secret.fromBase32(parameters.totpSecret).bytes),
    algorithm: parameters.totpAlgorithm,
    digits: parameters.totpDigits,
    period: parameters.totpPeriod,
    encoder: parameters.totpEncoder,
  };
}

export function createSnapshotLogin(entry: Entry): SnapshotLogin {
  const { id, title, username, password, urls } = entry;
  return { id, title, username, password, rules: createMatchRules(urls), totp: createSnapshotTotp(entry) };
}

export function listCredentialIdentities({ id, username, rules }: SnapshotLogin): CredentialIdentity[] {
  if (username === "") return [];
  const urls = new Set(rules.map((rule) => `${rule.requiresHttps ? "https" : "http"}://${rule.host}`));
  return Array.from(urls, (url) => ({ entryId: id, url, username }));
}
