import { sha1 } from "@noble/hashes/legacy.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { KEY_LENGTH } from "@/crypto/envelope";
import { createNobleAesGcm } from "@/crypto/keyWrapping";
import type { Cryptography } from "@/services/cryptography";

export const browserCryptography: Cryptography = {
  getRandomBytes: randomBytes,
  createUuid: () => crypto.randomUUID(),
  hashSha1: async (text) => bytesToHex(sha1(utf8ToBytes(text))),
  async derivePbkdf2Key(password, salt, iterations) {
    const key = await crypto.subtle.importKey("raw", password.slice(), "PBKDF2", false, ["deriveBits"]);
    const parameters = { name: "PBKDF2", hash: "SHA-256", salt: salt.slice(), iterations };
    return new Uint8Array(await crypto.subtle.deriveBits(parameters, key, KEY_LENGTH * 8));
  },
  createAesGcm: createNobleAesGcm,
};
