/** Returns the server's base URL for a release build, or null when `value` is unset. */
export function parseReleaseApiUrl(value: string | undefined): string | null {
  if (!value) return null;
  if (!value.startsWith("https://"))
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got "${value}"`);
  return value.replace(/\/+$/, "");
}
