import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { FileRejectedError, type RejectionReason } from "./importResult";

const SIGNATURE_BYTE_COUNT = 512;

/** The first bytes of files that people mistake for a CSV export. The first match applies. */
const SIGNATURES: { prefix: string; marker?: RegExp; reason: RejectionReason }[] = [
  {
    prefix: "PK\x03\x04",
    marker: /Content_Types|_rels\/|docProps\/|xl\/|opendocument|\.iwa/,
    reason: "spreadsheet",
  },
  { prefix: "PK\x03\x04", reason: "archive" },
  { prefix: "\x1f\x8b", reason: "archive" }, // gzip
  { prefix: "7z\xbc\xaf", reason: "archive" },
  { prefix: "\xd0\xcf\x11\xe0", reason: "spreadsheet" }, // Excel 97-2003
  { prefix: "\x03\xd9\xa2\x9a", reason: "encrypted" }, // KeePass database
  { prefix: "PWS3", reason: "encrypted" }, // Password Safe database
  { prefix: "-----BEGIN PGP MESSAGE", reason: "encrypted" },
  { prefix: "KEYDUEBK", reason: "backup" },
  { prefix: "%PDF", reason: "unsupported" },
  { prefix: "{\\rtf", reason: "unsupported" },
];

/** Decodes UTF-8, or UTF-16 with a byte order mark. Guessing another encoding could corrupt a password. */
export function decodeFileText(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const signature = SIGNATURES.find(
    ({ prefix, marker }) => start.startsWith(prefix) && (marker?.test(start) ?? true),
  );
  if (signature) throw new FileRejectedError(signature.reason);
  // Images and databases have runs of NULs, and UTF-16 text does not.
  if (start.includes("\0\0\0")) throw new FileRejectedError("unsupported");
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileRejectedError("encoding");
  }
}
