import nodeCrypto from "node:crypto";

import { createNativeCiphers } from "@/adapters/nativeCiphers";
import type { Cryptography } from "@/services/cryptography";

/** The phone's cipher adapter on Node's OpenSSL, for tests, benchmarks and scripts. */
export const nodeCryptography: Cryptography = {
  ...createNativeCiphers(nodeCrypto),
  getRandomBytes: (length) => nodeCrypto.randomFillSync(new Uint8Array(length)),
  createUuid: () => nodeCrypto.randomUUID(),
  hashSha1: async (text) => nodeCrypto.createHash("sha1").update(text).digest("hex"),
};

/** PBKDF2 runs one iteration, for benchmarks that exclude it and tests that unlock hundreds of times. */
export const singleIterationCryptography: Cryptography = {
  ...nodeCryptography,
  derivePbkdf2Key: (password, salt) => nodeCryptography.derivePbkdf2Key(password, salt, 1),
};
