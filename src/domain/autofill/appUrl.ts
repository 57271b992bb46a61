/** An Android app in the notation of Chrome's password export: `android://<certificateHash>@<packageName>/`. */
interface AppUrl {
  packageName: string;
  /** Padded base64url of the SHA-512 of the signing certificate. Null for Bitwarden's `androidapp://`. */
  certificateHash: string | null;
}

const APP_URL_PATTERN = /^android(?:app)?:\/\/(?:([\w=-]+)@)?([\w.]+)\/?$/;

export function parseAppUrl(text: string): AppUrl | null {
  const [, certificateHash = null, packageName] = APP_URL_PATTERN.exec(text.trim()) ?? [];
  return packageName ? { packageName, certificateHash } : null;
}

export function formatAppUrl(packageName: string, certificateHash: string): string {
  return `android://${certificateHash}@${packageName}/`;
}
