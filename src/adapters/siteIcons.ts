import { concatBytes } from "@noble/hashes/utils.js";

import { encodeImageDataUri, getAllowedIconUrl } from "@/domain/entries/siteIcon";
import type { SiteIcons } from "@/services/siteIcons";

const MAX_ICON_BYTES = 128 * 1024;
const MAX_REDIRECT_COUNT = 3;
/** For all redirects and the body together. */
const TIMEOUT_MS = 8_000;

/** Returns null as soon as the body exceeds MAX_ICON_BYTES, whatever Content-Length says. */
async function readLimitedBody(response: Response): Promise<Uint8Array | null> {
  if (!response.body) return null;
  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  while (byteCount <= MAX_ICON_BYTES) {
    const { done, value } = await reader.read();
    if (done) return concatBytes(...chunks);
    chunks.push(value);
    byteCount += value.length;
  }
  return null;
}

async function downloadIcon(host: string, signal: AbortSignal): Promise<Uint8Array | null> {
  let url = getAllowedIconUrl(`https://${host}/favicon.ico`, host);
  for (let redirectCount = 0; url && redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    // Redirects are followed here, so that each target is checked before it is contacted.
    const response = await fetch(url, { credentials: "omit", redirect: "manual", signal });
    if (response.ok) return readLimitedBody(response);
    if (response.status === 429 || response.status >= 500) {
      throw new Error(`icon request failed with status ${response.status}`);
    }
    const location = response.status < 400 ? response.headers.get("Location") : null;
    url = location && getAllowedIconUrl(new URL(location, url).href, host);
  }
  return null;
}

export const siteIcons: SiteIcons = {
  async fetchIcon(host, signal) {
    const controller = new AbortController();
    const abortRequests = (): void => controller.abort();
    const timer = setTimeout(abortRequests, TIMEOUT_MS);
    signal.addEventListener("abort", abortRequests);
    try {
      const bytes = await downloadIcon(host, controller.signal);
      return bytes && encodeImageDataUri(bytes);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener("abort", abortRequests);
      // Stops the download of any body that was not read to its end.
      abortRequests();
    }
  },
};
