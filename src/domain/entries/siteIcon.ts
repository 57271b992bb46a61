import { toBase64 } from "@exodus/bytes/base64.js";
import { toHex } from "@exodus/bytes/hex.js";

import { parseSiteUrl } from "../siteUrl";

/** The first bytes of each format, in hex. SVG is left out because it can refer to other resources. */
const IMAGE_SIGNATURES = [
  { mediaType: "image/x-icon", pattern: /^00000100/ },
  { mediaType: "image/png", pattern: /^89504e470d0a1a0a/ },
  { mediaType: "image/gif", pattern: /^47494638/ },
  { mediaType: "image/jpeg", pattern: /^ffd8ff/ },
  { mediaType: "image/webp", pattern: /^52494646.{8}57454250/ },
];
const MAX_SIGNATURE_LENGTH = 12;

/** The host of the first public site among `urls`, or null. */
export function findIconHost(urls: string[]): string | null {
  return urls.map(parseSiteUrl).find((site) => site?.isPublic)?.host ?? null;
}

/** Returns `url` normalized if it is HTTPS, on the default port and on the same public site as `host`, else null. */
export function getAllowedIconUrl(url: string, host: string): string | null {
  const site = parseSiteUrl(url);
  if (!site?.isPublic || site.domain !== parseSiteUrl(host)?.domain) return null;
  return site.href.startsWith(`https://${site.host}/`) ? site.href : null;
}

/** Returns null unless `bytes` start like a raster image. Sites often send a wrong Content-Type for icons. */
export function encodeImageDataUri(bytes: Uint8Array): string | null {
  const signature = toHex(bytes.subarray(0, MAX_SIGNATURE_LENGTH));
  const format = IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(signature));
  return format ? `data:${format.mediaType};base64,${toBase64(bytes)}` : null;
}
