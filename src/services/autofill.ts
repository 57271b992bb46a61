import type { AutofillRequest, Credentials } from "@/domain/autofill/request";
import type { CredentialIdentity } from "@/domain/autofill/snapshot";

export interface AutofillStatus {
  /** False when the phone or its administrator allows no autofill service. */
  isSupported: boolean;
  isEnabled: boolean;
  /** Null on iOS, and where no version of Chrome with its own setting is installed. */
  isEnabledInChrome: boolean | null;
}

/** The data that the app shares with the iOS credential provider extension. */
export interface AutofillExtension {
  /** Replaces the snapshot atomically. */
  writeSnapshot: (envelope: Uint8Array) => Promise<void>;
  /** Succeeds when there is no snapshot. */
  deleteSnapshot: () => Promise<void>;
  /** Replaces the unencrypted language and theme that the extension needs before unlock. */
  writeConfiguration: (json: string) => Promise<void>;
  /** Replaces all QuickType suggestions. Does nothing while the extension is turned off. */
  replaceIdentities: (identities: CredentialIdentity[]) => Promise<void>;
}

export interface Autofill {
  getStatus: () => Promise<AutofillStatus>;
  openSystemSettings: () => Promise<void>;
  /** Null on Android, where the picker shares the app's stores. */
  extension: AutofillExtension | null;

  /** Android only. */
  openChromeSettings: () => Promise<void>;
  /** Android only. Returns null for a request that has expired. */
  getRequest: (requestId: string) => AutofillRequest | null;
  /** Android only. Fills the form and closes the picker. */
  completeFill: (requestId: string, credentials: Credentials) => Promise<void>;
  /** Android only. Closes the picker without filling. */
  closePicker: (requestId: string) => Promise<void>;
  /** Android only. Sends the Back button to `listener` alone, until the returned function is called. */
  interceptBackButton: (listener: () => void) => () => void;
}
