// The bare name would resolve to Node's deprecated built-in module in tests and scripts.
import punycode from "punycode/punycode.js";
import { parse } from "tldts";

export interface SiteUrl {
  scheme: "http" | "https";
  /** Lowercase Punycode, without port, trailing dot or IPv6 brackets. */
  host: string;
  /** The registrable domain, or null when `host` is an IP address, a single label or a public suffix. */
  domain: string | null;
  /** False for IP addresses and for names that public DNS does not resolve, such as `nas.local`. */
  isPublic: boolean;
  /** An http(s) URL that is safe to open. It has no userinfo. */
  href: string;
}

// Expo's URL applies no Punycode, so the URL is split here, identically on every engine.
// As in a browser, a backslash ends the authority and the host follows the last "@".
const URL_PATTERN = /^(?:(https?):[/\\]*(?:[^/\\?#]*@)?)?([^/\\?#@]*)([/\\?#].*)?$/i;
const HOST_AND_PORT_PATTERN = /^(?:\[([\da-f:.]+)\]|([^:]+))(?::(\d{1,5}))?$/i;
const HOST_NAME_PATTERN = /^[\w-]{1,63}(?:\.[\w-]{1,63})*$/;
const NON_PUBLIC_SUFFIX_PATTERN = /\.(?:arpa|onion)$/;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65_535;

/** Without `allowPrivateDomains`, all sites under a suffix such as github.io would share one domain. */
const SUFFIX_OPTIONS = { allowPrivateDomains: true, extractHostname: false, validateHostname: false };

function normalizeHostName(hostName: string): string | null {
  if (hostName.length > MAX_HOST_LENGTH) return null;
  const asciiName = NON_ASCII_PATTERN.test(hostName)
    ? punycode.toASCII(hostName.normalize("NFKC").toLowerCase())
    : hostName.toLowerCase();
  const host = asciiName.endsWith(".") ? asciiName.slice(0, -1) : asciiName;
  return HOST_NAME_PATTERN.test(host) ? host : null;
}

/**
 * Parses a site as a user types it or as the system reports it. Returns null for anything but an http(s) URL.
 * Without a scheme it is https, or http for an IP address or a single label, such as a router's address.
 */
export function parseSiteUrl(text: string): SiteUrl | null {
  const [, typedScheme, hostAndPort = "", path = "/"] = URL_PATTERN.exec(text.trim()) ?? [];
  const [, ipv6Address, hostName = "", port] = HOST_AND_PORT_PATTERN.exec(hostAndPort) ?? [];
  const host = ipv6Address?.toLowerCase() ?? normalizeHostName(hostName);
  if (host === null || Number(port ?? 0) > MAX_PORT) return null;

  const { domain, isIp, isIcann, isPrivate } = parse(host, SUFFIX_OPTIONS);
  if (ipv6Address && !(isIp && host.includes(":"))) return null;
  const isHttp = typedScheme ? typedScheme.toLowerCase() === "http" : isIp || !host.includes(".");
  const scheme = isHttp ? "http" : "https";
  const authority = (ipv6Address ? `[${host}]` : host) + (port ? `:${port}` : "");
  return {
    scheme,
    host,
    domain,
    isPublic: domain !== null && Boolean(isIcann || isPrivate) && !NON_PUBLIC_SUFFIX_PATTERN.test(host),
    href: `${scheme}://${authority}${path.replace(/^\\/, "/")}`,
  };
}

/** `host` without a leading "www.". It stays in Punycode, which exposes look-alike letters. */
export function getDisplayHost({ host, domain }: SiteUrl): string {
  return host.startsWith("www.") && host !== domain ? host.slice("www.".length) : host;
}
