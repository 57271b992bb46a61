import { PbfWriter } from "pbf";

import { parseTotpInput } from "@/domain/totp/totpInput";

function writeAccount(
  { secret = "12345678901234567890", label = "", issuer = "", algorithm = 1, digits = 1, type = 2 },
  writer,
) {
  writer.writeBytesField(1, Buffer.from(secret));
  writer.writeStringField(2, label);
  writer.writeStringField(3, issuer);
  writer.writeVarintField(4, algorithm);
  writer.writeVarintField(5, digits);
  writer.writeVarintField(6, type);
}

/** The text of one QR code of a Google Authenticator export. */
export function buildTransferCode(accounts, { partIndex = 0, partCount = 1, transferId = -1_234_567 } = {}) {
  const writer = new PbfWriter();
  for (const account of accounts) writer.writeMessage(1, writeAccount, account);
  writer.writeVarintField(2, 1);
  writer.writeVarintField(3, partCount);
  writer.writeVarintField(4, partIndex);
  writer.writeVarintField(5, transferId);
  return `otpauth-migration://offline?data=${encodeURIComponent(Buffer.from(writer.finish()).toString("base64"))}`;
}

/** An account as the decoder returns it. */
export function buildTransferAccount({
  issuer = "GitHub",
  accountName = "alex",
  totpInput = "JBSWY3DPEHPK3PXP",
} = {}) {
  return { issuer, accountName, totp: parseTotpInput(totpInput) };
}
