export const CLIPBOARD_EXPIRY_MS = 60_000;

export interface Clipboard {
  /** Copies `text`, marked as sensitive. The system removes it after `expiryMs`, even if the app is suspended. */
  copySecret: (text: string, expiryMs: number) => Promise<void>;
  readText: () => Promise<string>;
}
