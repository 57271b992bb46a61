import { createItemBase, type ItemBase } from "../itemBase";

export const ENTRY_TYPES = ["login", "card", "wifi", "note", "identity"] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

/**
 * The keys of `Entry.fields` for each template. `expiry` is "MM/YYYY" and `birthDate` is an ISO date.
 * A Wi-Fi password is `Entry.password`, and the text of a secure note is `Entry.notes`.
 */
export const TEMPLATE_FIELD_NAMES = {
  login: [],
  card: ["cardholderName", "cardNumber", "expiry", "securityCode", "cardPin"],
  wifi: ["ssid", "securityType"],
  note: [],
  identity: ["fullName", "email", "phone", "address", "company", "birthDate", "documentNumber"],
} as const satisfies Record<EntryType, readonly string[]>;
export type TemplateFieldName = (typeof TEMPLATE_FIELD_NAMES)[EntryType][number];

export interface CustomField {
  name: string;
  value: string;
  isHidden: boolean;
}

export interface TotpParameters {
  /** Uppercase, unpadded base32, or null when the entry has no two-factor code. */
  totpSecret: string | null;
  totpAlgorithm: "SHA1" | "SHA256" | "SHA512";
  totpDigits: number;
  /** In seconds. */
  totpPeriod: number;
  totpEncoder: "decimal" | "steam";
}

export const DEFAULT_TOTP_PARAMETERS: TotpParameters = {
  totpSecret: null,
  totpAlgorithm: "SHA1",
  totpDigits: 6,
  totpPeriod: 30,
  totpEncoder: "decimal",
};

export interface Entry extends ItemBase, TotpParameters {
  kind: "entry";
  type: EntryType;
  title: string;
  username: string;
  password: string;
  /** Sites as the user typed them, and Android apps as `android://<certificate hash>@<package>/`. */
  urls: string[];
  notes: string;
  fields: Partial<Record<TemplateFieldName, string>>;
  customFields: CustomField[];
  categoryId: string | null;
  favorite: boolean;
  passwordChangedAt: number;
}

export function createEntry(id: string, now: number, values: Partial<Entry>): Entry {
  return {
    ...createItemBase(id, now),
    kind: "entry",
    type: "login",
    title: "",
    username: "",
    password: "",
    urls: [],
    notes: "",
    fields: {},
    customFields: [],
    ...DEFAULT_TOTP_PARAMETERS,
    categoryId: null,
    favorite: false,
    passwordChangedAt: now,
    ...values,
  };
}
