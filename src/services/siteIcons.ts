export interface SiteIcons {
  /**
   * Returns the icon of the public site `host` as a data URI, or null when the site has no usable icon.
   * Rejects when the site cannot be reached, fails temporarily, or `signal` aborts.
   */
  fetchIcon: (host: string, signal: AbortSignal) => Promise<string | null>;
}
