import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";
import quickCrypto from "react-native-quick-crypto";

import type { Cryptography } from "@/services/cryptography";

import { type CipherModule, createNativeCiphers } from "./nativeCiphers";

export const phoneCryptography: Cryptography = {
  // quick-crypto implements Node's API but declares its own Buffer and stream types.
  ...createNativeCiphers(quickCrypto as unknown as CipherModule),
  // expo-crypto's getRandomBytes can fall back to Math.random in development; getRandomValues cannot.
  getRandomBytes: (length) => getRandomValues(new Uint8Array(length)),
  createUuid: randomUUID,
  hashSha1: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA1, text),
};
